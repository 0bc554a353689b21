import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@lib/brand/metrics';

import { AppButton } from './AppButton';

export type ButtonAction = ComponentProps<typeof AppButton>;

/** The buttons share the width, and wrap when their labels do not fit. */
export function ButtonRow({ actions }: { actions: (ButtonAction | null)[] }) {
  return (
    <View style={styles.row}>
      {actions.map(
        (action) => action && <AppButton key={action.label} {...action} style={styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
