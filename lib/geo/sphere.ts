import { clampNumber } from '@lib/math';

import { type LatLon, RADIANS_PER_DEGREE } from './coordinates';

const { asin, atan2, cos, sin, sqrt } = Math;

const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
// One millimetre, so that floating-point error cannot exclude a point exactly on the radius.
const RADIUS_TOLERANCE_KM = 1e-6;

export type Circle = { center: LatLon; radiusKm: number };

/** Haversine distance. */
export function getDistanceKm(from: LatLon, to: LatLon): number {
  const latTerm = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonTerm = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosines * lonTerm * lonTerm;
  return 2 * EARTH_RADIUS_KM * asin(sqrt(haversine < 1 ? haversine : 1));
}

/** Returns the distance from the circle's centre, or null when `point` is outside the circle. */
export function getDistanceInCircle({ center, radiusKm }: Circle, point: LatLon): number | null {
  const maxDistanceKm = radiusKm + RADIUS_TOLERANCE_KM;
  // The latitude difference is a lower bound of the distance and needs no trigonometry.
  if (Math.abs(point.lat - center.lat) * KM_PER_DEGREE > maxDistanceKm) return null;
  const distanceKm = getDistanceKm(center, point);
  return distanceKm <= maxDistanceKm ? distanceKm : null;
}

export function isInCircle(circle: Circle, point: LatLon): boolean {
  return getDistanceInCircle(circle, point) !== null;
}

/** Initial great-circle bearing in degrees clockwise from north, in [0, 360). */
export function getBearing(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = sin(lonDelta) * cos(toLat);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lonDelta);
  return (atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The returned longitude is within 180° of `from.lon` and is not wrapped. */
export function getDestination(from: LatLon, bearingDegrees: number, distanceKm: number): LatLon {
  const lat = from.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const arc = distanceKm / EARTH_RADIUS_KM;
  const sinLat = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing);
  const lonDelta = atan2(
    sin(bearing) * sin(arc),
    cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing),
  );
  return {
    lat: asin(clampNumber(sinLat, -1, 1)) / RADIANS_PER_DEGREE,
    lon: from.lon + lonDelta / RADIANS_PER_DEGREE,
  };
}
