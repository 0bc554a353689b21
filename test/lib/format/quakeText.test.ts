import { formatOffset } from '@lib/format/distance';
import { formatDepth, formatPlace, formatShareText, formatTitle } from '@lib/format/quakeText';
import { describeRow } from '@lib/format/speech';
import { HOUR_MS } from '@lib/time';

import { createQuake, NOW } from '../../support/quakes';

test.each([
  ['12 km N of Town', 'km', '12 km N of Town'],
  ['12 km N of Town', 'mi', '7 mi N of Town'],
  ['12km NNE of Town', 'mi', '7 mi NNE of Town'],
  ['~120km W of Town', 'mi', '~75 mi W of Town'],
  ['2 km  of Town', 'mi', '1 mi from Town'],
  ['41 km ENE of 28 de Mayo', 'mi', '25 mi ENE of 28 de Mayo'],
  ['2031 Example Sequence', 'mi', '2031 Example Sequence'],
  ['about 12 km offshore', 'mi', 'about 12 km offshore'],
  ['1 km N of $& <b>', 'km', '1 km N of $& <b>'],
  ['', 'km', 'Unnamed location'],
])('formats place %p in %s as %p', (place, units, expected) => {
  expect(formatPlace(place, units)).toBe(expected);
});

test.each([
  [10.6, 'km', '11 km'],
  [10.6, 'mi', '7 mi'],
  [-0.2, 'km', '0 km'],
  [-2.4, 'km', '2 km above sea level'],
])('formats depth %d in %s as %p', (depthKm, units, expected) => {
  expect(formatDepth(depthKm, units)).toBe(expected);
});

test.each([
  [{ lat: 44, lon: 9 }, '336 km ESE'],
  [{ lat: 55, lon: 4.9 }, '1,112 km N'],
  [{ lat: 45, lon: 5 }, '0 km'],
])('from (45, 5), %j is %p', (point, expected) => {
  expect(formatOffset({ lat: 45, lon: 5 }, point, 'km')).toBe(expected);
});

test('the title never has a negative zero', () => {
  expect(
    formatTitle(createQuake({ mag: -0.02, place: 'Nevada', title: 'M -0.0 - Nevada' }), 'km'),
  ).toBe('M 0.0 - Nevada');
});

test.each([
  [{}, 'M4.6 earthquake'],
  [{ type: 'quarry blast' }, 'M4.6 Quarry blast'],
  [{ mag: null }, 'Earthquake of unknown magnitude'],
])('the share text of %j starts with %p', (options, expectedHeadline) => {
  expect(formatShareText(createQuake(options), 'km').split('\n')).toEqual([
    `${expectedHeadline}, 35 km S of Example, Chile`,
    '2026-06-15 11:59:00 UTC',
    'https://earthquake.usgs.gov/earthquakes/eventpage/us1',
  ]);
});

test('a row is spoken as one sentence', () => {
  const quake = createQuake({
    mag: 6.4,
    place: '22km NNE of Hualien, Taiwan',
    depthKm: 10.6,
    time: NOW - 10 * HOUR_MS,
  });
  expect(describeRow(quake, null, 'km', NOW)).toBe(
    'Magnitude 6.4, Strong, 22 kilometres north-north-east of Hualien, Taiwan, 10 hours ago, depth 11 kilometres',
  );
});
