import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { useAnnouncement } from '@hooks/messages';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import type { ButtonAction } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { getFloatingStyle } from './surfaceStyles';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonAction;
  onDismiss?: () => void;
};

export function Banner({ icon, title, detail, action, onDismiss }: Props) {
  const styles = useStyles();
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <View style={styles.banner}>
      <View role="alert" style={styles.message}>
        <Icon name={icon} size={18} tone="muted" />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <View style={styles.actions}>
          <AppButton {...action} style={styles.action} />
          {onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    ...getFloatingStyle(colors),
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  message: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  action: { flex: 1 },
}));
