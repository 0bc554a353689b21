import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';

export function Card({
  title,
  testID,
  children,
}: PropsWithChildren<{ title?: string; testID?: string }>) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      {title !== undefined && (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
