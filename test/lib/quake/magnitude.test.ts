import { formatMagnitude } from '@lib/format/quakeText';
import { getBand, meetsMinimum, roundMagnitude } from '@lib/quake/magnitude';

test.each([
  [null, '?', 'unknown'],
  [-0.04, '0.0', 'minor'],
  [-0.45, '-0.5', 'minor'],
  [0, '0.0', 'minor'],
  [1.14999998, '1.1', 'minor'],
  [2.44, '2.4', 'minor'],
  [2.45, '2.5', 'light'],
  [2.65, '2.7', 'light'],
  [4.45, '4.5', 'moderate'],
  [5.95, '6.0', 'strong'],
  [6.94, '6.9', 'strong'],
  [6.95, '7.0', 'major'],
])('magnitude %p is displayed as %p in band %p', (mag, expectedText, expectedBand) => {
  expect([formatMagnitude(mag), getBand(mag)]).toEqual([expectedText, expectedBand]);
});

test('every two-decimal magnitude rounds as it does in decimal arithmetic', () => {
  for (let hundredths = 0; hundredths <= 1000; hundredths++) {
    expect(roundMagnitude(hundredths / 100)).toBe(Math.floor((hundredths + 5) / 10) / 10);
  }
});

test.each([
  [4.45, 4.5, true],
  [4.44, 4.5, false],
  [null, 0, false],
  [null, 'any', true],
  [-1, 'any', true],
])('meetsMinimum(%p, %p) is %p', (mag, minimum, expected) => {
  expect(meetsMinimum(mag, minimum)).toBe(expected);
});
