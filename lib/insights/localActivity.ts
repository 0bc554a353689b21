import { compareNewestFirst } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';
import type { ListedQuake } from '@lib/scope/scopeQuakes';
import { HOUR_MS } from '@lib/time';

export const LOCAL_RADIUS_KM = 300;
const SPARSE_EVENT_COUNT = 5;
const COVERAGE_CAVEAT = 'Outside the US, USGS lists little under about M4';

/** Counts the events of the past hour. `quakes` is sorted newest first, so they are its prefix. */
export function countRecent(quakes: readonly Quake[], now: number): number {
  const firstOlderIndex = quakes.findIndex((quake) => now - quake.time > HOUR_MS);
  return firstOlderIndex < 0 ? quakes.length : firstOlderIndex;
}

/** Returns the events within `LOCAL_RADIUS_KM` of the list's origin, newest first. */
export function getLocalQuakes(items: readonly ListedQuake[]): Quake[] {
  return items
    .filter(({ distanceKm }) => distanceKm !== null && distanceKm <= LOCAL_RADIUS_KM)
    .map(({ quake }) => quake)
    .sort(compareNewestFirst);
}

/** Returns null when `eventCount` is large enough to need no explanation. */
export function explainCoverage(eventCount: number): string | null {
  if (eventCount >= SPARSE_EVENT_COUNT) return null;
  return `${COVERAGE_CAVEAT}, so few events need not mean calm.`;
}

/** Includes the coverage caveat, because only one explanation is displayed at a time. */
export function explainNoRecentEvent(updatedTime: string, localEventCount: number): string {
  const caveat = localEventCount < SPARSE_EVENT_COUNT ? `. ${COVERAGE_CAVEAT}` : '';
  return (
    `None matching the filter had been published as of ${updatedTime}. ` +
    `Publishing takes minutes in the US, often 20 or more elsewhere${caveat}.`
  );
}
