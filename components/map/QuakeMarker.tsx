import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { formatMagnitude } from '@lib/format/quakeText';
import { clampNumber } from '@lib/math';
import { getBand, roundMagnitude } from '@lib/quake/magnitude';

import { getDiscStyle, MarkerFrame, type MarkerHighlights } from './MarkerFrame';
import { MarkerText } from './MarkerText';

// The minimum fits the four characters of a negative magnitude.
const DIAMETER = { min: 31, max: 54, atZero: 24, perMagnitude: 3.5 };

export function getQuakeDiameter(mag: number | null): number {
  const diameter = DIAMETER.atZero + roundMagnitude(mag ?? 0) * DIAMETER.perMagnitude;
  return clampNumber(Math.round(diameter), DIAMETER.min, DIAMETER.max);
}

type Props = MarkerHighlights & { mag: number | null };

export const QuakeMarker = memo(function QuakeMarker({ mag, ...highlights }: Props) {
  const { colors } = useAppearance();
  const band = getBand(mag);
  const diameter = getQuakeDiameter(mag);
  const discColors = { backgroundColor: colors.band[band], borderColor: colors.background };
  return (
    <MarkerFrame diameter={diameter} band={band} {...highlights}>
      <View style={[getDiscStyle(diameter), styles.disc, discColors]}>
        <MarkerText band={band} text={formatMagnitude(mag)} />
      </View>
    </MarkerFrame>
  );
});

const styles = StyleSheet.create({ disc: { borderWidth: 1.5 } });
