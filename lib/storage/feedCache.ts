import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import type { FeedKey } from '@lib/feed/filter';
import type { FeedSnapshot } from '@lib/feed/types';

import { STORAGE_KEYS } from './keys';
import { type KeyValueStorage, readJson } from './keyValueStorage';
import { decodeQuakes, encodeQuakes } from './quakeCodec';
import { timestampSchema } from './schemas';

export const CACHE_BUDGET_BYTES = 8_000_000;
// At most 1.2 MB in UTF-8. Android cannot read back a value over about 2 MB.
const CHUNK_LENGTH = 400_000;

const entrySchema = v.object({
  feedKey: v.string(),
  /** Increases with each write, so that a write never touches the chunks that it replaces. */
  generation: v.number(),
  fetchedAt: timestampSchema,
  generatedAt: timestampSchema,
  byteCount: v.number(),
  chunkLengths: v.array(v.number()),
});
type IndexEntry = v.InferOutput<typeof entrySchema>;

/** Most recently used first. */
const indexSchema = v.fallback(v.array(entrySchema), () => []);

export type FeedCache = {
  /** Resolves with null when the feed is absent, damaged or unreadable. */
  readFeed(feedKey: FeedKey): Promise<FeedSnapshot | null>;
  /** Writing the index is the commit point: an interruption leaves the old or the new feed. */
  writeFeed(snapshot: FeedSnapshot): Promise<void>;
  markUsed(feedKey: FeedKey): Promise<void>;
  /** Deletes the chunks that an interrupted write left behind. */
  removeOrphanChunks(): Promise<void>;
};

export function createFeedCache(storage: KeyValueStorage): FeedCache {
  const mutex = new Mutex();
  return {
    readFeed: (feedKey) => mutex.runExclusive(() => readFeed(storage, feedKey).catch(() => null)),
    writeFeed: (snapshot) => mutex.runExclusive(() => writeFeed(storage, snapshot)),
    markUsed: (feedKey) => mutex.runExclusive(() => markUsed(storage, feedKey)),
    removeOrphanChunks: () => mutex.runExclusive(() => removeOrphanChunks(storage)),
  };
}

async function readFeed(storage: KeyValueStorage, feedKey: FeedKey): Promise<FeedSnapshot | null> {
  const entry = (await readIndex(storage)).find((candidate) => candidate.feedKey === feedKey);
  if (!entry) return null;
  const chunks = await Promise.all(getChunkKeys(entry).map((key) => storage.getItem(key)));
  if (chunks.some((chunk, index) => chunk?.length !== entry.chunkLengths[index])) return null;
  const { fetchedAt, generatedAt } = entry;
  return { feedKey, fetchedAt, generatedAt, quakes: decodeQuakes(chunks.join('')) };
}

async function writeFeed(storage: KeyValueStorage, snapshot: FeedSnapshot) {
  const { feedKey, fetchedAt, generatedAt, quakes } = snapshot;
  const entries = await readIndex(storage);
  const text = encodeQuakes(quakes);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > CACHE_BUDGET_BYTES) {
    throw new RangeError(
      `${feedKey} needs ${byteCount} bytes; the budget is ${CACHE_BUDGET_BYTES}`,
    );
  }

  const chunks = splitIntoChunks(text);
  const chunkLengths = chunks.map((chunk) => chunk.length);
  const generation = (entries.find((other) => other.feedKey === feedKey)?.generation ?? 0) + 1;
  const entry = { feedKey, generation, fetchedAt, generatedAt, byteCount, chunkLengths };
  try {
    for (const [index, key] of getChunkKeys(entry).entries()) {
      await storage.setItem(key, chunks[index]);
    }
    await writeIndex(storage, trimToBudget(moveToFront(entries, entry)));
  } finally {
    await removeOrphanChunks(storage);
  }
}

async function markUsed(storage: KeyValueStorage, feedKey: FeedKey) {
  const entries = await readIndex(storage);
  const entryIndex = entries.findIndex((entry) => entry.feedKey === feedKey);
  if (entryIndex > 0) await writeIndex(storage, moveToFront(entries, entries[entryIndex]));
}

async function removeOrphanChunks(storage: KeyValueStorage) {
  const referencedKeys = new Set((await readIndex(storage)).flatMap(getChunkKeys));
  for (const key of await storage.getAllKeys()) {
    const isOrphan = key.startsWith(STORAGE_KEYS.feedChunkPrefix) && !referencedKeys.has(key);
    if (isOrphan) await storage.removeItem(key);
  }
}

async function readIndex(storage: KeyValueStorage): Promise<IndexEntry[]> {
  return v.parse(indexSchema, await readJson(storage, STORAGE_KEYS.feedIndex));
}

function writeIndex(storage: KeyValueStorage, entries: IndexEntry[]) {
  return storage.setItem(STORAGE_KEYS.feedIndex, JSON.stringify(entries));
}

function getChunkKeys({ feedKey, generation, chunkLengths }: IndexEntry): string[] {
  const prefix = `${STORAGE_KEYS.feedChunkPrefix}${feedKey}/${generation}/`;
  return chunkLengths.map((_, index) => `${prefix}${index}`);
}

function moveToFront(entries: IndexEntry[], entry: IndexEntry): IndexEntry[] {
  return [entry, ...entries.filter((other) => other.feedKey !== entry.feedKey)];
}

function trimToBudget(entries: IndexEntry[]): IndexEntry[] {
  let totalBytes = 0;
  return entries.filter((entry) => {
    totalBytes += entry.byteCount;
    return totalBytes <= CACHE_BUDGET_BYTES;
  });
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Native storage converts to UTF-8, which would corrupt half of a surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
