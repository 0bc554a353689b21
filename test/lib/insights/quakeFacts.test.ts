import { getImpactFacts } from '@lib/insights/impactFacts';
import { getLocationFacts, getRecordFacts } from '@lib/insights/quakeFacts';

import { createQuake } from '../../support/quakes';

test.each([
  [{ felt: 1 }, ['1 person reported feeling it']],
  [{ felt: 2910 }, ['2,910 people reported feeling it']],
  [{ mmi: 6.5 }, ['VII · Very strong']],
  [{ mmi: 11 }, ['X · Extreme']],
  [{ alert: 'orange' }, ['Orange · National impact']],
  [{ alert: 'pending' }, ['Pending']],
  [{ felt: 0, mmi: 0, tsunami: 1 }, []],
])('the impact facts of %j are %j', (options, expected) => {
  expect(getImpactFacts(createQuake(options)).map((fact) => fact.value)).toEqual(expected);
});

test.each([
  [-1.2, '1.2 km above sea level', 'sea level'],
  [69.9, '69.9 km', 'Shallow'],
  [70, '70.0 km', 'Intermediate'],
  [300, '300.0 km', 'Deep'],
])('depth %d is %p, %s', (depthKm, value, noteText) => {
  const [depthFact] = getLocationFacts(createQuake({ depthKm }), 'km');
  expect(depthFact).toMatchObject({ value, note: expect.stringContaining(noteText) });
});

test('a coordinate that rounds to zero has no sign', () => {
  const [, latitudeFact] = getLocationFacts(createQuake({ lat: -0.00001 }), 'km');
  expect(latitudeFact.value).toBe('0.0000');
});

test.each([
  ['mww', 'Moment'],
  ['mb', 'Body-wave'],
  ['mb_Lg', 'Regional'],
  ['Ml', 'Local'],
  ['md', 'Duration'],
  ['mh', 'method'],
])('magnitude type %p is explained with %p', (magType, expected) => {
  const [magnitudeFact] = getRecordFacts(createQuake({ magType }), true);
  expect(magnitudeFact.note).toContain(expected);
});
