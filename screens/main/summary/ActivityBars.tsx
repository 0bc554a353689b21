import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import type { Timeframe } from '@lib/feed/filter';
import { buildBarPaths } from '@lib/insights/chartPaths';
import { describeSummary, type FeedSummary } from '@lib/insights/feedSummary';

// The view box is stretched horizontally to the available width.
const VIEW_BOX = { width: 120, height: 34 };

export function ActivityBars({
  summary,
  timeframe,
}: {
  summary: FeedSummary;
  timeframe: Timeframe;
}) {
  const styles = useStyles();
  const { colors, isLargeText } = useAppearance();
  return (
    <View
      accessible
      role="img"
      aria-label={describeSummary(summary, timeframe)}
      style={[styles.chart, isLargeText && styles.fullWidth]}
    >
      <Svg
        width="100%"
        height={VIEW_BOX.height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="none"
      >
        {buildBarPaths(summary.bins, VIEW_BOX).map(({ band, path }) => (
          <Path key={band} d={path} fill={colors.band[band]} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: {
    flexGrow: 1,
    width: 48,
    maxWidth: 140,
    marginLeft: 'auto',
    borderBottomWidth: 1,
    borderBottomColor: colors.controlBorder,
  },
  fullWidth: { width: '100%', maxWidth: '100%' },
}));
