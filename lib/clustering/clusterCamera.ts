import { getBoundsAround } from '@lib/geo/bounds';
import { type Camera, centerCameraOn, fitCameraToBounds, type MapLayout } from '@lib/map/camera';
import { clampNumber } from '@lib/math';

import { type ClusterIndex, getZoomLevel, UNCLUSTERED_LEVEL } from './clusterIndex';
import { FULL_SPREAD_LEVEL } from './spreadOverlaps';

// Keeps a requested zoom inside its level when the platform adjusts the region slightly.
const LEVEL_MARGIN = 0.1;

/** Fits a group's bounds. Zooms in by at least one level, so repeated taps always terminate. */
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
  const minZoom = level + 1 + LEVEL_MARGIN;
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
  let level = getZoomLevel(camera.zoom);
  while (level < UNCLUSTERED_LEVEL && index.getClustering(level).countBySeed[eventIndex] !== 1) {
    level++;
  }
  return { ...camera, zoom: Math.max(camera.zoom, level + LEVEL_MARGIN) };
}
