import * as v from 'valibot';

import { MAG_FILTERS, TIMEFRAMES } from '@lib/feed/filter';
import { isTimestamp } from '@lib/feed/parseFeature';
import { RADIUS_KM } from '@lib/watch/radius';

// Each field has its own fallback, so that one damaged field does not reset the others.

export const SCOPES = ['world', 'near', 'watch'] as const;
export const UNITS = ['km', 'mi'] as const;

export const timestampSchema = v.custom<number>(isTimestamp);

function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const settingsFields = v.object({
  disclaimerAccepted: v.fallback(v.boolean(), false),
  magFilter: v.fallback(v.picklist(MAG_FILTERS), '2.5'),
  timeframe: v.fallback(v.picklist(TIMEFRAMES), 'day'),
  scope: v.fallback(v.picklist(SCOPES), 'world'),
  units: v.fallback(v.picklist(UNITS), 'km'),
  notificationsOn: v.fallback(v.boolean(), false),
  /** True when notices are off because the system permission was refused or withdrawn. */
  notificationsDenied: v.fallback(v.boolean(), false),
  /** Null until it is chosen, or copied from `magFilter` when notices are first turned on. */
  notifyMinMag: v.fallback(v.nullable(v.union([v.literal('any'), createRangeSchema(0, 10)])), null),
  /** When notices were last turned on or `notifyMinMag` was last lowered. */
  notifySince: v.fallback(v.nullable(timestampSchema), null),
});

export const settingsSchema = v.fallback(settingsFields, v.getFallbacks(settingsFields));
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Scope = Settings['scope'];
export type Units = Settings['units'];

const watchAreaFields = v.object({
  id: v.fallback(v.string(), 'watch-area'),
  name: v.fallback(v.pipe(v.string(), v.nonEmpty()), 'Watch area'),
  centerLat: createRangeSchema(-90, 90),
  centerLon: createRangeSchema(-180, 180),
  radiusKm: v.fallback(createRangeSchema(RADIUS_KM.min, RADIUS_KM.max), RADIUS_KM.default),
  createdAt: v.fallback(timestampSchema, 0),
  /** When the area was created, or last moved or widened. */
  expandedAt: v.fallback(timestampSchema, 0),
});

export const watchAreaSchema = v.fallback(v.nullable(watchAreaFields), null);
export type WatchArea = v.InferOutput<typeof watchAreaFields>;

const noticeHistoryFields = v.object({
  lastCheckedAt: v.fallback(v.nullable(timestampSchema), null),
  /** When a check last received a non-empty day or week feed. */
  lastWideCheckAt: v.fallback(v.nullable(timestampSchema), null),
  /** The value that `lastWideCheckAt` replaced. */
  previousWideCheckAt: v.fallback(v.nullable(timestampSchema), null),
  /** The ids already reported, each with its event's time, newest first. */
  notifiedIds: v.fallback(v.array(v.object({ id: v.string(), time: timestampSchema })), () => []),
  /** Events up to this time were evicted from `notifiedIds` and are no longer eligible. */
  evictedUntil: v.fallback(v.nullable(timestampSchema), null),
  /** The time of the oldest event whose notice could not be shown. */
  undeliveredSince: v.fallback(v.nullable(timestampSchema), null),
});

export const noticeHistorySchema = v.fallback(
  noticeHistoryFields,
  v.getFallbacks(noticeHistoryFields),
);
export type NoticeHistory = v.InferOutput<typeof noticeHistorySchema>;
