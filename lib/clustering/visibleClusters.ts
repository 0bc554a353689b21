import type { LatLon } from '@lib/geo/coordinates';
import { getWorldSize } from '@lib/geo/mercator';
import { type Camera, getViewport, type MapLayout } from '@lib/map/camera';
import { sumNumbers } from '@lib/math';
import type { Quake } from '@lib/quake/quake';

import { type ClusterIndex, getZoomLevel, UNCLUSTERED_LEVEL } from './clusterIndex';
import { sortIndexesByStrength } from './clusterQuakes';
import { spreadOverlaps } from './spreadOverlaps';
import { expandViewport, filterByViewport } from './viewportFilter';

export const MAX_MARKERS = 300;
// Markers this far outside the view are mounted too, so that a short pan reveals no gap.
const OVERSCAN_PX = 96;

/** One marker: a group, or a single event when `count` is 1. */
export type Cluster = LatLon & { seedIndex: number; strongest: Quake; count: number };

export type VisibleClusters = {
  clusters: Cluster[];
  /** The number of events in view when it exceeds `MAX_MARKERS`, otherwise null. */
  truncatedFrom: number | null;
};

/** The event at `selectedIndex` is exempt from `MAX_MARKERS`. */
export function getVisibleClusters(
  index: ClusterIndex,
  camera: Camera,
  layout: MapLayout,
  selectedIndex = -1,
): VisibleClusters {
  const level = getZoomLevel(camera.zoom);
  const viewport = getViewport(camera, layout);
  const overscanViewport = expandViewport(viewport, OVERSCAN_PX / getWorldSize(camera.zoom));

  if (level < UNCLUSTERED_LEVEL) {
    const { seeds, countBySeed } = index.getClustering(level);
    const [visibleSeeds] = filterByViewport(index, [seeds], overscanViewport);
    const clusters = visibleSeeds.map((seed) =>
      createCluster(index, seed, countBySeed[seed], index.quakes[seed]),
    );
    return { clusters, truncatedFrom: null };
  }

  const overscanBuckets = index.getBucketsInViewport(overscanViewport);
  const hasRoomForOverscan = countEvents(overscanBuckets) <= MAX_MARKERS;
  const buckets = hasRoomForOverscan
    ? overscanBuckets
    : filterByViewport(index, overscanBuckets, viewport);
  const drawn = takeStrongest(index.quakes, buckets, MAX_MARKERS);
  if (selectedIndex >= 0 && !drawn.includes(selectedIndex)) drawn.push(selectedIndex);

  const drawnQuakes = drawn.map((eventIndex) => index.quakes[eventIndex]);
  const positions = spreadOverlaps(drawnQuakes, level);
  const eventCount = countEvents(buckets);
  return {
    clusters: drawn.map((eventIndex, rank) => createCluster(index, eventIndex, 1, positions[rank])),
    truncatedFrom: eventCount > MAX_MARKERS ? eventCount : null,
  };
}

/** Returns the seed of the cluster that contains the event at `zoom`. */
export function getSeedIndex(index: ClusterIndex, eventIndex: number, zoom: number): number {
  const level = getZoomLevel(zoom);
  if (level >= UNCLUSTERED_LEVEL) return eventIndex;
  return index.getClustering(level).seedByEvent[eventIndex];
}

function createCluster(
  index: ClusterIndex,
  seedIndex: number,
  count: number,
  { lat, lon }: LatLon,
): Cluster {
  return { lat, lon, seedIndex, strongest: index.quakes[seedIndex], count };
}

function countEvents(buckets: number[][]): number {
  return sumNumbers(buckets.map((bucket) => bucket.length));
}

function takeStrongest(quakes: readonly Quake[], buckets: number[][], limit: number): number[] {
  const eventIndexes: number[] = [];
  for (const bucket of buckets) {
    if (eventIndexes.length === limit) break;
    sortIndexesByStrength(bucket, quakes);
    eventIndexes.push(...bucket.slice(0, limit - eventIndexes.length));
  }
  return eventIndexes;
}
