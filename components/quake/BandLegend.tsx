import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { SPACING } from '@lib/brand/metrics';
import { BAND_LABELS } from '@lib/format/labels';
import type { Band } from '@lib/quake/magnitude';

import { BandDot } from './BandDot';

/** Labels a chart's colours. Screen readers get the chart's own description instead. */
export function BandLegend({ bands }: { bands: Band[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {bands.map((band) => (
        <View key={band} style={styles.item}>
          <BandDot band={band} />
          <AppText variant="caption" tone="muted">
            {BAND_LABELS[band]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
