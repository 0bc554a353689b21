import { Mutex } from 'async-mutex';

import type { FeedRepository } from '@lib/feed/feedRepository';
import type { RecordStore } from '@lib/storage/recordStore';
import type { NoticeHistory } from '@lib/storage/schemas';
import type { Clock } from '@lib/time';

import { composeNotices, type Notice } from './composeNotices';
import {
  chooseCheckFeed,
  findUnreportedQuakes,
  recordReported,
  recordRevisions,
} from './noticeRules';
import type { NoticeService } from './noticeService';
import type { NoticeCriteria } from './noticeSettings';

export type CheckResult = { status: 'completed' | 'cancelled' | 'failed'; delivered: Notice[] };

type Dependencies = {
  /** Resolves with null when no check may run. Called again after each slow step. */
  loadCriteria(): Promise<NoticeCriteria | null>;
  feeds: FeedRepository;
  historyStore: RecordStore<NoticeHistory>;
  notices: Pick<NoticeService, 'notify'>;
  clock: Clock;
};

/** Returns a function that runs one check. Concurrent calls run one after the other. */
export function createNoticeChecker(dependencies: Dependencies): () => Promise<CheckResult> {
  const mutex = new Mutex();
  // The process can be suspended once the check resolves, so the cache write is awaited.
  return () =>
    mutex.runExclusive(() => runCheck(dependencies).finally(dependencies.feeds.flushWrites));
}

async function runCheck(dependencies: Dependencies): Promise<CheckResult> {
  const { loadCriteria, feeds, historyStore, clock } = dependencies;
  const initialCriteria = await loadCriteria();
  if (!initialCriteria) return { status: 'cancelled', delivered: [] };

  const filter = chooseCheckFeed(initialCriteria, await historyStore.loadValue(), clock.getTime());
  const refresh = await feeds.refreshFeed(filter);
  if (refresh.status === 'failed') return { status: 'failed', delivered: [] };
  const criteria = await loadCriteria();
  if (!criteria) return { status: 'cancelled', delivered: [] };

  const { quakes, fetchedAt } = refresh.snapshot;
  const history = recordRevisions(historyStore.getValue(), quakes);
  // Rejects when storage is not writable, in which case every check would repeat its notices.
  await historyStore.saveValue({ ...history, lastCheckedAt: clock.getTime() });

  const unreported = findUnreportedQuakes(quakes, criteria, history);
  const pending = composeNotices(unreported, criteria, fetchedAt, clock);
  const result = await deliverNotices(pending, dependencies);

  const isWideCheck = filter.timeframe !== 'hour' && quakes.length > 0;
  if (result.status === 'completed' && isWideCheck) {
    await historyStore.saveValue({
      ...historyStore.getValue(),
      lastWideCheckAt: fetchedAt,
      previousWideCheckAt: history.lastWideCheckAt,
      undeliveredSince: null,
    });
  }
  return result;
}

/** Records each notice after showing it, so that an interruption can never lose an event. */
async function deliverNotices(
  pending: Notice[],
  { loadCriteria, historyStore, notices }: Dependencies,
): Promise<CheckResult> {
  const delivered: Notice[] = [];
  for (const notice of pending) {
    if (!(await loadCriteria())) return { status: 'cancelled', delivered };
    const history = historyStore.getValue();
    try {
      await notices.notify(notice.title, notice.body, notice.payload);
    } catch {
      const undeliveredSince = notice.quakes.reduce(
        (oldestTime, quake) => Math.min(oldestTime, quake.time),
        history.undeliveredSince ?? Infinity,
      );
      await historyStore.saveValue({ ...history, undeliveredSince });
      return { status: 'failed', delivered };
    }
    delivered.push(notice);
    await historyStore.saveValueOptimistically(recordReported(history, notice.quakes));
  }
  return { status: 'completed', delivered };
}
