import type { FeedFilter, MagFilter, Timeframe } from '@lib/feed/filter';
import type { FeedFailure } from '@lib/feed/types';
import type { Band } from '@lib/quake/magnitude';
import type { Scope } from '@lib/storage/schemas';

export const BAND_LABELS: Record<Band, string> = {
  unknown: 'Unknown',
  minor: 'Minor',
  light: 'Light',
  moderate: 'Moderate',
  strong: 'Strong',
  major: 'Major',
};

export const SCOPE_LABELS: Record<Scope, string> = {
  world: 'World',
  near: 'Near me',
  watch: 'Watch area',
};

export const TIMEFRAME_LABELS: Record<Timeframe, string> = {
  hour: 'Hour',
  day: 'Day',
  week: 'Week',
  month: 'Month',
};

export const FEED_FAILURE_LABELS: Record<FeedFailure['kind'], string> = {
  network: 'Check your connection.',
  timeout: 'USGS took too long to answer.',
  'http-status': 'USGS answered with an error.',
  malformed: 'The answer was not an earthquake feed. A Wi-Fi sign-in page can cause this.',
  'too-large': 'The feed is over the limit of 40 MB or 50,000 events.',
  'false-empty': 'USGS sent an empty feed, so the saved events were kept.',
};

const MAG_FILTER_SHORT_LABELS: Record<MagFilter, string> = {
  all: 'All',
  '1.0': 'M1.0+',
  '2.5': 'M2.5+',
  '4.5': 'M4.5+',
  significant: 'Significant',
};

export function formatFilter({ magFilter, timeframe }: FeedFilter): string {
  return `${MAG_FILTER_SHORT_LABELS[magFilter]} · ${TIMEFRAME_LABELS[timeframe]}`;
}
