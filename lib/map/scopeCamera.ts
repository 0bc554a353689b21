import { getCircleBounds } from '@lib/geo/circleShape';
import type { LatLon } from '@lib/geo/coordinates';
import type { Circle } from '@lib/geo/sphere';
import { findStrongest } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';

import {
  type Camera,
  centerCameraOn,
  fitCameraToBounds,
  getZoomToInclude,
  type MapLayout,
  WORLD_ZOOM,
} from './camera';

export const REGIONAL_ZOOM = 5.1;
const MAX_NEAR_ZOOM = 10.1;
const CIRCLE_MARGIN = { x: 16, y: 16 };

/** The western Pacific, the most active part of the world. */
export const DEFAULT_CENTER: LatLon = { lat: 20, lon: 140 };

/** A portrait phone cannot show the whole world, so the view centres on the strongest event. */
export function getWorldCamera(quakes: readonly Quake[], layout: MapLayout): Camera {
  return centerCameraOn(findStrongest(quakes) ?? DEFAULT_CENTER, WORLD_ZOOM, layout);
}

export function getNearCamera(position: LatLon, nearest: LatLon[], layout: MapLayout): Camera {
  const zoom = nearest.length === 0 ? REGIONAL_ZOOM : getZoomToInclude(position, nearest, layout);
  return centerCameraOn(position, Math.min(zoom, MAX_NEAR_ZOOM), layout);
}

export function getCircleCamera(circle: Circle, layout: MapLayout): Camera {
  return fitCameraToBounds(getCircleBounds(circle), layout, CIRCLE_MARGIN);
}
