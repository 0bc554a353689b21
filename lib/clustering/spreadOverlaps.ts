import type { LatLon } from '@lib/geo/coordinates';
import { getWorldSize, unprojectX, unprojectY } from '@lib/geo/mercator';
import type { Quake } from '@lib/quake/quake';

import { clusterQuakes } from './clusterQuakes';
import { projectQuakes } from './projectQuakes';

/** From this level on, every overlap is spread. A tap on a group zooms no further. */
export const FULL_SPREAD_LEVEL = 15;
const OVERLAP_RADIUS_PX = 32;
// About 20 m at the equator.
const SAME_COORDINATE_RADIUS = 5e-7;
const RING_SPACING_PX = 52;
const SLOTS_IN_FIRST_RING = 6;

/**
 * Returns a display position for each event. Events that zooming cannot separate are placed on
 * rings around the strongest of them, so that each can be tapped. `quakes` is sorted strongest first.
 */
export function spreadOverlaps(quakes: readonly Quake[], level: number): LatLon[] {
  const worldSize = getWorldSize(level);
  const radius =
    level >= FULL_SPREAD_LEVEL ? OVERLAP_RADIUS_PX / worldSize : SAME_COORDINATE_RADIUS;
  const projected = projectQuakes(quakes);
  const { seedByEvent } = clusterQuakes(projected, radius);
  const usedSlotsBySeed = new Int32Array(quakes.length);

  return quakes.map((quake, index) => {
    const seed = seedByEvent[index];
    if (seed === index) return quake;
    const offset = getSlotOffset(usedSlotsBySeed[seed]++);
    return {
      lat: unprojectY(projected.ys[seed] + offset.y / worldSize),
      lon: unprojectX(projected.xs[seed] + offset.x / worldSize),
    };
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
