import { createFeedRepository } from '@lib/feed/feedRepository';
import type { Circle } from '@lib/geo/sphere';
import { createNoticeChecker } from '@lib/notices/noticeChecker';
import type { NoticeCriteria } from '@lib/notices/noticeSettings';
import type { MinimumMagnitude } from '@lib/quake/magnitude';
import { createFeedCache } from '@lib/storage/feedCache';
import { STORAGE_KEYS } from '@lib/storage/keys';
import { createRecordStore } from '@lib/storage/recordStore';
import { noticeHistorySchema } from '@lib/storage/schemas';

import { createFakeClock } from '../../test/fakes/fakeClock';
import { createFakeFeed } from '../../test/fakes/fakeFeed';
import { createFakeNotices } from '../../test/fakes/fakeNotices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import type { Capture } from '../../test/fakes/features';

type ReplayedNotice = { at: number; title: string; body: string; ids: string[] };

/** Turns notices on at the earliest snapshot's time, then runs one check for each later snapshot. */
export async function replaySnapshots(
  snapshots: Capture[],
  circle: Circle,
  minMag: MinimumMagnitude,
): Promise<ReplayedNotice[]> {
  const [earliest, ...later] = [...snapshots].sort(
    (first, second) => first.metadata.generated - second.metadata.generated,
  );
  const watchingSince = earliest.metadata.generated;
  const criteria: NoticeCriteria = {
    areaName: 'Watch area',
    circle,
    minMag,
    watchingSince,
    units: 'km',
  };
  const clock = createFakeClock(watchingSince);
  const source = createFakeFeed(clock);
  const storage = createFakeStorage();
  const runCheck = createNoticeChecker({
    loadCriteria: async () => criteria,
    feeds: createFeedRepository({ source, cache: createFeedCache(storage), clock }),
    historyStore: createRecordStore(storage, STORAGE_KEYS.noticeHistory, noticeHistorySchema),
    notices: createFakeNotices(),
    clock,
  });

  const replayed: ReplayedNotice[] = [];
  for (const snapshot of later) {
    clock.now = snapshot.metadata.generated;
    source.features = snapshot.features;
    for (const { title, body, quakes } of (await runCheck()).delivered) {
      replayed.push({ at: clock.now, title, body, ids: quakes.map((quake) => quake.id) });
    }
  }
  return replayed;
}
