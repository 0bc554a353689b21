import * as fc from 'fast-check';

import { getCircleShape } from '@lib/geo/circleShape';
import { getDistanceKm } from '@lib/geo/sphere';

import { pointArbitrary } from '../../support/quakes';

const circleArbitrary = fc.record({
  center: pointArbitrary,
  radiusKm: fc.integer({ min: 10, max: 2000 }),
});

test('every outline point inside the map is on the radius', () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      const errors = getCircleShape(circle)
        .outlines.flat()
        .filter(({ lat, lon }) => Math.abs(lat) < 85 && Math.abs(lon) < 179.99)
        .map((point) => Math.abs(getDistanceKm(circle.center, point) - circle.radiusKm));
      expect(Math.max(0, ...errors)).toBeLessThan(0.001);
    }),
  );
});

test('no polygon edge jumps across the map', () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      const steps = getCircleShape(circle).fills.flatMap((points) =>
        points.map((point, index) => Math.abs(point.lon - points.at(index - 1).lon)),
      );
      expect(Math.max(...steps)).toBeLessThanOrEqual(180);
    }),
  );
});

test('a circle across 180° has one polygon on each side', () => {
  const { fills } = getCircleShape({ center: { lat: -37, lon: 179.4 }, radiusKm: 170 });
  expect(fills.map((points) => Math.sign(points[0].lon))).toEqual([-1, 1]);
});

test('a circle around a pole spans all longitudes', () => {
  const longitudes = getCircleShape({ center: { lat: 85, lon: 30 }, radiusKm: 2000 })
    .fills.flat()
    .map(({ lon }) => lon);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(360, 2);
});
