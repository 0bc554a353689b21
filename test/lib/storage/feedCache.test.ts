import { MAG_FILTERS, TIMEFRAMES } from '@lib/feed/filter';
import { CACHE_BUDGET_BYTES, createFeedCache } from '@lib/storage/feedCache';
import { STORAGE_KEYS } from '@lib/storage/keys';

import { createFakeStorage } from '../../fakes/fakeStorage';
import { createQuakes, NOW } from '../../support/quakes';

const MONTH_QUAKES = createQuakes(30_000, (index) => ({
  id: `us${70_000_000 + index}`,
  lat: 38.8231659,
  lon: -122.7968369,
}));

const createSnapshot = (feedKey, quakes) => ({
  feedKey,
  fetchedAt: NOW,
  generatedAt: NOW - 1,
  quakes,
});
const getChunkKeys = (storage) =>
  [...storage.items.keys()].filter((key) => key.startsWith(STORAGE_KEYS.feedChunkPrefix));

let storage, cache;

beforeEach(() => {
  storage = createFakeStorage();
  cache = createFeedCache(storage);
});

test('restores a month of 30,000 events within the limits of Android', async () => {
  const snapshot = createSnapshot('all_month', MONTH_QUAKES);
  await cache.writeFeed(snapshot);
  expect(await createFeedCache(storage).readFeed('all_month')).toEqual(snapshot);
});

test('holds all 20 feeds of a 12,000-event month', async () => {
  const monthCounts = { all: 12_000, '1.0': 8000, '2.5': 2200, '4.5': 600, significant: 20 };
  const fractions = { hour: 1 / 720, day: 1 / 30, week: 7 / 30, month: 1 };
  const snapshots = MAG_FILTERS.flatMap((magFilter) =>
    TIMEFRAMES.map((timeframe) =>
      createSnapshot(
        `${magFilter}_${timeframe}`,
        MONTH_QUAKES.slice(0, monthCounts[magFilter] * fractions[timeframe]),
      ),
    ),
  );
  await Promise.all(snapshots.map(cache.writeFeed));
  expect(await Promise.all(snapshots.map(({ feedKey }) => cache.readFeed(feedKey)))).not.toContain(
    null,
  );
});

test('evicts the least recently used feed past the budget', async () => {
  await cache.writeFeed(createSnapshot('all_month', MONTH_QUAKES));
  await cache.writeFeed(createSnapshot('1.0_month', MONTH_QUAKES));
  await cache.markUsed('all_month');
  await cache.writeFeed(createSnapshot('2.5_month', MONTH_QUAKES));

  const snapshots = await Promise.all(['all_month', '1.0_month', '2.5_month'].map(cache.readFeed));
  expect(snapshots.map(Boolean)).toEqual([true, false, true]);
  expect(storage.getTotalBytes()).toBeLessThan(CACHE_BUDGET_BYTES);
});

test('refuses a feed larger than the budget without evicting others', async () => {
  await cache.writeFeed(createSnapshot('all_day', []));
  const quakes = createQuakes(1, () => ({ place: 'x'.repeat(CACHE_BUDGET_BYTES) }));
  await expect(cache.writeFeed(createSnapshot('all_month', quakes))).rejects.toThrow('budget');
  expect(await cache.readFeed('all_day')).not.toBeNull();
});

test.each(['', 'x'])(
  'keeps surrogate pairs whole at a chunk boundary, with prefix %p',
  async (prefix) => {
    const quakes = createQuakes(1, () => ({ place: prefix + '𠮷'.repeat(250_000) }));
    await cache.writeFeed(createSnapshot('all_day', quakes));
    expect((await cache.readFeed('all_day')).quakes).toEqual(quakes);
  },
);

test.each([
  ['missing', () => undefined],
  ['truncated', (text) => text.slice(0, -1)],
  ['overwritten', (text) => 'x'.repeat(text.length)],
  ['mistyped', (text) => text.replace('38.8231659', '"8.823165"')],
])('a %s chunk means no cache', async (_, damageText) => {
  await cache.writeFeed(createSnapshot('all_day', MONTH_QUAKES.slice(0, 5)));
  const [chunkKey] = getChunkKeys(storage);
  storage.items.set(chunkKey, damageText(storage.items.get(chunkKey)));
  expect(await cache.readFeed('all_day')).toBeNull();
});

describe('after a power loss during a write', () => {
  // Replacing two chunks by three takes three chunk writes, one index write and two deletions.
  const oldSnapshot = createSnapshot('all_month', MONTH_QUAKES.slice(0, 5000));
  const newSnapshot = createSnapshot('all_month', MONTH_QUAKES.slice(0, 9000));

  test.each([
    [0, 'old'],
    [1, 'old'],
    [2, 'old'],
    [3, 'old'],
    [4, 'new'],
    [5, 'new'],
    [6, 'new'],
  ])(
    '%d completed operations leave only the %s feed and the user data',
    async (writeCount, expected) => {
      await storage.setItem(STORAGE_KEYS.settings, 'settings');
      await storage.setItem(STORAGE_KEYS.watchArea, 'area');
      await cache.writeFeed(oldSnapshot);
      storage.remainingWrites = writeCount;
      const [outcome] = await Promise.allSettled([cache.writeFeed(newSnapshot)]);
      expect(outcome.status).toBe(writeCount === 6 ? 'fulfilled' : 'rejected');

      storage.remainingWrites = Infinity;
      const restartedCache = createFeedCache(storage);
      await restartedCache.removeOrphanChunks();

      expect(await restartedCache.readFeed('all_month')).toEqual(
        expected === 'old' ? oldSnapshot : newSnapshot,
      );
      expect(getChunkKeys(storage)).toHaveLength(expected === 'old' ? 2 : 3);
      expect(await storage.getItem(STORAGE_KEYS.settings)).toBe('settings');
      expect(await storage.getItem(STORAGE_KEYS.watchArea)).toBe('area');
    },
  );
});
