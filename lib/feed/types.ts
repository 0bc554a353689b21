import type { Quake } from '@lib/quake/quake';

import type { FeedFilter, FeedKey } from './filter';

export type FeedFailure =
  | { kind: 'timeout' }
  | { kind: 'network' }
  | { kind: 'http-status'; statusCode: number }
  | { kind: 'malformed' }
  | { kind: 'too-large' }
  | { kind: 'false-empty' };

export type FeedResult<Value> = { ok: true; value: Value } | { ok: false; failure: FeedFailure };

export type FeedSource = {
  /** Resolves with the GeoJSON text of one summary feed. Never rejects. */
  fetchFeed(filter: FeedFilter): Promise<FeedResult<string>>;
};

/** The result of one successful fetch. `quakes` is sorted newest first. */
export type FeedSnapshot = {
  feedKey: FeedKey;
  fetchedAt: number;
  generatedAt: number;
  quakes: Quake[];
};

/** An event held outside the feed. Only a snapshot fetched at `fetchedAt` or later supersedes it. */
export type QuakeRecord = { quake: Quake; fetchedAt?: number };
