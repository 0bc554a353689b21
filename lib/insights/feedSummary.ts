import { type Timeframe, TIMEFRAME_MS } from '@lib/feed/filter';
import { BAND_LABELS } from '@lib/format/labels';
import { formatInteger } from '@lib/format/numbers';
import { sumNumbers } from '@lib/math';
import { type Band, BANDS, getBand } from '@lib/quake/magnitude';
import { findStrongest } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';

const BIN_COUNTS: Record<Timeframe, number> = { hour: 12, day: 12, week: 14, month: 15 };

export type TimeRange = { start: number; end: number };
export type BandCounts = Record<Band, number>;

export type FeedSummary = {
  eventCount: number;
  /** Null when no event has a magnitude. */
  strongest: Quake | null;
  totals: BandCounts;
  /** Equal intervals of the timeframe, oldest first. */
  bins: BandCounts[];
};

/** Returns the feed's timeframe, extended to cover `quakes`, which is sorted newest first. */
export function getTimeRange(
  quakes: readonly Quake[],
  timeframe: Timeframe,
  generatedAt: number,
): TimeRange {
  return {
    start: Math.min(generatedAt - TIMEFRAME_MS[timeframe], quakes.at(-1)?.time ?? Infinity),
    end: Math.max(generatedAt, quakes.at(0)?.time ?? 0),
  };
}

export function summarizeFeed(
  quakes: readonly Quake[],
  timeframe: Timeframe,
  generatedAt: number,
): FeedSummary {
  const { start, end } = getTimeRange(quakes, timeframe, generatedAt);
  const bins = Array.from({ length: BIN_COUNTS[timeframe] }, createBandCounts);
  const binDurationMs = (end - start) / bins.length;
  const totals = createBandCounts();
  for (const quake of quakes) {
    const band = getBand(quake.mag);
    bins[Math.min(Math.floor((quake.time - start) / binDurationMs), bins.length - 1)][band]++;
    totals[band]++;
  }
  return { eventCount: quakes.length, strongest: findStrongestMeasured(quakes), totals, bins };
}

/** Returns the spoken equivalent of the bar chart. */
export function describeSummary({ totals, bins }: FeedSummary, timeframe: Timeframe): string {
  const bandTexts = getPresentBands(totals).map(
    (band) => `${formatInteger(totals[band])} ${BAND_LABELS[band]}`,
  );
  const binCounts = bins.map(countBinEvents);
  return (
    `Chart of events over the past ${timeframe}: ${bandTexts.join(', ')}. ` +
    `The busiest of its ${bins.length} periods has ${formatInteger(Math.max(...binCounts))}, ` +
    `and the latest has ${formatInteger(binCounts[bins.length - 1])}.`
  );
}

export function countBinEvents(bin: BandCounts): number {
  return sumNumbers(Object.values(bin));
}

export function findStrongestMeasured(quakes: readonly Quake[]): Quake | null {
  const strongest = findStrongest(quakes);
  return strongest?.mag === null ? null : strongest;
}

export function getPresentBands(counts: BandCounts): Band[] {
  return BANDS.filter((band) => counts[band] > 0);
}

function createBandCounts(): BandCounts {
  return { unknown: 0, minor: 0, light: 0, moderate: 0, strong: 0, major: 0 };
}
