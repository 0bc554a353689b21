import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { BandLegend } from '@components/quake/BandLegend';
import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { useSettings } from '@hooks/useSettings';
import { RADII, SPACING } from '@lib/brand/metrics';
import type { LatLon } from '@lib/geo/coordinates';
import { getPresentBands, summarizeFeed } from '@lib/insights/feedSummary';
import type { Quake } from '@lib/quake/quake';

import { ActivityBars } from './ActivityBars';
import { RecentCell, TotalsCell } from './SummaryCells';

type Props = {
  quakes: Quake[];
  generatedAt: number;
  /** Set only in the Near me scope. */
  position: LatLon | null;
  recentQuake: Quake | null;
};

export const SummaryCard = memo(function SummaryCard({
  quakes,
  generatedAt,
  position,
  recentQuake,
}: Props) {
  const styles = useStyles();
  const { isLargeText } = useAppearance();
  const { timeframe } = useSettings();
  const summary = useMemo(
    () => summarizeFeed(quakes, timeframe, generatedAt),
    [quakes, timeframe, generatedAt],
  );
  return (
    <View testID="feed-summary" style={styles.card}>
      <View style={isLargeText ? styles.stackedCells : styles.cells}>
        {position && <RecentCell position={position} quake={recentQuake} />}
        <TotalsCell summary={summary} isCompact={position !== null} />
        <ActivityBars summary={summary} timeframe={timeframe} />
      </View>
      <BandLegend bands={getPresentBands(summary.totals)} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedCells: { gap: SPACING.sm, paddingBottom: SPACING.sm },
}));
