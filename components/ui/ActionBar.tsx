import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { SPACING } from '@lib/brand/metrics';

import { type ButtonAction, ButtonRow } from './ButtonRow';
import { COLUMN_STYLE } from './surfaceStyles';

type Props = PropsWithChildren<{ actions: (ButtonAction | null)[] }>;

export function ActionBar({ actions, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        {children}
        <ButtonRow actions={actions} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.border },
  column: {
    ...COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
