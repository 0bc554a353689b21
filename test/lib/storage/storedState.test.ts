import * as fc from 'fast-check';

import { getRuntime } from '@lib/runtime';
import { STORAGE_KEYS } from '@lib/storage/keys';

import { createFakeStorage } from '../../fakes/fakeStorage';

function createRuntime(items) {
  const storage = createFakeStorage(Object.entries(items));
  return { storage, ...getRuntime({ storage }) };
}

test('damaged settings fall back field by field', async () => {
  const text = '{"disclaimerAccepted":true,"magFilter":7,"timeframe":"week","units":null}';
  const { settingsStore } = createRuntime({ [STORAGE_KEYS.settings]: text });
  expect(await settingsStore.loadValue()).toMatchObject({
    disclaimerAccepted: true,
    magFilter: '2.5',
    timeframe: 'week',
    units: 'km',
  });
});

test('any stored text yields usable settings', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      const { settingsStore } = createRuntime({ [STORAGE_KEYS.settings]: text });
      expect(await settingsStore.loadValue()).toMatchObject({ magFilter: '2.5', scope: 'world' });
    }),
  );
});

test('a watch area with a damaged name keeps its centre and radius', async () => {
  const text = '{"name":5,"centerLat":10,"centerLon":20,"radiusKm":50}';
  const { watchAreaStore } = createRuntime({ [STORAGE_KEYS.watchArea]: text });
  expect(await watchAreaStore.loadValue()).toMatchObject({
    name: 'Watch area',
    centerLat: 10,
    radiusKm: 50,
  });
});

test('start-up removes orphan chunks', async () => {
  const { storage, loadStoredState } = createRuntime({
    [`${STORAGE_KEYS.feedChunkPrefix}all_day/1/0`]: '[',
  });
  await loadStoredState();
  await new Promise(setImmediate);
  expect(storage.items.size).toBe(0);
});
