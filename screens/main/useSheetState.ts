import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSelection } from '@contexts/SelectionContext';
import { useChangeDuringRender } from '@hooks/useChangeDuringRender';

export const SHEET_STOPS = { peek: 0, half: 1, full: 2 };
const PEEK_FRACTION = 0.15;
// Keeps the list header visible in landscape.
const MIN_PEEK_HEIGHT = 60;

export type SheetState = ReturnType<typeof useSheetState>;

export function useSheetState() {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { selection } = useSelection();
  const [stopIndex, setStopIndex] = useState(SHEET_STOPS.half);

  // The full stop would cover a newly selected marker.
  useChangeDuringRender(selection, () => setStopIndex(Math.min(stopIndex, SHEET_STOPS.half)));

  const stopHeights = useMemo(
    () => [Math.max(height * PEEK_FRACTION, MIN_PEEK_HEIGHT + bottom), height / 2, height - top],
    [height, top, bottom],
  );
  return { stopIndex, setStopIndex, stopHeights };
}
