import { clampNumber } from '@lib/math';

import { type Bounds, getBoundsAround } from './bounds';
import { type LatLon, wrapLongitude } from './coordinates';
import { MAX_LATITUDE } from './mercator';
import { type Circle, getDestination, KM_PER_DEGREE } from './sphere';

const SEGMENT_COUNT = 180;
// Google Maps reads a longitude of exactly 180 as -180.
const MAX_LONGITUDE = 179.9999;

/** Polygons and polylines that draw a geodesic circle. None of them crosses 180°. */
export type CircleShape = { fills: LatLon[][]; outlines: LatLon[][] };

export function getCircleShape(circle: Circle): CircleShape {
  const perimeter = getPerimeter(circle);
  const polygon = [...perimeter, ...getPolarEdge(circle, perimeter)];
  const shape: CircleShape = { fills: [], outlines: [] };
  for (const lonOffset of [-360, 0, 360]) {
    const fill = clampToWorld(polygon, lonOffset);
    if (fill.every(isOnAntimeridian)) continue;
    shape.fills.push(fill);
    shape.outlines.push(...splitAtAntimeridian(clampToWorld(perimeter, lonOffset)));
  }
  return shape;
}

export function getCircleBounds(circle: Circle): Bounds {
  const perimeter = getPerimeter(circle);
  return getBoundsAround(circle.center, [...perimeter, ...getPolarEdge(circle, perimeter)]);
}

/** Longitudes are continuous, so the perimeter of a circle around a pole spans 360°. */
function getPerimeter({ center, radiusKm }: Circle): LatLon[] {
  const points: LatLon[] = [];
  let lon = center.lon;
  for (let index = 0; index <= SEGMENT_COUNT; index++) {
    const point = getDestination(center, (360 * index) / SEGMENT_COUNT, radiusKm);
    lon += wrapLongitude(point.lon - lon);
    points.push({ lat: point.lat, lon });
  }
  return points;
}

/** Closes a circle that contains a pole along the map's top or bottom edge. */
function getPolarEdge({ center, radiusKm }: Circle, perimeter: LatLon[]): LatLon[] {
  const containsPole = Math.abs(center.lat) + radiusKm / KM_PER_DEGREE > 90;
  if (!containsPole) return [];
  return perimeter.map(({ lon }) => ({ lat: Math.sign(center.lat) * 90, lon })).reverse();
}

function clampToWorld(points: LatLon[], lonOffset: number): LatLon[] {
  return points.map(({ lat, lon }) => ({
    lat: clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lon: clampNumber(lon + lonOffset, -MAX_LONGITUDE, MAX_LONGITUDE),
  }));
}

function isOnAntimeridian(point: LatLon): boolean {
  return Math.abs(point.lon) === MAX_LONGITUDE;
}

/** Drops the segments that clamping moved onto the antimeridian. */
function splitAtAntimeridian(points: LatLon[]): LatLon[][] {
  const lines: LatLon[][] = [];
  points.forEach((point, index) => {
    const startsLine = index === 0 || [point, points[index - 1]].every(isOnAntimeridian);
    if (startsLine) lines.push([point]);
    else lines[lines.length - 1].push(point);
  });
  return lines.filter((line) => line.length > 1);
}
