import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@contexts/AppearanceContext';
import { SIDE_PANE_WIDTH } from '@lib/brand/metrics';
import type { MapLayout } from '@lib/map/camera';

import { SHEET_STOPS, type SheetState } from '../useSheetState';

/** The approximate height of MainControls. Measuring it would delay the map by one layout pass. */
const CONTROLS_HEIGHT = { singleRow: 54, twoRows: 106, largeText: 144 };
const MIN_SINGLE_ROW_WIDTH = 600;

export function getControlsVariant(mapWidth: number, isLargeText: boolean) {
  if (isLargeText) return 'largeText';
  return mapWidth >= MIN_SINGLE_ROW_WIDTH ? 'singleRow' : 'twoRows';
}

/** `sheet` is null in the tablet layout. */
export function useMapLayout(sheet: SheetState | null): MapLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useAppearance();

  const width = sheet ? frame.width : frame.width - SIDE_PANE_WIDTH - insets.left;
  const paddingTop = insets.top + CONTROLS_HEIGHT[getControlsVariant(width, isLargeText)];
  // The full stop hides the map, so it keeps the padding of the half stop.
  const paddingBottom = sheet
    ? sheet.stopHeights[Math.min(sheet.stopIndex, SHEET_STOPS.half)]
    : insets.bottom;

  return useMemo(
    () => ({ width, height: frame.height, paddingTop, paddingBottom }),
    [width, frame.height, paddingTop, paddingBottom],
  );
}
