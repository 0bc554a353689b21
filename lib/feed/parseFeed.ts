import { compareNewestFirst } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';

import { mergeDuplicates } from './mergeDuplicates';
import { isTimestamp, parseFeature } from './parseFeature';
import type { FeedResult } from './types';

// USGS truncates a feed at 30,000 events, which is about 22 MB.
export const MAX_FEED_SIZE = 40_000_000;
export const MAX_FEED_EVENTS = 50_000;

type ParsedFeed = { generatedAt: number | null; quakes: Quake[] };

type UncheckedCollection = {
  type?: unknown;
  metadata?: { generated?: unknown } | null;
  features?: unknown;
} | null;

export function parseFeed(text: string): FeedResult<ParsedFeed> {
  if (text.length > MAX_FEED_SIZE) return { ok: false, failure: { kind: 'too-large' } };

  let collection: UncheckedCollection;
  try {
    collection = JSON.parse(text);
  } catch {
    return { ok: false, failure: { kind: 'malformed' } };
  }
  if (collection?.type !== 'FeatureCollection' || !Array.isArray(collection.features)) {
    return { ok: false, failure: { kind: 'malformed' } };
  }
  if (collection.features.length > MAX_FEED_EVENTS) {
    return { ok: false, failure: { kind: 'too-large' } };
  }

  const parsedFeatures = collection.features.map(parseFeature);
  // Several features and no usable one mean an unknown format, which must not read as "no events".
  if (parsedFeatures.length > 1 && !parsedFeatures.some(Boolean)) {
    return { ok: false, failure: { kind: 'malformed' } };
  }
  const records = parsedFeatures.filter(
    (quake): quake is Quake => quake !== null && quake.status !== 'deleted',
  );
  const quakes = mergeDuplicates(records).sort(compareNewestFirst);
  const generated = collection.metadata?.generated;
  return { ok: true, value: { generatedAt: isTimestamp(generated) ? generated : null, quakes } };
}
