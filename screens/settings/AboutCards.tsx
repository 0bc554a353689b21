import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '@components/Disclaimer';
import { Logo } from '@components/Logo';
import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { SPACING } from '@lib/brand/metrics';

const PRIVACY_PARAGRAPHS = [
  'Faultlight has no accounts, ads, analytics or server of its own. Your settings and watch area stay on this device.',
  'Location is optional, approximate and used only while the app is open. Your position is never stored or sent.',
  'USGS sees the app’s requests for its feeds. Apple or Google, who draw the map, see which part of it you view.',
];

export function AboutCards() {
  return (
    <>
      <Card title="About">
        <Disclaimer />
      </Card>
      <Card title="Privacy">
        {PRIVACY_PARAGRAPHS.map((paragraph) => (
          <AppText key={paragraph} variant="secondary" tone="muted">
            {paragraph}
          </AppText>
        ))}
      </Card>
      <Card title="Source">
        <AppText variant="secondary" tone="muted">
          Earthquake data courtesy of the U.S. Geological Survey (USGS) and its contributing
          networks.
        </AppText>
      </Card>
      <View style={styles.footer}>
        <Logo size={40} />
        <AppText variant="caption" tone="muted">
          Faultlight · Version {Constants.expoConfig?.version}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
