import * as fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { wrapLongitude } from '@lib/geo/coordinates';
import { getBearing, getDistanceKm, isInCircle } from '@lib/geo/sphere';

import { pointArbitrary } from '../../support/quakes';

const referenceSphere = new Geodesic.Geodesic(6371, 0);
const radiusArbitrary = fc.integer({ min: 10, max: 2000 });
const bearingArbitrary = fc.integer({ min: 0, max: 359 });

function getReferencePoint(center, bearing, distanceKm) {
  const { lat2, lon2 } = referenceSphere.Direct(center.lat, center.lon, bearing, distanceKm);
  return { lat: lat2, lon: lon2 };
}

test('distance agrees with GeographicLib to a metre', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      const { s12: expectedKm } = referenceSphere.Inverse(from.lat, from.lon, to.lat, to.lon);
      expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 3);
    }),
  );
});

test('bearing agrees with GeographicLib', () => {
  const originArbitrary = pointArbitrary.filter(({ lat }) => Math.abs(lat) < 90);
  fc.assert(
    fc.property(originArbitrary, bearingArbitrary, radiusArbitrary, (from, bearing, distanceKm) => {
      const actual = getBearing(from, getReferencePoint(from, bearing, distanceKm));
      expect(wrapLongitude(actual - bearing)).toBeCloseTo(0, 5);
    }),
  );
});

test.each([
  ['exactly on the radius is inside', 0, true],
  ['one metre past the radius is outside', 0.001, false],
])('a point %s', (_, excessKm, expected) => {
  fc.assert(
    fc.property(pointArbitrary, radiusArbitrary, bearingArbitrary, (center, radiusKm, bearing) => {
      const point = getReferencePoint(center, bearing, radiusKm + excessKm);
      expect(isInCircle({ center, radiusKm }, point)).toBe(expected);
    }),
  );
});

test.each([
  ['180°', { lat: -37, lon: 179.4 }, 170, { lat: -37, lon: -179.8 }],
  ['the pole', { lat: 85, lon: 0 }, 2000, { lat: 80, lon: 180 }],
])('a circle reaches across %s', (_, center, radiusKm, point) => {
  expect(isInCircle({ center, radiusKm }, point)).toBe(true);
});
