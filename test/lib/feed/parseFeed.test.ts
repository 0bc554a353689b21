import * as fc from 'fast-check';

import { MAX_FEED_EVENTS, MAX_FEED_SIZE, parseFeed } from '@lib/feed/parseFeed';

import { createFeature, createFeedText } from '../../fakes/features';
import { NOW } from '../../support/quakes';

const parseFeatures = (...features) => parseFeed(createFeedText(features, NOW)).value.quakes;
const buildFeature = (options = {}) => createFeature({ id: 'us1', time: NOW, ...options });

test('maps every field', () => {
  const feature = buildFeature({ updated: NOW + 5, felt: 3, mmi: 4.2, alert: 'green', tsunami: 1 });
  expect(parseFeatures(feature)).toEqual([
    {
      id: 'us1',
      ids: ['us1'],
      mag: 4.6,
      magType: 'mb',
      place: '35 km S of Example, Chile',
      time: NOW,
      updated: NOW + 5,
      lon: -70.1,
      lat: -33.2,
      depthKm: 35,
      sig: 326,
      status: 'reviewed',
      type: 'earthquake',
      title: 'M 4.6 - 35 km S of Example, Chile',
      reportUrl: 'https://earthquake.usgs.gov/earthquakes/eventpage/us1',
      tsunami: 1,
      felt: 3,
      mmi: 4.2,
      alert: 'green',
    },
  ]);
});

test('gives missing fields a default', () => {
  const feature = { id: 'us1', properties: { time: NOW }, geometry: { coordinates: [1, 2] } };
  expect(parseFeatures(feature)).toMatchObject([
    {
      ids: ['us1'],
      mag: null,
      depthKm: null,
      place: '',
      updated: NOW,
      status: 'automatic',
      type: 'earthquake',
    },
  ]);
});

test.each([
  [{ status: 'REVIEWED' }, { status: 'reviewed' }],
  [{ ids: ',ak2,us1,,' }, { ids: ['us1', 'ak2'] }],
  [{ ids: ',ak2,' }, { ids: ['us1', 'ak2'] }],
  [{ mag: 0 }, { mag: 0 }],
  [{ tsunami: null }, { tsunami: 0 }],
  [{ alert: 'pending' }, { alert: 'pending' }],
  [{ alert: 'blue' }, { alert: null }],
  [{ lon: 181 }, { lon: -179 }],
])('reads %j as %j', (options, expected) => {
  expect(parseFeatures(buildFeature(options))).toMatchObject([expected]);
});

test.each([
  { id: '' },
  { time: null },
  { time: 1e20 },
  { lat: 91 },
  { lon: '1' },
  { status: 'DELETED' },
])('skips a feature with %j', (options) => {
  expect(parseFeatures(buildFeature(options), buildFeature({ id: 'kept' }))).toMatchObject([
    { id: 'kept' },
  ]);
});

test('sorts newest first', () => {
  const quakes = parseFeatures(
    buildFeature({ id: 'old', time: NOW - 1 }),
    buildFeature({ id: 'new' }),
  );
  expect(quakes.map((quake) => quake.id)).toEqual(['new', 'old']);
});

test('merges records linked by ids into the most recently updated one', () => {
  const quakes = parseFeatures(
    buildFeature({ id: 'a' }),
    buildFeature({ id: 'c', updated: NOW + 1, mag: 5 }),
    buildFeature({ id: 'b', ids: ',a,b,c,' }),
  );
  expect(quakes).toMatchObject([{ id: 'c', ids: ['c', 'a', 'b'], mag: 5 }]);
});

test.each([
  '',
  '<html>Sign in</html>',
  '{"type":"FeatureCollection","features":[{',
  'null',
  '[]',
  '{"features":[]}',
  '{"type":"FeatureCollection","features":[{"id":"a"},{"id":"b"}]}',
])('rejects %p as malformed', (text) => {
  expect(parseFeed(text)).toEqual({ ok: false, failure: { kind: 'malformed' } });
});

test.each([
  ['size', ' '.repeat(MAX_FEED_SIZE + 1)],
  ['event', createFeedText(new Array(MAX_FEED_EVENTS + 1).fill(null), NOW)],
])('rejects a feed over the %s limit', (_, text) => {
  expect(parseFeed(text)).toEqual({ ok: false, failure: { kind: 'too-large' } });
});

test('no JSON value in the features array costs the valid feature', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (values) => {
      expect(parseFeatures(...values, buildFeature())).toHaveLength(1);
    }),
  );
});
