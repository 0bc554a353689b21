import type { FeedCache } from '@lib/storage/feedCache';
import { type Clock, MINUTE_MS } from '@lib/time';

import { type FeedFilter, type FeedKey, getFeedKey, TIMEFRAME_MS } from './filter';
import { parseFeed } from './parseFeed';
import type { FeedFailure, FeedResult, FeedSnapshot, FeedSource } from './types';

export const MIN_FETCH_INTERVAL_MS = MINUTE_MS;
const MAX_SNAPSHOTS_IN_MEMORY = 3;
const FALSE_EMPTY_THRESHOLD = 10;

export type RefreshResult =
  | { status: 'fetched'; snapshot: FeedSnapshot }
  /** The last successful fetch is younger than `MIN_FETCH_INTERVAL_MS`; no request was sent. */
  | { status: 'throttled'; snapshot: FeedSnapshot }
  | { status: 'failed'; snapshot: FeedSnapshot | null; failure: FeedFailure };

export type FeedRepository = ReturnType<typeof createFeedRepository>;

type Dependencies = { source: FeedSource; cache: FeedCache; clock: Clock };

/** The only path to the network, shared by the screens and the background check. */
export function createFeedRepository({ source, cache, clock }: Dependencies) {
  const pendingRefreshes = new Map<FeedKey, Promise<RefreshResult>>();
  let recentSnapshots: FeedSnapshot[] = [];
  let lastWrite = Promise.resolve();

  function findInMemory(feedKey: FeedKey) {
    return recentSnapshots.find((snapshot) => snapshot.feedKey === feedKey);
  }

  function keepInMemory(snapshot: FeedSnapshot) {
    const others = recentSnapshots.filter(({ feedKey }) => feedKey !== snapshot.feedKey);
    recentSnapshots = [snapshot, ...others].slice(0, MAX_SNAPSHOTS_IN_MEMORY);
  }

  /** The cache is an optimisation, so a write neither delays nor fails the caller. */
  function trackWrite(write: Promise<void>) {
    lastWrite = write.catch(() => undefined);
  }

  async function readSnapshot(filter: FeedFilter): Promise<FeedSnapshot | null> {
    const feedKey = getFeedKey(filter);
    const stored = findInMemory(feedKey) ?? (await cache.readFeed(feedKey));
    // A fetch that finished during the read is newer than `stored`.
    const snapshot = findInMemory(feedKey) ?? stored;
    if (snapshot) {
      keepInMemory(snapshot);
      trackWrite(cache.markUsed(feedKey));
    }
    return snapshot;
  }

  async function fetchSnapshot(filter: FeedFilter): Promise<FeedResult<FeedSnapshot>> {
    const response = await source.fetchFeed(filter);
    const parsed = response.ok ? parseFeed(response.value) : response;
    if (!parsed.ok) return parsed;
    const fetchedAt = clock.getTime();
    const generatedAt = parsed.value.generatedAt ?? fetchedAt;
    const { quakes } = parsed.value;
    return { ok: true, value: { feedKey: getFeedKey(filter), fetchedAt, generatedAt, quakes } };
  }

  async function runRefresh(filter: FeedFilter): Promise<RefreshResult> {
    const cached = await readSnapshot(filter);
    if (cached && isFresh(cached, clock.getTime()))
      return { status: 'throttled', snapshot: cached };

    const result = await fetchSnapshot(filter);
    if (!result.ok) return { status: 'failed', snapshot: cached, failure: result.failure };
    if (cached && isFalseEmpty(result.value, cached, filter)) {
      return { status: 'failed', snapshot: cached, failure: { kind: 'false-empty' } };
    }
    keepInMemory(result.value);
    trackWrite(cache.writeFeed(result.value));
    return { status: 'fetched', snapshot: result.value };
  }

  /** Concurrent calls for one feed share one request. */
  function refreshFeed(filter: FeedFilter): Promise<RefreshResult> {
    const feedKey = getFeedKey(filter);
    const refresh =
      pendingRefreshes.get(feedKey) ??
      runRefresh(filter).finally(() => pendingRefreshes.delete(feedKey));
    pendingRefreshes.set(feedKey, refresh);
    return refresh;
  }

  return { readSnapshot, refreshFeed, flushWrites: () => lastWrite };
}

function isFresh(snapshot: FeedSnapshot, now: number): boolean {
  // A negative age means the device clock was set back, which must not block fetching.
  const ageMs = now - snapshot.fetchedAt;
  return ageMs >= 0 && ageMs < MIN_FETCH_INTERVAL_MS;
}

/** USGS occasionally serves a valid, empty feed for a timeframe that does have events. */
function isFalseEmpty(fetched: FeedSnapshot, cached: FeedSnapshot, filter: FeedFilter): boolean {
  if (fetched.quakes.length > 0) return false;
  const timeframeStart = fetched.fetchedAt - TIMEFRAME_MS[filter.timeframe];
  const expectedCount = cached.quakes.filter((quake) => quake.time > timeframeStart).length;
  return expectedCount >= FALSE_EMPTY_THRESHOLD;
}
