import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { useAnnouncement } from '@hooks/messages';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';
import { type ButtonAction, ButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { getFloatingStyle } from './surfaceStyles';

type Props = { icon: IconName; title: string; detail?: string; actions?: ButtonAction[] };

export function Banner({ icon, title, detail, actions }: Props) {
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
      {actions && <ButtonRow actions={actions} />}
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
}));
