import type { LatLon } from '@lib/geo/coordinates';
import { type Circle, getDistanceInCircle, getDistanceKm } from '@lib/geo/sphere';
import { compareStrongestFirst } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';

/** A list item. `distanceKm` is measured from the scope's origin, and is null in the World scope. */
export type ListedQuake = { quake: Quake; distanceKm: number | null };
export type QuakeAtDistance = { quake: Quake; distanceKm: number };

export function listWithoutDistance(quakes: readonly Quake[]): ListedQuake[] {
  return quakes.map((quake) => ({ quake, distanceKm: null }));
}

export function rankByDistance(quakes: readonly Quake[], origin: LatLon): QuakeAtDistance[] {
  return quakes
    .map((quake) => ({ quake, distanceKm: getDistanceKm(origin, quake) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Keeps the order of `quakes`. */
export function filterByCircle(quakes: readonly Quake[], circle: Circle): QuakeAtDistance[] {
  const items: QuakeAtDistance[] = [];
  for (const quake of quakes) {
    const distanceKm = getDistanceInCircle(circle, quake);
    if (distanceKm !== null) items.push({ quake, distanceKm });
  }
  return items;
}

export function sortStrongestFirst(items: readonly ListedQuake[]): ListedQuake[] {
  return [...items].sort((first, second) => compareStrongestFirst(first.quake, second.quake));
}
