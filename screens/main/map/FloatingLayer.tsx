import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@components/ui/Banner';
import { useAppearance } from '@contexts/AppearanceContext';
import { usePosition } from '@contexts/PositionContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@lib/brand/metrics';
import { MAX_MARKERS } from '@lib/clustering/visibleClusters';
import { formatInteger } from '@lib/format/numbers';
import { getUncoveredHeight, type MapLayout } from '@lib/map/camera';
import type { Scope } from '@lib/storage/schemas';

import { getControlsVariant } from './useMapLayout';
import { LocationBanner } from '../LocationBanner';
import { MainControls } from '../MainControls';
import { SHEET_STOPS, type SheetState } from '../useSheetState';

const MAX_BANNER_WIDTH = 420;
const LOCATION_BANNER_HEIGHT = { regular: 124, largeText: 290 };
const BUTTONS_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

type Props = PropsWithChildren<{
  scope: Scope;
  layout: MapLayout;
  sheet: SheetState | null;
  truncatedFrom: number | null;
}>;

/** Lays out the controls, the banners and `children` in the part of the map above the sheet. */
export function FloatingLayer({ scope, layout, sheet, truncatedFrom, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { failure } = usePosition();
  const { isLargeText } = useAppearance();
  const isSingleRow = getControlsVariant(layout.width, isLargeText) === 'singleRow';
  const bannerHeight = LOCATION_BANNER_HEIGHT[isLargeText ? 'largeText' : 'regular'];
  const freeHeight = getUncoveredHeight(layout) - (failure ? bannerHeight : 0);

  const lowerSheetIfNeeded = useEffectEvent(() => {
    if (freeHeight < 0) sheet?.setStopIndex(SHEET_STOPS.peek);
  });
  useEffect(() => {
    if (failure) lowerSheetIfNeeded();
  }, [failure]);

  return (
    <View
      style={[styles.layer, { top, right, left: sheet ? left : 0, bottom: layout.paddingBottom }]}
    >
      <View style={styles.cards}>
        <MainControls scope={scope} isSingleRow={isSingleRow} />
        {(failure !== null || truncatedFrom !== null) && (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={styles.banners}
            contentContainerStyle={styles.bannerList}
          >
            <LocationBanner />
            {truncatedFrom !== null && (
              <Banner
                icon="zoom-in"
                title={`Strongest ${MAX_MARKERS} of ${formatInteger(truncatedFrom)} here. Zoom in for more.`}
              />
            )}
          </ScrollView>
        )}
      </View>
      {freeHeight >= BUTTONS_HEIGHT && children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  cards: { flexShrink: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  banners: { flexGrow: 0, maxWidth: MAX_BANNER_WIDTH, borderRadius: RADII.row },
  bannerList: { gap: SPACING.sm },
});
