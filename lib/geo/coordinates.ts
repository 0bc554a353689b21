export type LatLon = { lat: number; lon: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent longitude in [-180, 180]. Values in that range are returned exactly. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}
