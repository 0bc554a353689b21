import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { FLOATING_SHADOW, RADII } from '@lib/brand/metrics';

import { Icon, type IconName } from './Icon';
import { getFloatingStyle } from './surfaceStyles';
import { TouchTarget } from './TouchTarget';

type Props = {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: 'plain' | 'outlined' | 'floating' | 'location';
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function IconButton({ label, icon, onPress, variant = 'plain', isDisabled, isBusy }: Props) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.plain, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.muted} aria-hidden />
      ) : (
        <Icon name={icon} size={22} tone={variant === 'location' ? 'onLocation' : 'text'} />
      )}
    </TouchTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  plain: { alignItems: 'center', borderRadius: RADII.pill },
  outlined: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  floating: getFloatingStyle(colors),
  location: { backgroundColor: colors.location, boxShadow: FLOATING_SHADOW },
}));
