import { decodePayload } from '@lib/notices/noticePayload';
import { getRuntime } from '@lib/runtime';

import { createFakeStorage } from '../../fakes/fakeStorage';
import { createQuake } from '../../support/quakes';

// These literals are data that version 1 wrote. Every later release must read them unchanged.

const TIME = 1781524800000;
const SETTINGS = {
  disclaimerAccepted: true,
  magFilter: '4.5',
  timeframe: 'week',
  scope: 'watch',
  units: 'mi',
  notificationsOn: true,
  notificationsDenied: false,
  notifyMinMag: 3.5,
  notifySince: TIME,
};
const WATCH_AREA = {
  id: 'area-1',
  name: '東京',
  centerLat: 35.68,
  centerLon: 139.69,
  radiusKm: 170,
  createdAt: TIME,
  expandedAt: TIME,
};
const NOTICE_HISTORY = {
  lastCheckedAt: TIME,
  lastWideCheckAt: TIME,
  previousWideCheckAt: TIME,
  notifiedIds: [{ id: 'us1', time: TIME }],
  evictedUntil: TIME,
  undeliveredSince: TIME,
};
const QUAKES_TEXT =
  '{"templates":[{"magType":"mb","status":"reviewed","type":"earthquake","tsunami":0,"alert":"green"}],' +
  '"prefixes":["M 4.6 - ","https://earthquake.usgs.gov/earthquakes/eventpage/"],' +
  '"rows":[["us1",0,4.6,"Chile",1781524800000,1781524800001,-70.1,-33.2,35,326,0,1,7,3.1,["us1","at2"]]]}';
const FEED_INDEX = [
  {
    feedKey: '4.5_week',
    generation: 1,
    fetchedAt: TIME,
    generatedAt: TIME,
    byteCount: QUAKES_TEXT.length,
    chunkLengths: [QUAKES_TEXT.length],
  },
];

const EXPECTED_QUAKE = createQuake({
  place: 'Chile',
  time: TIME,
  updated: TIME + 1,
  felt: 7,
  mmi: 3.1,
  alert: 'green',
  ids: ',us1,at2,',
});

const runtime = getRuntime({
  storage: createFakeStorage([
    ['faultlight/v1/settings', JSON.stringify(SETTINGS)],
    ['faultlight/v1/watch-area', JSON.stringify(WATCH_AREA)],
    ['faultlight/v1/notice-history', JSON.stringify(NOTICE_HISTORY)],
    ['faultlight/v1/feed-index', JSON.stringify(FEED_INDEX)],
    ['faultlight/v1/feed-chunk/4.5_week/1/0', QUAKES_TEXT],
  ]),
});

test.each([
  ['settingsStore', SETTINGS],
  ['watchAreaStore', WATCH_AREA],
  ['historyStore', NOTICE_HISTORY],
])('%s reads its record', async (storeName, expected) => {
  expect(await runtime[storeName].loadValue()).toMatchObject(expected);
});

test('the cache reads its feed', async () => {
  const snapshot = await runtime.feeds.readSnapshot({ magFilter: '4.5', timeframe: 'week' });
  expect(snapshot.quakes).toEqual([EXPECTED_QUAKE]);
});

test('a delivered notice yields its event', () => {
  expect(decodePayload({ version: 1, quakes: QUAKES_TEXT, fetchedAt: TIME }).quake).toEqual(
    EXPECTED_QUAKE,
  );
});
