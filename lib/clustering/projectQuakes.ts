import { projectLatitude, projectLongitude } from '@lib/geo/mercator';
import { clampNumber } from '@lib/math';
import type { Quake } from '@lib/quake/quake';

const MAX_MAGNITUDE = 10;
const BUCKETS_PER_MAGNITUDE = 10;
const BUCKET_COUNT = 130;

/** The zoom-independent input of clustering. Every array is indexed like `quakes`. */
export type ProjectedQuakes = {
  quakes: readonly Quake[];
  xs: number[];
  ys: number[];
  /** Event indexes by magnitude range, strongest range first and unsorted within a range. */
  magnitudeBuckets: number[][];
};

export function projectQuakes(quakes: readonly Quake[]): ProjectedQuakes {
  const xs: number[] = [];
  const ys: number[] = [];
  const magnitudeBuckets = Array.from({ length: BUCKET_COUNT }, (): number[] => []);
  for (let index = 0; index < quakes.length; index++) {
    const { lon, lat, mag } = quakes[index];
    xs.push(projectLongitude(lon));
    ys.push(projectLatitude(lat));
    const rank = mag === null ? BUCKET_COUNT : (MAX_MAGNITUDE - mag) * BUCKETS_PER_MAGNITUDE;
    magnitudeBuckets[clampNumber(Math.floor(rank), 0, BUCKET_COUNT - 1)].push(index);
  }
  return { quakes, xs, ys, magnitudeBuckets };
}
