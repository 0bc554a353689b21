import { StyleSheet, View } from 'react-native';

import { Logo } from '@components/Logo';
import { AppText } from '@components/ui/AppText';
import { SPACING } from '@lib/brand/metrics';

export function Welcome() {
  return (
    <View style={styles.welcome}>
      <Logo size={80} />
      <AppText variant="display" role="heading">
        Faultlight
      </AppText>
      <AppText tone="muted" style={styles.tagline}>
        Recent earthquakes around the world, near you, or in one place you care about.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  tagline: { maxWidth: 320, textAlign: 'center' },
});
