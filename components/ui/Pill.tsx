import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';

export function Pill({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {children}
      <AppText variant="captionStrong">{label}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
