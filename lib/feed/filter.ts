import { DAY_MS, HOUR_MS } from '@lib/time';

/** Ordered from the widest to the narrowest. */
export const MAG_FILTERS = ['all', '1.0', '2.5', '4.5', 'significant'] as const;
export const TIMEFRAMES = ['hour', 'day', 'week', 'month'] as const;

export type MagFilter = (typeof MAG_FILTERS)[number];
export type Timeframe = (typeof TIMEFRAMES)[number];
export type FeedFilter = { magFilter: MagFilter; timeframe: Timeframe };
export type FeedKey = `${MagFilter}_${Timeframe}`;

export const TIMEFRAME_MS: Record<Timeframe, number> = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 30 * DAY_MS,
};

export function getFeedKey({ magFilter, timeframe }: FeedFilter): FeedKey {
  return `${magFilter}_${timeframe}`;
}

/** Returns the next longer timeframe, then the next lower magnitude; null at the widest filter. */
export function widenFilter({ magFilter, timeframe }: FeedFilter): FeedFilter | null {
  if (timeframe !== 'month') {
    return { magFilter, timeframe: TIMEFRAMES[TIMEFRAMES.indexOf(timeframe) + 1] };
  }
  if (magFilter !== 'all') {
    return { magFilter: MAG_FILTERS[MAG_FILTERS.indexOf(magFilter) - 1], timeframe };
  }
  return null;
}
