import { Overlay } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';
import { type ButtonAction, ButtonRow } from './ButtonRow';
import { getFloatingStyle } from './surfaceStyles';

type Props = PropsWithChildren<{ title: string; actions: ButtonAction[]; onDismiss(): void }>;

export function Dialog({ title, actions, onDismiss, children }: Props) {
  const styles = useStyles();
  const { isMotionReduced } = useAppearance();
  return (
    <Overlay
      isVisible
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onBackdropPress={onDismiss}
      pressableProps={{ accessible: false, tabIndex: -1 }}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}
    >
      <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
      </ScrollView>
      <ButtonRow actions={actions} />
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  dialog: {
    ...getFloatingStyle(colors),
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md },
}));
