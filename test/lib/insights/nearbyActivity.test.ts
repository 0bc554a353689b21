import { buildScatterPlot } from '@lib/insights/chartPaths';
import { describeNearbyActivity, getNearbyActivity } from '@lib/insights/nearbyActivity';

import { createQuake, createQuakes, NOW } from '../../support/quakes';

const RANGE = { start: NOW - 1000, end: NOW + 1000 };
const SIZE = { width: 120, height: 120 };
const subject = createQuake({ id: 'main', lat: 0, lon: 0, mag: 7, time: NOW });
const activity = getNearbyActivity(subject, [
  createQuake({ id: 'renamed', ids: ',main,renamed,', lat: 0, lon: 0, mag: 7.1 }),
  createQuake({ id: 'before', lat: 0, lon: 0.89, mag: 6, time: NOW - 1 }),
  createQuake({ id: 'after', lat: 0.5, lon: 0, mag: null, time: NOW + 1 }),
  createQuake({ id: 'far', lat: 0, lon: 0.91, mag: 8 }),
]);

test('counts the other events within 100 km', () => {
  expect(describeNearbyActivity(activity, 'km')).toBe(
    '2 other events within 100 km: 1 before this one, 1 after.',
  );
});

test('finds the strongest other event', () => {
  expect(activity.strongestOther.id).toBe('before');
});

test('events at one instant are neither before nor after', () => {
  const others = createQuakes(2, () => ({ lat: 0, lon: 0, time: NOW }));
  expect(describeNearbyActivity(getNearbyActivity(subject, others), 'mi')).toBe(
    '2 other events within 62 mi: 0 before this one, 2 at the same time, 0 after.',
  );
});

test('identical events are plotted as one dot', () => {
  const plot = buildScatterPlot(
    createQuakes(500, () => ({ mag: 3, time: NOW })),
    RANGE,
    SIZE,
  );
  expect(plot).toMatchObject({ ticks: [3, 4], paths: [{ band: 'light', path: 'M60 110h.01' }] });
});

test('events without a magnitude give no plot', () => {
  expect(buildScatterPlot([createQuake({ mag: null })], RANGE, SIZE)).toBeNull();
});
