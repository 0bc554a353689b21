import { type FeedFilter, type FeedKey, getFeedKey, TIMEFRAME_MS } from '@lib/feed/filter';
import type { FeedResult, FeedSource } from '@lib/feed/types';
import type { Clock } from '@lib/time';

import { createFeedText, type FeedFeature } from './features';

// USGS applies its thresholds to the rounded magnitude.
const MIN_RAW_MAGNITUDE = { '1.0': 0.95, '2.5': 2.45, '4.5': 4.45 };
const MIN_SIGNIFICANCE = 600;

export type FakeFeed = FeedSource & {
  features: FeedFeature[];
  isFailing: boolean;
  delayMs: number;
  /** When set, it is served for every feed in place of `features`. */
  responseText: string | null;
  requestedKeys: FeedKey[];
};

/** Derives all 20 feeds from one list of features, as USGS derives them from its catalogue. */
export function createFakeFeed(clock: Clock, features: FeedFeature[] = []): FakeFeed {
  const feed: FakeFeed = {
    features,
    isFailing: false,
    delayMs: 0,
    responseText: null,
    requestedKeys: [],
    async fetchFeed(filter): Promise<FeedResult<string>> {
      feed.requestedKeys.push(getFeedKey(filter));
      if (feed.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, feed.delayMs));
      if (feed.isFailing) return { ok: false, failure: { kind: 'network' } };
      const now = clock.getTime();
      const matching = feed.features.filter((feature) => matchesFilter(feature, filter, now));
      return { ok: true, value: feed.responseText ?? createFeedText(matching, now) };
    },
  };
  return feed;
}

function matchesFilter({ properties }: FeedFeature, filter: FeedFilter, now: number): boolean {
  if (properties.time < now - TIMEFRAME_MS[filter.timeframe]) return false;
  if (filter.magFilter === 'all') return true;
  if (filter.magFilter === 'significant') return properties.sig >= MIN_SIGNIFICANCE;
  return properties.mag !== null && properties.mag >= MIN_RAW_MAGNITUDE[filter.magFilter];
}
