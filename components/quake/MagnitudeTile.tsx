import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { useAppearance } from '@contexts/AppearanceContext';
import { applyOpacity, TINT_OPACITY } from '@lib/brand/colors';
import { RADII } from '@lib/brand/metrics';
import { formatMagnitude } from '@lib/format/quakeText';
import { getBand } from '@lib/quake/magnitude';

export const ROW_TILE_SIZE = 48;
const HERO_TILE_SIZE = 64;

export function MagnitudeTile({
  mag,
  size = 'row',
}: {
  mag: number | null;
  size?: 'row' | 'hero';
}) {
  const { colors } = useAppearance();
  const backgroundColor = applyOpacity(colors.band[getBand(mag)], TINT_OPACITY);
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <AppText variant={size === 'hero' ? 'monoLarge' : 'mono'}>{formatMagnitude(mag)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3 },
  row: { minWidth: ROW_TILE_SIZE, minHeight: ROW_TILE_SIZE, borderRadius: RADII.button },
  hero: { minWidth: HERO_TILE_SIZE, minHeight: HERO_TILE_SIZE, borderRadius: RADII.row },
});
