import { StyleSheet, View } from 'react-native';

import { Pill } from '@components/ui/Pill';
import { SPACING } from '@lib/brand/metrics';
import { BAND_LABELS } from '@lib/format/labels';
import { formatEventType } from '@lib/format/quakeText';
import { getBand } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';

import { BandDot } from './BandDot';

export function QuakePills({ quake }: { quake: Quake }) {
  const band = getBand(quake.mag);
  const eventType = formatEventType(quake);
  return (
    <View style={styles.pills}>
      <Pill label={BAND_LABELS[band]}>
        <BandDot band={band} />
      </Pill>
      {eventType !== null && <Pill label={eventType} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
