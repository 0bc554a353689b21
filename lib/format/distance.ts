import type { LatLon } from '@lib/geo/coordinates';
import { getBearing, getDistanceKm } from '@lib/geo/sphere';
import type { Units } from '@lib/storage/schemas';

import { formatInteger } from './numbers';

const KM_PER_MILE = 1.609344;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export function convertDistance(distanceKm: number, units: Units): number {
  return units === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
}

export function formatDistance(distanceKm: number, units: Units): string {
  return `${formatInteger(convertDistance(distanceKm, units))} ${units}`;
}

function getCompassPoint(from: LatLon, to: LatLon): string {
  const sector = Math.round((getBearing(from, to) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[sector % COMPASS_POINTS.length];
}

/** Returns, for example, "84 km ESE". A distance that rounds to 0 has no direction. */
export function formatOffset(
  from: LatLon,
  to: LatLon,
  units: Units,
  distanceKm = getDistanceKm(from, to),
): string {
  const distance = formatDistance(distanceKm, units);
  const hasDirection = convertDistance(distanceKm, units) >= 0.5;
  return hasDirection ? `${distance} ${getCompassPoint(from, to)}` : distance;
}
