import type { LatLon } from '@lib/geo/coordinates';
import type { Circle } from '@lib/geo/sphere';
import type { WatchArea } from '@lib/storage/schemas';

export type WatchAreaDraft = { name: string; center: LatLon; radiusKm: number };

export function getAreaCircle({ centerLat, centerLon, radiusKm }: WatchArea): Circle {
  return { center: { lat: centerLat, lon: centerLon }, radiusKm };
}

export function applyDraft(
  previous: WatchArea | null,
  { name, center, radiusKm }: WatchAreaDraft,
  now: number,
): WatchArea {
  const isWithinPrevious =
    previous?.centerLat === center.lat &&
    previous.centerLon === center.lon &&
    previous.radiusKm >= radiusKm;
  return {
    id: previous?.id ?? `area-${now}`,
    name,
    centerLat: center.lat,
    centerLon: center.lon,
    radiusKm,
    createdAt: previous?.createdAt ?? now,
    expandedAt: isWithinPrevious ? previous.expandedAt : now,
  };
}
