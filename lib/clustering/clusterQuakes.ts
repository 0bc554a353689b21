import { compareStrongestFirst } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';

import type { ProjectedQuakes } from './projectQuakes';
import { addSeed, assignSeeds, createSeedGrid, type SeedAssignment } from './seedGrid';

/** A partition of the events. A cluster is identified by its seed: its strongest event's index. */
export type Clustering = SeedAssignment & {
  /** Sorted strongest first. */
  seeds: number[];
};

/**
 * Greedy clustering, strongest event first: an event joins the strongest seed within `radiusPx`,
 * or becomes a seed itself. Only events that no stronger bucket covers can become seeds, so only
 * those are sorted.
 */
export function clusterQuakes(
  projected: ProjectedQuakes,
  level: number,
  radiusPx: number,
): Clustering {
  const { quakes, magnitudeBuckets } = projected;
  const grid = createSeedGrid(projected, level, radiusPx);
  const clustering: Clustering = {
    seeds: [],
    seedByEvent: new Int32Array(quakes.length),
    countBySeed: new Int32Array(quakes.length),
  };

  function startCluster(eventIndex: number) {
    addSeed(grid, eventIndex);
    clustering.seeds.push(eventIndex);
    clustering.seedByEvent[eventIndex] = eventIndex;
    clustering.countBySeed[eventIndex] = 1;
  }

  for (const bucket of magnitudeBuckets) {
    const candidates: number[] = [];
    assignSeeds(grid, bucket, clustering, (eventIndex) => candidates.push(eventIndex));
    sortIndexesByStrength(candidates, quakes);
    assignSeeds(grid, candidates, clustering, startCluster);
  }
  return clustering;
}

export function sortIndexesByStrength(eventIndexes: number[], quakes: readonly Quake[]) {
  eventIndexes.sort((first, second) => compareStrongestFirst(quakes[first], quakes[second]));
}
