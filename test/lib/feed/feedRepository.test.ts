import { createFeedRepository } from '@lib/feed/feedRepository';
import { MAG_FILTERS } from '@lib/feed/filter';
import { createFeedCache } from '@lib/storage/feedCache';
import { DAY_MS, MINUTE_MS } from '@lib/time';

import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeFeed } from '../../fakes/fakeFeed';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { createFeatures, NOW } from '../../support/quakes';

const FILTER = { magFilter: '2.5', timeframe: 'day' };

let clock, source, storage, repository;

const createRepository = () =>
  createFeedRepository({ source, cache: createFeedCache(storage), clock });

async function refreshAfter(elapsedMs) {
  clock.now += elapsedMs;
  const { status, snapshot } = await repository.refreshFeed(FILTER);
  await repository.flushWrites();
  return { status, eventCount: snapshot?.quakes.length };
}

beforeEach(async () => {
  clock = createFakeClock(NOW);
  source = createFakeFeed(clock, createFeatures(10));
  storage = createFakeStorage();
  repository = createRepository();
  await refreshAfter(0);
});

test.each([
  [MINUTE_MS - 1, 1],
  [MINUTE_MS, 2],
  [-DAY_MS, 2],
])('a refresh %d ms after a fetch makes %d requests in total', async (elapsedMs, expectedCount) => {
  await refreshAfter(elapsedMs);
  expect(source.requestedKeys).toHaveLength(expectedCount);
});

test('the fetch interval survives a restart', async () => {
  repository = createRepository();
  expect(await refreshAfter(1000)).toEqual({ status: 'throttled', eventCount: 10 });
});

test('the fetch interval is per feed', async () => {
  await repository.refreshFeed({ ...FILTER, timeframe: 'week' });
  expect(source.requestedKeys).toEqual(['2.5_day', '2.5_week']);
});

test('concurrent refreshes share one request', async () => {
  await Promise.all([refreshAfter(MINUTE_MS), refreshAfter(0)]);
  expect(source.requestedKeys).toHaveLength(2);
});

test('a failed fetch can be retried immediately', async () => {
  source.isFailing = true;
  await refreshAfter(MINUTE_MS);
  source.isFailing = false;
  expect((await refreshAfter(0)).status).toBe('fetched');
});

test.each([
  ['a network error', { isFailing: true }],
  ['an HTML response', { responseText: '<html>' }],
  ['a false empty feed', { features: [] }],
])('%s leaves the stored feed intact', async (_, sourcePatch) => {
  Object.assign(source, sourcePatch);
  expect(await refreshAfter(MINUTE_MS)).toEqual({ status: 'failed', eventCount: 10 });
  expect((await createRepository().readSnapshot(FILTER)).fetchedAt).toBe(NOW);
});

test('an empty feed is accepted once fewer than ten cached events are in the timeframe', async () => {
  source.features = [];
  expect(await refreshAfter(DAY_MS - 8500)).toEqual({ status: 'fetched', eventCount: 0 });
});

test('a short feed is accepted', async () => {
  source.features = createFeatures(1);
  expect(await refreshAfter(MINUTE_MS)).toEqual({ status: 'fetched', eventCount: 1 });
});

test('a failed cache write does not hide fresh data', async () => {
  storage.remainingWrites = 0;
  source.features = createFeatures(12);
  await refreshAfter(MINUTE_MS);
  expect(await refreshAfter(0)).toEqual({ status: 'throttled', eventCount: 12 });
});

test('only the three most recent feeds stay in memory', async () => {
  const filters = MAG_FILTERS.map((magFilter) => ({ magFilter, timeframe: 'month' }));
  storage.remainingWrites = 0;
  for (const filter of filters) await repository.refreshFeed(filter);
  const snapshots = await Promise.all(filters.map(repository.readSnapshot));
  expect(snapshots.map(Boolean)).toEqual([false, false, true, true, true]);
});
