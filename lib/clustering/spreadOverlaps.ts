import type { LatLon } from '@lib/geo/coordinates';
import {
  getWorldSize,
  projectLatitude,
  projectLongitude,
  unprojectX,
  unprojectY,
} from '@lib/geo/mercator';
import { MAX_ZOOM } from '@lib/map/camera';
import type { Quake } from '@lib/quake/quake';

import { clusterQuakes } from './clusterQuakes';
import { projectQuakes } from './projectQuakes';

/** From this level on, every overlap is spread. A tap on a group zooms no further. */
export const FULL_SPREAD_LEVEL = 15;
const OVERLAP_RADIUS_PX = 32;
const RING_SPACING_PX = 52;
const SLOTS_IN_FIRST_RING = 6;

/**
 * Returns a display position for each event. Events that zooming cannot separate are placed on
 * rings around the strongest of them, so that each can be tapped.
 * `quakes` is sorted strongest first.
 */
export function spreadOverlaps(quakes: readonly Quake[], level: number): LatLon[] {
  const worldSize = getWorldSize(level);
  const seedByEvent =
    level >= FULL_SPREAD_LEVEL ? groupByOverlap(quakes, level) : groupByCoordinate(quakes);
  const usedSlotsBySeed = new Int32Array(quakes.length);

  return quakes.map((quake, index) => {
    const seed = seedByEvent[index];
    if (seed === index) return quake;
    const offset = getSlotOffset(usedSlotsBySeed[seed]++);
    return {
      lat: unprojectY(projectLatitude(quakes[seed].lat) + offset.y / worldSize),
      lon: unprojectX(projectLongitude(quakes[seed].lon) + offset.x / worldSize),
    };
  });
}

function groupByOverlap(quakes: readonly Quake[], level: number): Int32Array {
  return clusterQuakes(projectQuakes(quakes), Math.min(level, MAX_ZOOM), OVERLAP_RADIUS_PX)
    .seedByEvent;
}

/** Returns, for each event, the index of the first event that has the same coordinate. */
function groupByCoordinate(quakes: readonly Quake[]): number[] {
  const indexesByLat = new Map<number, number[]>();
  return quakes.map(({ lat, lon }, index) => {
    const indexes = indexesByLat.get(lat) ?? [];
    indexes.push(index);
    indexesByLat.set(lat, indexes);
    return indexes.find((otherIndex) => quakes[otherIndex].lon === lon) ?? index;
  });
}

function getSlotOffset(slotIndex: number): { x: number; y: number } {
  let ring = 1;
  let indexInRing = slotIndex;
  while (indexInRing >= ring * SLOTS_IN_FIRST_RING) {
    indexInRing -= ring * SLOTS_IN_FIRST_RING;
    ring++;
  }
  const angle = (2 * Math.PI * indexInRing) / (ring * SLOTS_IN_FIRST_RING);
  const distance = ring * RING_SPACING_PX;
  return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
}
