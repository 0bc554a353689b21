import { Button } from '@rneui/themed';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@lib/brand/metrics';

import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { getFeedbackStyle } from './TouchTarget';

type Variant = 'primary' | 'secondary' | 'danger';

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TONES: Record<Variant, Tone> = { primary: 'onBrand', secondary: 'text', danger: 'danger' };

export function AppButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  style,
}: Props) {
  const styles = useStyles();
  const variantStyle = variant === 'primary' ? styles.filled : styles.outlined;
  return (
    <Button
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      radius={RADII.button}
      style={({ pressed }) => getFeedbackStyle(pressed, isDisabled)}
      containerStyle={[styles.container, style]}
      buttonStyle={[styles.button, variantStyle]}
      disabledStyle={variantStyle}
    >
      {icon && <Icon name={icon} size={18} tone={TONES[variant]} />}
      <AppText variant="label" tone={TONES[variant]} style={styles.label}>
        {label}
      </AppText>
    </Button>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { maxWidth: '100%' },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.brand, borderColor: colors.brand },
  outlined: { backgroundColor: colors.raised, borderColor: colors.controlBorder },
  label: { textAlign: 'center' },
}));
