import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@lib/brand/metrics';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** The base of every custom control: labelled, large enough, and with press feedback. */
export function TouchTarget({ label, role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        getFeedbackStyle(pressed, pressableProps.disabled),
      ]}
    />
  );
}

export function getFeedbackStyle(isPressed: boolean, isDisabled?: boolean | null) {
  return [isPressed && styles.pressed, isDisabled && styles.disabled];
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
