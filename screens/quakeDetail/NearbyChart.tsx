import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { BandLegend } from '@components/quake/BandLegend';
import { AppText } from '@components/ui/AppText';
import { useAppearance } from '@contexts/AppearanceContext';
import { useClockTimeFormatter } from '@hooks/useClockTimeFormatter';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { TEXT_VARIANTS } from '@lib/brand/typography';
import { buildScatterPlot, type ScatterPlot } from '@lib/insights/chartPaths';
import type { TimeRange } from '@lib/insights/feedSummary';
import type { Quake } from '@lib/quake/quake';

import { detailStyles } from './styles';

const CHART_HEIGHT = 140;
const AXIS_WIDTH = 28;
const DENSE_EVENT_COUNT = 200;

type Props = { quake: Quake; others: Quake[]; range: TimeRange };

export function NearbyChart({ quake, others, range }: Props) {
  const formatTime = useClockTimeFormatter();
  const [size, handleLayout] = useMeasuredSize();
  const plot = useMemo(
    () =>
      size &&
      buildScatterPlot([...others, quake], range, {
        width: size.width - AXIS_WIDTH,
        height: CHART_HEIGHT,
      }),
    [quake, others, range, size],
  );
  const description =
    `Chart of magnitude against time, from ${formatTime(range.start)} to ${formatTime(range.end)}. ` +
    (plot ? `Magnitudes lie between ${plot.ticks.at(0)} and ${plot.ticks.at(-1)}. ` : '') +
    `This event is at ${formatTime(quake.time)}.`;

  return (
    <View accessible role="img" aria-label={description} style={detailStyles.chart}>
      <View style={{ height: CHART_HEIGHT }} onLayout={handleLayout}>
        {plot && (
          <Plot plot={plot} quake={quake} dotSize={others.length > DENSE_EVENT_COUNT ? 3.5 : 7} />
        )}
      </View>
      <View style={[detailStyles.spreadRow, { paddingLeft: AXIS_WIDTH }]}>
        <AppText variant="caption" tone="muted">
          {formatTime(range.start)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatTime(range.end)}
        </AppText>
      </View>
      {plot && <BandLegend bands={plot.paths.map(({ band }) => band)} />}
      <AppText variant="caption" tone="muted">
        The blue line marks this event.
      </AppText>
    </View>
  );
}

function Plot({ plot, quake, dotSize }: { plot: ScatterPlot; quake: Quake; dotSize: number }) {
  const { colors } = useAppearance();
  const { paths, ticks, getX, getY } = plot;
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  const eventX = getX(quake.time);
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {ticks.map((mag) => (
        <Fragment key={mag}>
          <Line x1={AXIS_WIDTH} x2="100%" y1={getY(mag)} y2={getY(mag)} stroke={colors.border} />
          <SvgText
            y={getY(mag) + fontSize / 3}
            fill={colors.muted}
            fontFamily={fontFamily}
            fontSize={fontSize}
          >
            {`M${mag}`}
          </SvgText>
        </Fragment>
      ))}
      <G transform={`translate(${AXIS_WIDTH} 0)`}>
        <Line x1={eventX} x2={eventX} y1={0} y2={CHART_HEIGHT} stroke={colors.location} />
        {paths.map(({ band, path }) => (
          <Path
            key={band}
            d={path}
            stroke={colors.band[band]}
            strokeWidth={dotSize}
            strokeLinecap="round"
          />
        ))}
        {quake.mag !== null && (
          <Circle
            cx={eventX}
            cy={getY(quake.mag)}
            r={7}
            fill="none"
            stroke={colors.location}
            strokeWidth={2}
          />
        )}
      </G>
    </Svg>
  );
}
