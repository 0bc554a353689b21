import { projectLatitude, projectLongitude } from '@lib/geo/mercator';
import { clampNumber } from '@lib/math';
import type { Quake } from '@lib/quake/quake';

/** Positions are integers in [0, GRID_SIZE), so that grid cells are bit shifts. */
export const GRID_BITS = 30;
export const GRID_SIZE = 2 ** GRID_BITS;
/** `x & GRID_MASK` truncates `x` and wraps it around the antimeridian. */
export const GRID_MASK = GRID_SIZE - 1;

const MAX_MAGNITUDE = 10;
const BUCKETS_PER_MAGNITUDE = 20;
const BUCKET_COUNT = 260;

/** The zoom-independent input of clustering. `xs` and `ys` are indexed like `quakes`. */
export type ProjectedQuakes = {
  quakes: readonly Quake[];
  xs: Int32Array;
  ys: Int32Array;
  /** Event indexes by magnitude range, strongest range first and unsorted within a range. */
  magnitudeBuckets: number[][];
};

export function projectQuakes(quakes: readonly Quake[]): ProjectedQuakes {
  const xs = new Int32Array(quakes.length);
  const ys = new Int32Array(quakes.length);
  const buckets = Array.from({ length: BUCKET_COUNT }, (): number[] => []);
  for (let index = 0; index < quakes.length; index++) {
    const { lon, lat, mag } = quakes[index];
    xs[index] = (projectLongitude(lon) * GRID_SIZE) & GRID_MASK;
    ys[index] = projectLatitude(lat) * GRID_SIZE;
    const rank = mag === null ? BUCKET_COUNT : (MAX_MAGNITUDE - mag) * BUCKETS_PER_MAGNITUDE;
    buckets[clampNumber(Math.floor(rank), 0, BUCKET_COUNT - 1)].push(index);
  }
  return { quakes, xs, ys, magnitudeBuckets: buckets.filter((bucket) => bucket.length > 0) };
}
