import type { Bounds } from '@lib/geo/bounds';
import type { LatLon } from '@lib/geo/coordinates';
import {
  getWorldSize,
  getWrappedDistanceX,
  getZoomForSpan,
  projectLatitude,
  projectLongitude,
  unprojectX,
  unprojectY,
} from '@lib/geo/mercator';
import { clampNumber } from '@lib/math';

export const MIN_ZOOM = 1;
export const WORLD_ZOOM = 2;
export const MAX_ZOOM = 17;
// The vertical margin keeps markers clear of the buttons above the sheet.
const MARKER_MARGIN = { x: 40, y: 72 };
const MIN_FIT_SIZE = 48;
const MAX_POLAR_ZOOM = 6;

/** `lat` and `lon` are at the centre of the area between the paddings. Zoom uses 256 pt tiles. */
export type Camera = LatLon & { zoom: number };

/** The map's size, and the heights that controls and the sheet cover, in points. */
export type MapLayout = {
  width: number;
  height: number;
  paddingTop: number;
  paddingBottom: number;
};

/** The part of the map above the sheet, in world units. */
export type Viewport = { centerX: number; halfWidth: number; top: number; bottom: number };

export function getViewport(camera: Camera, layout: MapLayout): Viewport {
  const worldSize = getWorldSize(camera.zoom);
  const top = projectLatitude(camera.lat) - getCameraOffsetY(layout) / worldSize;
  return {
    centerX: projectLongitude(camera.lon),
    halfWidth: layout.width / 2 / worldSize,
    top,
    bottom: top + (layout.height - layout.paddingBottom) / worldSize,
  };
}

/**
 * Centres on `point` at `minZoom` or closer. A map cannot scroll past its top or bottom edge, so
 * a point at a high latitude needs a larger zoom to reach the centre.
 */
export function centerCameraOn(point: LatLon, minZoom: number, layout: MapLayout): Camera {
  const y = projectLatitude(point.lat);
  const offsetY = getCameraOffsetY(layout);
  const edgeZoom = Math.max(
    getZoomForSpan(y, offsetY),
    getZoomForSpan(1 - y, layout.height - offsetY),
  );
  const zoom = Math.max(minZoom, Math.min(edgeZoom, MAX_POLAR_ZOOM));
  return { lat: point.lat, lon: point.lon, zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM) };
}

export function fitCameraToBounds(
  bounds: Bounds,
  layout: MapLayout,
  margin = MARKER_MARGIN,
): Camera {
  const left = projectLongitude(bounds.west);
  const right = projectLongitude(bounds.east);
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  return {
    lat: unprojectY((top + bottom) / 2),
    lon: unprojectX((left + right) / 2),
    zoom: getFitZoom(right - left, bottom - top, layout, margin),
  };
}

/** Returns the largest zoom at which a camera on `center` shows all `points`. */
export function getZoomToInclude(center: LatLon, points: LatLon[], layout: MapLayout): number {
  const centerX = projectLongitude(center.lon);
  const centerY = projectLatitude(center.lat);
  const offsetsX = points.map(({ lon }) => getWrappedDistanceX(projectLongitude(lon), centerX));
  const offsetsY = points.map(({ lat }) => Math.abs(projectLatitude(lat) - centerY));
  return getFitZoom(
    2 * Math.max(0, ...offsetsX),
    2 * Math.max(0, ...offsetsY),
    layout,
    MARKER_MARGIN,
  );
}

function getFitZoom(
  spanX: number,
  spanY: number,
  layout: MapLayout,
  margin: { x: number; y: number },
): number {
  const width = Math.max(layout.width - 2 * margin.x, MIN_FIT_SIZE);
  const height = Math.max(getUncoveredHeight(layout) - 2 * margin.y, MIN_FIT_SIZE);
  const zoom = Math.min(getZoomForSpan(spanX, width), getZoomForSpan(spanY, height));
  return clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function getUncoveredHeight({ height, paddingTop, paddingBottom }: MapLayout): number {
  return height - paddingTop - paddingBottom;
}

function getCameraOffsetY(layout: MapLayout): number {
  return layout.paddingTop + getUncoveredHeight(layout) / 2;
}
