import { StyleSheet, View } from 'react-native';

import { SPACING } from '@lib/brand/metrics';

import { AppText } from './ui/AppText';
import { Icon, type IconName } from './ui/Icon';

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'info-outline',
    title: 'Not a warning service',
    text: 'Don’t rely on Faultlight for your safety. In an emergency, follow your local authorities.',
  },
  {
    icon: 'history',
    title: 'Past events only',
    text: 'Everything here has already happened and been published, often many minutes later.',
  },
  {
    icon: 'public',
    title: 'Independent',
    text: 'The data comes from the U.S. Geological Survey (USGS). Faultlight is not affiliated with USGS or any government body.',
  },
];

export function Disclaimer() {
  return (
    <View style={styles.list}>
      {STATEMENTS.map(({ icon, title, text }) => (
        <View key={title} style={styles.statement}>
          <Icon name={icon} />
          <View style={styles.texts}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="secondary" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  statement: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
