import type { MagFilter } from '@lib/feed/filter';
import type { Circle } from '@lib/geo/sphere';
import type { MinimumMagnitude } from '@lib/quake/magnitude';
import type { Settings, Units, WatchArea } from '@lib/storage/schemas';
import { getAreaCircle } from '@lib/watch/watchArea';

const MINIMUM_BY_FILTER: Record<MagFilter, MinimumMagnitude> = {
  all: 'any',
  '1.0': 1,
  '2.5': 2.5,
  '4.5': 4.5,
  significant: 4.5,
};

export const PERMISSION_DENIED_PATCH = { notificationsOn: false, notificationsDenied: true };

export type NoticeCriteria = {
  areaName: string;
  circle: Circle;
  minMag: MinimumMagnitude;
  /** When the criteria last became wider. Earlier events are not reported. */
  watchingSince: number;
  units: Units;
};

export function getNotifyMinMag(settings: Settings): MinimumMagnitude {
  return settings.notifyMinMag ?? MINIMUM_BY_FILTER[settings.magFilter];
}

/** Returns null when no check may run. */
export function getNoticeCriteria(
  settings: Settings,
  area: WatchArea | null,
): NoticeCriteria | null {
  if (!settings.notificationsOn || !area) return null;
  return {
    areaName: area.name,
    circle: getAreaCircle(area),
    minMag: getNotifyMinMag(settings),
    // Each timestamp is stored with the value that it dates, so one write updates both.
    watchingSince: Math.max(settings.notifySince ?? 0, area.expandedAt),
    units: settings.units,
  };
}

export function createEnablePatch(settings: Settings, now: number): Partial<Settings> {
  return {
    notificationsOn: true,
    notificationsDenied: false,
    notifyMinMag: getNotifyMinMag(settings),
    notifySince: now,
  };
}

export function createMinMagPatch(
  settings: Settings,
  minMag: MinimumMagnitude,
  now: number,
): Partial<Settings> {
  const previous = getNotifyMinMag(settings);
  const isLowered = previous !== 'any' && (minMag === 'any' || minMag < previous);
  return { notifyMinMag: minMag, notifySince: isLowered ? now : settings.notifySince };
}
