import { type Band, BANDS, getBand } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';

import { type BandCounts, countBinEvents, getPresentBands, type TimeRange } from './feedSummary';

// Each chart is one SVG path per band, so the node count does not depend on the event count.

const BAR_WIDTH_RATIO = 0.72;
const MIN_SEGMENT_HEIGHT = 1.5;
const SCATTER_INSET = 10;
const MAX_TICK_INTERVALS = 4;

type Size = { width: number; height: number };
type BandPath = { band: Band; path: string };

export function buildBarPaths(bins: BandCounts[], { width, height }: Size): BandPath[] {
  const builder = createPathBuilder();
  const binWidth = width / bins.length;
  const barWidth = binWidth * BAR_WIDTH_RATIO;
  const maxCount = Math.max(1, ...bins.map(countBinEvents));
  const maxBandCount = Math.max(...bins.map((bin) => getPresentBands(bin).length));
  const heightPerEvent = (height - (maxBandCount - 1) * MIN_SEGMENT_HEIGHT) / maxCount;

  bins.forEach((bin, binIndex) => {
    let y = height;
    for (const band of getPresentBands(bin)) {
      // The minimum keeps one strong event visible among hundreds of minor ones.
      const segmentHeight = Math.max(bin[band] * heightPerEvent, MIN_SEGMENT_HEIGHT);
      y -= segmentHeight;
      builder.addCommand(
        band,
        `M${binIndex * binWidth} ${y}h${barWidth}v${segmentHeight}h${-barWidth}z`,
      );
    }
  });
  return builder.getPaths();
}

export type ScatterPlot = NonNullable<ReturnType<typeof buildScatterPlot>>;

/** Plots magnitude against time. Returns null when no event has a magnitude. */
export function buildScatterPlot(quakes: readonly Quake[], range: TimeRange, size: Size) {
  const magnitudes = quakes.map((quake) => quake.mag).filter((mag) => mag !== null);
  if (magnitudes.length === 0) return null;
  const ticks = getMagnitudeTicks(magnitudes);
  const minMag = ticks[0];
  const maxMag = ticks[ticks.length - 1];

  const scaleFraction = (fraction: number, length: number) =>
    Math.round(SCATTER_INSET + fraction * (length - 2 * SCATTER_INSET));
  const getX = (time: number) =>
    scaleFraction((time - range.start) / (range.end - range.start), size.width);
  const getY = (mag: number) => scaleFraction((maxMag - mag) / (maxMag - minMag), size.height);

  const builder = createPathBuilder();
  for (const { mag, time } of quakes) {
    // A very short line with round caps renders as a dot.
    if (mag !== null) builder.addCommand(getBand(mag), `M${getX(time)} ${getY(mag)}h.01`);
  }
  return { paths: builder.getPaths(), ticks, getX, getY };
}

/** Returns at least two evenly spaced integers that span `magnitudes`. */
function getMagnitudeTicks(magnitudes: number[]): number[] {
  const lowest = Math.floor(magnitudes.reduce((first, second) => Math.min(first, second)));
  const highest = Math.ceil(magnitudes.reduce((first, second) => Math.max(first, second)));
  const span = Math.max(highest - lowest, 1);
  const step = Math.ceil(span / MAX_TICK_INTERVALS);
  return Array.from({ length: Math.ceil(span / step) + 1 }, (_, index) => lowest + index * step);
}

function createPathBuilder() {
  const commandsByBand = new Map(BANDS.map((band) => [band, new Set<string>()]));
  return {
    addCommand: (band: Band, command: string) => commandsByBand.get(band)?.add(command),
    getPaths: (): BandPath[] =>
      [...commandsByBand]
        .filter(([, commands]) => commands.size > 0)
        .map(([band, commands]) => ({ band, path: [...commands].join('') })),
  };
}
