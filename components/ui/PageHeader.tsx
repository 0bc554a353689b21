import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_BUTTONS = {
  close: { label: 'Close', icon: 'close' },
  back: { label: 'Back', icon: 'arrow-back' },
} as const;

type Props = PropsWithChildren<{ title: string; dismissButton?: keyof typeof DISMISS_BUTTONS }>;

export function PageHeader({ title, dismissButton = 'close', children }: Props) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[dismissButton]} onPress={() => navigation.goBack()} />
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));
