import { StyleSheet, View } from 'react-native';

import { GroupMarker } from '@components/map/GroupMarker';
import { LocationMarker } from '@components/map/LocationMarker';
import { QuakeMarker } from '@components/map/QuakeMarker';
import { BandDot } from '@components/quake/BandDot';
import { AppText } from '@components/ui/AppText';
import { Dialog } from '@components/ui/Dialog';
import { SPACING } from '@lib/brand/metrics';
import { BAND_LABELS } from '@lib/format/labels';
import type { Band } from '@lib/quake/magnitude';

const BAND_RANGES: [Band, string][] = [
  ['minor', 'under 2.5'],
  ['light', '2.5–4.4'],
  ['moderate', '4.5–5.9'],
  ['strong', '6.0–6.9'],
  ['major', '7.0 and up'],
  ['unknown', 'no magnitude'],
];

const SYMBOLS = [
  {
    view: <QuakeMarker mag={4.8} />,
    text: 'One event and its magnitude. The larger the disc, the stronger the event.',
  },
  {
    view: <GroupMarker count={12} maxMag={6.2} />,
    text: 'A group and its count. The ring and tag show its strongest event. Tap to zoom in.',
  },
  { view: <QuakeMarker mag={3.1} isRecent />, text: 'A halo marks an event of the past hour.' },
  {
    view: <LocationMarker size={32} />,
    text: 'Blue is your position, your watch area or the selected event.',
  },
];

export function LegendDialog({ onDismiss }: { onDismiss(): void }) {
  return (
    <Dialog
      title="Reading the map"
      actions={[{ label: 'Close', onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View style={styles.bands}>
        {BAND_RANGES.map(([band, range]) => (
          <View key={band} accessible style={styles.band}>
            <BandDot band={band} />
            <AppText variant="label" style={styles.bandLabel}>
              {BAND_LABELS[band]}
            </AppText>
            <AppText variant="secondary" tone="muted">
              {range}
            </AppText>
          </View>
        ))}
      </View>
      {SYMBOLS.map(({ view, text }) => (
        <View key={text} style={styles.symbolRow}>
          <View aria-hidden style={styles.symbol}>
            {view}
          </View>
          <AppText variant="secondary">{text}</AppText>
        </View>
      ))}
      <AppText variant="caption" tone="muted">
        Close up, events at one spot are set side by side, so that each can be tapped.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  bands: { gap: SPACING.xs },
  band: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  bandLabel: { flexGrow: 1 },
  symbolRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  symbol: { width: 60, alignItems: 'center' },
});
