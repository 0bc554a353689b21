import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { ANIMATION_DURATION_MS, FLOATING_SHADOW, RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ACTION_BAR_CLEARANCE = 80;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard icon="check" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard icon="error-outline" message={text1} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const { isMotionReduced } = useAppearance();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + ACTION_BAR_CLEARANCE}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}

function ToastCard({ icon, message }: { icon: IconName; message?: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      <Icon name={icon} size={18} tone="background" />
      <AppText variant="label" tone="background">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
