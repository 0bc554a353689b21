import { getBoundsAround } from '@lib/geo/bounds';
import { type Camera, centerCameraOn, fitCameraToBounds, type MapLayout } from '@lib/map/camera';
import { clampNumber } from '@lib/math';

import { type ClusterIndex, getZoomLevel, UNCLUSTERED_LEVEL } from './clusterIndex';
import { FULL_SPREAD_LEVEL } from './spreadOverlaps';

// Keeps a requested zoom inside its level when the platform adjusts the region slightly.
const LEVEL_MARGIN = 0.1;

/** Fits a group's bounds, and zooms in at least far enough to split the group. */
export function getGroupCamera(
  index: ClusterIndex,
  seedIndex: number,
  zoom: number,
  layout: MapLayout,
): Camera {
  const level = getZoomLevel(zoom);
  const { seedByEvent } = index.getClustering(level);
  const members = index.quakes.filter((_, eventIndex) => seedByEvent[eventIndex] === seedIndex);
  const fitted = fitCameraToBounds(getBoundsAround(index.quakes[seedIndex], members), layout);
  const minZoom =
    findLevel(index, seedIndex, level + 1, (count) => count < members.length) + LEVEL_MARGIN;
  const maxZoom = FULL_SPREAD_LEVEL + LEVEL_MARGIN;
  return centerCameraOn(fitted, clampNumber(fitted.zoom, minZoom, maxZoom), layout);
}

/** Centres on an event at the smallest zoom, from `minZoom`, at which it has its own marker. */
export function getEventCamera(
  index: ClusterIndex,
  eventIndex: number,
  minZoom: number,
  layout: MapLayout,
): Camera {
  const camera = centerCameraOn(index.quakes[eventIndex], minZoom, layout);
  const level = findLevel(index, eventIndex, getZoomLevel(camera.zoom), (count) => count === 1);
  return { ...camera, zoom: Math.max(camera.zoom, level + LEVEL_MARGIN) };
}

/** Returns the first level at which the size of the cluster seeded by the event is accepted. */
function findLevel(
  index: ClusterIndex,
  eventIndex: number,
  startLevel: number,
  acceptsCount: (count: number) => boolean,
): number {
  for (let level = startLevel; level < UNCLUSTERED_LEVEL; level++) {
    if (acceptsCount(index.getClustering(level).countBySeed[eventIndex])) return level;
  }
  return UNCLUSTERED_LEVEL;
}
