import type { FeedFilter, MagFilter, Timeframe } from '@lib/feed/filter';
import { isInCircle } from '@lib/geo/sphere';
import { meetsMinimum, type MinimumMagnitude } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';
import type { NoticeHistory } from '@lib/storage/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lib/time';

import type { NoticeCriteria } from './noticeSettings';

const MAX_NOTIFIED_IDS = 500;
const LOOKBACK_MS = 10 * MINUTE_MS;
const WEEK_FEED_THRESHOLD_MS = 12 * HOUR_MS;
// A review moves an origin time by seconds, which must not make an evicted event eligible again.
const TIME_REVISION_MARGIN_MS = MINUTE_MS;

/** Returns the smallest feed that can contain every unreported event. */
export function chooseCheckFeed(
  criteria: NoticeCriteria,
  history: NoticeHistory,
  now: number,
): FeedFilter {
  const lastWideCheckAt = Math.max(history.lastWideCheckAt ?? 0, criteria.watchingSince);
  const coveredUntil = Math.min(lastWideCheckAt, history.undeliveredSince ?? Infinity);
  const timeframe = chooseTimeframe(now - coveredUntil);

  // A partial feed cannot be detected, so each period must be read by two wide checks.
  const previousWideCheckAt = Math.max(history.previousWideCheckAt ?? 0, criteria.watchingSince);
  const isDayTooShort = timeframe === 'day' && now - previousWideCheckAt > DAY_MS;
  return {
    magFilter: chooseMagFilter(criteria.minMag),
    timeframe: isDayTooShort ? 'week' : timeframe,
  };
}

function chooseMagFilter(minMag: MinimumMagnitude): MagFilter {
  if (minMag === 'any' || minMag < 1) return 'all';
  if (minMag < 2.5) return '1.0';
  return minMag < 4.5 ? '2.5' : '4.5';
}

/** An event published more than an hour late never appears in the hour feed. */
function chooseTimeframe(uncoveredMs: number): Timeframe {
  if (uncoveredMs > WEEK_FEED_THRESHOLD_MS) return 'week';
  return uncoveredMs > HOUR_MS ? 'day' : 'hour';
}

export function findUnreportedQuakes(
  quakes: readonly Quake[],
  criteria: NoticeCriteria,
  history: NoticeHistory,
): Quake[] {
  const minTime = Math.max(criteria.watchingSince - LOOKBACK_MS, history.evictedUntil ?? 0);
  const isReported = createReportedPredicate(history);
  return quakes.filter(
    (quake) =>
      quake.time > minTime &&
      meetsMinimum(quake.mag, criteria.minMag) &&
      isInCircle(criteria.circle, quake) &&
      !isReported(quake),
  );
}

/** Records the new ids and times of reported events, which can later lose their original id. */
export function recordRevisions(history: NoticeHistory, quakes: readonly Quake[]): NoticeHistory {
  return recordReported(history, quakes.filter(createReportedPredicate(history)));
}

/** Evicts the oldest events beyond `MAX_NOTIFIED_IDS`, and makes them ineligible by time instead. */
export function recordReported(history: NoticeHistory, quakes: readonly Quake[]): NoticeHistory {
  const timeById = new Map(history.notifiedIds.map(({ id, time }) => [id, time]));
  for (const { ids, time } of quakes) ids.forEach((id) => timeById.set(id, time));
  const entries = [...timeById]
    .map(([id, time]) => ({ id, time }))
    .sort((first, second) => second.time - first.time);

  const newestEvicted = entries.at(MAX_NOTIFIED_IDS);
  const evictedUntil = newestEvicted
    ? Math.max(newestEvicted.time + TIME_REVISION_MARGIN_MS, history.evictedUntil ?? 0)
    : history.evictedUntil;
  return { ...history, notifiedIds: entries.slice(0, MAX_NOTIFIED_IDS), evictedUntil };
}

function createReportedPredicate(history: NoticeHistory) {
  const notifiedIds = new Set(history.notifiedIds.map(({ id }) => id));
  return (quake: Quake) => quake.ids.some((id) => notifiedIds.has(id));
}
