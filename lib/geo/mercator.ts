import { clampNumber } from '@lib/math';

import { RADIANS_PER_DEGREE, wrapLongitude } from './coordinates';

// Web Mercator in world units: x and y run from 0 at the north-west corner to 1 at the south-east.

const { log, PI, sin } = Math;

const TILE_SIZE = 256;
export const MAX_LATITUDE = 85.05;

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  const sine = sin(clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return 0.5 - log((1 + sine) / (1 - sine)) / (4 * PI);
}

export function unprojectX(x: number): number {
  return wrapLongitude((x - 0.5) * 360);
}

export function unprojectY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * PI)) / RADIANS_PER_DEGREE;
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the zoom at which `worldUnits` covers `points`. Infinity when `worldUnits` is 0. */
export function getZoomForSpan(worldUnits: number, points: number): number {
  return Math.log2(points / (TILE_SIZE * worldUnits));
}

/** Returns the shorter horizontal distance between two x values, across 180° if necessary. */
export function getWrappedDistanceX(firstX: number, secondX: number): number {
  const distance = firstX > secondX ? firstX - secondX : secondX - firstX;
  return distance > 0.5 ? 1 - distance : distance;
}
