import * as fc from 'fast-check';

import { parseFeature } from '@lib/feed/parseFeature';
import { wrapLongitude } from '@lib/geo/coordinates';
import { MINUTE_MS } from '@lib/time';

import { createFeature } from '../fakes/features';

/** 21:00 in the tests' time zone. */
export const NOW = Date.UTC(2026, 5, 15, 12);

export const PHONE_LAYOUT = { width: 390, height: 844, paddingTop: 130, paddingBottom: 422 };

export function createQuake(options = {}) {
  return parseFeature(createFeature({ id: 'us1', time: NOW - MINUTE_MS, ...options }));
}

/** Returns `count` features, newest first and one second apart by default. */
export function createFeatures(count, getOptions = (_index) => ({})) {
  return Array.from({ length: count }, (_, index) =>
    createFeature({ id: `us${index}`, time: NOW - index * 1000, ...getOptions(index) }),
  );
}

export function createQuakes(count, getOptions?) {
  return createFeatures(count, getOptions).map(parseFeature);
}

function createDecimalArbitrary(min, max, scale) {
  return fc
    .noBias(fc.integer({ min: min * scale, max: max * scale }))
    .map((value) => value / scale);
}

export const pointArbitrary = fc.record({
  lat: fc.oneof(
    { weight: 9, arbitrary: createDecimalArbitrary(-90, 90, 1e4) },
    fc.constantFrom(-90, 0, 90),
  ),
  lon: fc.oneof(
    { weight: 3, arbitrary: createDecimalArbitrary(-180, 180, 1e4) },
    fc.constantFrom(-180, 180),
  ),
});

const offsetArbitrary = fc.record({
  north: createDecimalArbitrary(-1, 1, 100),
  east: createDecimalArbitrary(-1, 1, 100),
  mag: fc.option(fc.oneof(fc.constant(4.5), createDecimalArbitrary(-1, 9, 100))),
  ageMs: fc.constantFrom(0, 1000),
});

/** Events around one point, at spreads from coincident to continental, with many ties. */
export const quakesArbitrary = fc
  .tuple(
    pointArbitrary,
    fc.constantFrom(0, 0.2, 3, 40),
    fc.array(offsetArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
  )
  .map(([center, spread, offsets]) =>
    createQuakes(offsets.length, (index) => ({
      lat: center.lat / 2 + offsets[index].north * spread,
      lon: wrapLongitude(center.lon + offsets[index].east * spread),
      mag: offsets[index].mag,
      time: NOW - offsets[index].ageMs,
    })),
  );
