import { type LatLon, wrapLongitude } from './coordinates';

/** `west <= east` always holds, so a box across 180° has a longitude outside [-180, 180]. */
export type Bounds = { west: number; east: number; south: number; north: number };

/** Returns the box around `anchor` and `points`, each reached the short way from `anchor`. */
export function getBoundsAround(anchor: LatLon, points: readonly LatLon[]): Bounds {
  const bounds = { west: anchor.lon, east: anchor.lon, south: anchor.lat, north: anchor.lat };
  for (const point of points) {
    const lon = anchor.lon + wrapLongitude(point.lon - anchor.lon);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, point.lat);
    bounds.north = Math.max(bounds.north, point.lat);
  }
  return bounds;
}
