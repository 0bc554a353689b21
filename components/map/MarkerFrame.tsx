import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { applyOpacity } from '@lib/brand/colors';
import type { Band } from '@lib/quake/magnitude';

const HALO_WIDTH = 9;
const HALO_OPACITY = 0.3;
const SELECTION_OFFSET = 6;

export type MarkerHighlights = { isRecent?: boolean; isSelected?: boolean };

/** Android clips a marker to its view, so the frame includes room for the halo. */
export function getFrameSize(diameter: number): number {
  return diameter + 2 * HALO_WIDTH;
}

export function getDiscStyle(diameter: number) {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

type Props = PropsWithChildren<MarkerHighlights & { diameter: number; band: Band }>;

export function MarkerFrame({ diameter, band, isRecent, isSelected, children }: Props) {
  const { colors } = useAppearance();
  const frameStyle = getDiscStyle(getFrameSize(diameter));
  const haloColor = applyOpacity(colors.band[band], HALO_OPACITY);
  const selectionStyle = getDiscStyle(diameter + 2 * SELECTION_OFFSET);
  return (
    <View style={frameStyle}>
      {isRecent && (
        <View
          testID="recent-halo"
          style={[styles.halo, frameStyle, { backgroundColor: haloColor }]}
        />
      )}
      {isSelected && (
        <View
          testID="selection-ring"
          style={[styles.selection, selectionStyle, { borderColor: colors.location }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute' },
  selection: { position: 'absolute', borderWidth: 4 },
});
