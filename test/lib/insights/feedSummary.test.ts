import { buildBarPaths } from '@lib/insights/chartPaths';
import { countBinEvents, describeSummary, summarizeFeed } from '@lib/insights/feedSummary';
import { DAY_MS, HOUR_MS } from '@lib/time';

import { createQuake, NOW } from '../../support/quakes';

const QUAKES = [
  createQuake({ id: 'a', mag: 2.5, time: NOW }),
  createQuake({ id: 'b', mag: 6.1, time: NOW - HOUR_MS }),
  createQuake({ id: 'c', mag: 3, time: NOW - DAY_MS }),
];
const summary = summarizeFeed(QUAKES, 'day', NOW);

test('counts the events and finds the strongest', () => {
  expect(summary).toMatchObject({
    eventCount: 3,
    strongest: { id: 'b' },
    totals: { light: 2, strong: 1 },
  });
});

test('bins include both ends of the timeframe', () => {
  expect(summary.bins.map(countBinEvents)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
});

test('describes the chart in words', () => {
  expect(describeSummary(summary, 'day')).toBe(
    'Chart of events over the past day: 2 Light, 1 Strong. The busiest of its 12 periods has 2, and the latest has 2.',
  );
});

test('draws one path per band, with stronger bands on top', () => {
  const paths = buildBarPaths(summary.bins, { width: 300, height: 21.5 });
  expect(paths).toEqual([
    { band: 'light', path: 'M0 11.5h18v10h-18zM275 11.5h18v10h-18z' },
    { band: 'strong', path: 'M275 1.5h18v10h-18z' },
  ]);
});

test.each([
  ['no events', []],
  ['no magnitudes', [createQuake({ mag: null })]],
])('with %s there is no strongest event', (_, quakes) => {
  expect(summarizeFeed(quakes, 'hour', NOW).strongest).toBeNull();
});
