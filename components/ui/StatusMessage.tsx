import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@hooks/messages';
import { SPACING } from '@lib/brand/metrics';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import type { ButtonAction } from './ButtonRow';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; title: string; detail: string | null; action: ButtonAction | null };

/** An empty or error state. */
export function StatusMessage({ icon, title, detail, action }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Icon name={icon} size={40} tone="muted" />
      <AppText variant="heading" role="alert" style={styles.text}>
        {title}
      </AppText>
      {detail !== null && (
        <AppText variant="secondary" tone="muted" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <AppButton variant="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxl },
  text: { textAlign: 'center' },
});
