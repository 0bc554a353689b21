import { getRuntime } from '@lib/runtime';
import { STORAGE_KEYS } from '@lib/storage/keys';
import { MINUTE_MS } from '@lib/time';
import { applyDraft } from '@lib/watch/watchArea';

import { NOW } from './quakes';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeFeed } from '../fakes/fakeFeed';
import { createFakeNotices } from '../fakes/fakeNotices';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createFeature } from '../fakes/features';

/** Contains the default position of `createFeature`. */
export const AREA_DRAFT = { name: 'Santiago', center: { lat: -33.45, lon: -70.67 }, radiusKm: 300 };
export const WATCH_AREA = applyDraft(null, AREA_DRAFT, NOW);
export const NOTICES_ON = { notificationsOn: true, notifyMinMag: 4.5, notifySince: NOW };

export function createStoredItems(settings, area) {
  return [
    [STORAGE_KEYS.settings, JSON.stringify(settings)],
    [STORAGE_KEYS.watchArea, JSON.stringify(area)],
  ];
}

/** Notices for M4.5+ in `WATCH_AREA` were turned on at `NOW`. */
export function createNoticeFixture(settings = {}) {
  const clock = createFakeClock(NOW);
  const services = {
    clock,
    feed: createFakeFeed(clock),
    notices: createFakeNotices(),
    storage: createFakeStorage(createStoredItems({ ...NOTICES_ON, ...settings }, WATCH_AREA)),
  };
  return {
    ...services,
    runtime: getRuntime(services),

    publishEvents(...optionsList) {
      services.feed.features = optionsList.map((options) =>
        createFeature({ time: NOW, ...options }),
      );
    },

    /** Runs a check in a new runtime, as a background launch does, and returns the reported ids. */
    async checkAfter(elapsedMs = 15 * MINUTE_MS) {
      clock.now += elapsedMs;
      const { delivered } = await getRuntime({ ...services }).runNoticeCheck();
      return delivered.flatMap((notice) => notice.quakes.map((quake) => quake.id));
    },
  };
}
