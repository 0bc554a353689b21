import type { Viewport } from '@lib/map/camera';
import type { Quake } from '@lib/quake/quake';

import { type Clustering, clusterQuakes } from './clusterQuakes';
import { type ProjectedQuakes, projectQuakes } from './projectQuakes';
import { createViewportQuery } from './viewportFilter';

const CLUSTER_RADIUS_PX = 60;
export const UNCLUSTERED_LEVEL = 10;
// A native map derives its zoom from a region, so a requested 10 can be reported as 9.999.
const ZOOM_TOLERANCE = 0.01;

export type ClusterIndex = ProjectedQuakes & {
  getClustering(level: number): Clustering;
  getBucketsInViewport(viewport: Viewport): number[][];
};

export function getZoomLevel(zoom: number): number {
  return Math.max(0, Math.floor(zoom + ZOOM_TOLERANCE));
}

/** Clusters a zoom level on first use, for the whole world, so that panning never regroups. */
export function createClusterIndex(quakes: readonly Quake[]): ClusterIndex {
  const projected = projectQuakes(quakes);
  const clusteringByLevel: Clustering[] = [];

  function getClustering(level: number): Clustering {
    clusteringByLevel[level] ??= clusterQuakes(projected, level, CLUSTER_RADIUS_PX);
    return clusteringByLevel[level];
  }

  return { ...projected, getClustering, getBucketsInViewport: createViewportQuery(projected) };
}
