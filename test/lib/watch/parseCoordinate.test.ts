import * as fc from 'fast-check';

import { parseCoordinate } from '@lib/watch/parseCoordinate';

import { pointArbitrary } from '../../support/quakes';

test.each([
  ['35.68', 35.68],
  ['35,68', 35.68],
  [' +35.68 ', 35.68],
  ['−33.4', -33.4],
  ['33.4° S', -33.4],
  ['s33.4', -33.4],
  ['33,4º south', -33.4],
  ['35°40′48″N', 35.68],
  ['35° 40’ 48” N', 35.68],
  ['３５．６８', 35.68],
  ['٣٥٫٦٨', 35.68],
  ['.5', 0.5],
  ['-0', 0],
  ['90', 90],
])('reads latitude %p as %p', (text, value) => {
  expect(parseCoordinate(text, 'latitude')).toEqual({ ok: true, value });
});

test('reads a western longitude', () => {
  expect(parseCoordinate('179.8 W', 'longitude')).toEqual({ ok: true, value: -179.8 });
});

test.each([
  [' ', 'Enter a latitude'],
  ['90.1', 'between −90 and 90'],
  ['abc', 'Enter a number'],
  ['1e1', 'Enter a number'],
  ['-33.4 S', 'not both'],
  ['33 E', 'takes N or S'],
  ['35.68, 139.69', 'two coordinates'],
  ["35°61'", 'under 60'],
])('rejects latitude %p with %p', (text, expectedMessage) => {
  expect(parseCoordinate(text, 'latitude').message).toContain(expectedMessage);
});

test('a stored coordinate survives being displayed and parsed again', () => {
  fc.assert(
    fc.property(pointArbitrary, ({ lon }) => {
      expect(parseCoordinate(String(lon), 'longitude').value).toBe(lon);
    }),
  );
});
