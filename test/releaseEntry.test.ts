import AsyncStorage from '@react-native-async-storage/async-storage';

import { MINUTE_MS } from '@lib/time';

import { createFeedText } from './fakes/features';
import { mockSystem } from './support/expoNoticeMocks';
import { createStoredItems, NOTICES_ON, WATCH_AREA } from './support/noticeFixture';
import { createFeatures, NOW } from './support/quakes';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the registered task gives exactly one notice, with no screen mounted', async () => {
  jest.useFakeTimers({ now: NOW });
  globalThis.fetch = jest.fn(async () => new Response(createFeedText(createFeatures(1), NOW)));
  await AsyncStorage.multiSet(createStoredItems(NOTICES_ON, WATCH_AREA));
  require('../index');

  await mockSystem.runTask();
  jest.setSystemTime(NOW + 15 * MINUTE_MS);
  await mockSystem.runTask();

  expect(mockSystem.requests).toMatchObject([{ content: { title: 'M4.6 earthquake · Santiago' } }]);
  expect(fetch).toHaveBeenNthCalledWith(
    2,
    'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/4.5_hour.geojson',
    expect.objectContaining({ credentials: 'omit' }),
  );
});
