import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@contexts/AppearanceContext';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { ANIMATION_DURATION_MS } from '@lib/brand/metrics';

import { SheetHandle, SheetHandleContext } from './SheetHandle';
import { SheetScrollView } from './SheetScrollView';
import { QuakeList } from '../list/QuakeList';
import { useMainStyles } from '../styles';
import type { ScopeResults } from '../useScopeResults';
import type { SelectedQuake } from '../useSelectedQuake';
import { SHEET_STOPS, type SheetState } from '../useSheetState';

const ANIMATIONS = { regular: { duration: ANIMATION_DURATION_MS }, reduced: { duration: 1 } };

type Props = { results: ScopeResults; selected: SelectedQuake | null; sheet: SheetState };

export function ResultsSheet({ results, selected, sheet }: Props) {
  const { stopIndex, setStopIndex, stopHeights } = sheet;
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useAppearance();
  const [handleSize, measureHandle] = useMeasuredSize();
  // Without a parent of fixed height, FlashList mounts every row.
  const height = stopHeights[SHEET_STOPS.full] - (handleSize?.height ?? 0);

  // Changing the `index` prop would make the library write a shared value during render.
  const [initialStopIndex] = useState(stopIndex);
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(stopIndex), [stopIndex]);

  return (
    <SheetHandleContext value={{ results, sheet, onLayout: measureHandle }}>
      <BottomSheet
        ref={sheetRef}
        index={initialStopIndex}
        snapPoints={stopHeights}
        onChange={(index) => setStopIndex(Math.max(index, SHEET_STOPS.peek))}
        enableDynamicSizing={false}
        overDragResistanceFactor={0}
        animateOnMount={false}
        // In the library's own reduced-motion mode, the sheet does not leave its full stop.
        overrideReduceMotion={ReduceMotion.Never}
        animationConfigs={isMotionReduced ? ANIMATIONS.reduced : ANIMATIONS.regular}
        // By default the sheet is one adjustable element, which hides the rows from screen readers.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
      >
        <View style={{ height, paddingLeft: insets.left, paddingRight: insets.right }}>
          <QuakeList
            results={results}
            selected={selected}
            renderScrollComponent={SheetScrollView}
          />
        </View>
      </BottomSheet>
    </SheetHandleContext>
  );
}

/** The library's background has the role "adjustable" but no accessibility actions. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useMainStyles();
  return <View style={[style, styles.sheetBackground]} />;
}
