import { compareStrongestFirst } from '@lib/quake/ordering';

import type { ProjectedQuakes } from './projectQuakes';
import { createSeedGrid, NO_SEED } from './seedGrid';

/** A partition of the events. A cluster is identified by its seed: its strongest event's index. */
export type Clustering = {
  /** Sorted strongest first. */
  seeds: number[];
  seedByEvent: Int32Array;
  countBySeed: Int32Array;
};

/**
 * Greedy clustering, strongest event first: an event joins the strongest seed within `radius`
 * (in world units) or becomes a seed itself. Only events that no stronger bucket covers can become
 * seeds, so only those are sorted. The loops are indexed because iterators are slow without a JIT.
 */
export function clusterQuakes(projected: ProjectedQuakes, radius: number): Clustering {
  const { quakes, xs, ys, magnitudeBuckets } = projected;
  const { addSeed, findSeed } = createSeedGrid(radius);
  const seeds: number[] = [];
  const seedByEvent = new Int32Array(quakes.length);
  const countBySeed = new Int32Array(quakes.length);

  function tryJoinCluster(eventIndex: number): boolean {
    const seed = findSeed(xs[eventIndex], ys[eventIndex]);
    if (seed === NO_SEED) return false;
    seedByEvent[eventIndex] = seed;
    countBySeed[seed]++;
    return true;
  }

  for (const bucket of magnitudeBuckets) {
    const candidates: number[] = [];
    for (let index = 0; index < bucket.length; index++) {
      if (!tryJoinCluster(bucket[index])) candidates.push(bucket[index]);
    }
    candidates.sort((first, second) => compareStrongestFirst(quakes[first], quakes[second]));
    for (let index = 0; index < candidates.length; index++) {
      const eventIndex = candidates[index];
      if (tryJoinCluster(eventIndex)) continue;
      addSeed(xs[eventIndex], ys[eventIndex], eventIndex);
      seeds.push(eventIndex);
      seedByEvent[eventIndex] = eventIndex;
      countBySeed[eventIndex] = 1;
    }
  }
  return { seeds, seedByEvent, countBySeed };
}
