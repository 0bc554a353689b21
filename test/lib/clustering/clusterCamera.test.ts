import * as fc from 'fast-check';

import { getEventCamera, getGroupCamera } from '@lib/clustering/clusterCamera';
import { createClusterIndex } from '@lib/clustering/clusterIndex';
import { getVisibleClusters } from '@lib/clustering/visibleClusters';

import { createQuakes, PHONE_LAYOUT, quakesArbitrary } from '../../support/quakes';

test('a group across 180° is framed the short way round', () => {
  const index = createClusterIndex(
    createQuakes(2, (eventIndex) => ({ lon: [179, -179][eventIndex] })),
  );
  const camera = getGroupCamera(index, 0, 2, PHONE_LAYOUT);
  expect(Math.abs(camera.lon)).toBeCloseTo(180);
  expect(camera.zoom).toBeGreaterThan(7);
});

test('a tap on a group always zooms in by at least one level', () => {
  fc.assert(
    fc.property(quakesArbitrary, fc.integer({ min: 1, max: 9 }), (quakes, zoom) => {
      const index = createClusterIndex(quakes);
      const [seed] = index.getClustering(zoom).seeds;
      expect(getGroupCamera(index, seed, zoom, PHONE_LAYOUT).zoom).toBeGreaterThan(zoom + 1);
    }),
  );
});

test('a tap on a group always splits it', () => {
  fc.assert(
    fc.property(quakesArbitrary, (quakes) => {
      const index = createClusterIndex(quakes);
      const {
        seeds: [seed],
        countBySeed,
      } = index.getClustering(2);
      fc.pre(countBySeed[seed] > 1);
      const { zoom } = getGroupCamera(index, seed, 2, PHONE_LAYOUT);
      const { clusters } = getVisibleClusters(index, { ...quakes[seed], zoom }, PHONE_LAYOUT);
      expect(clusters[0].count).toBeLessThan(countBySeed[seed]);
    }),
  );
});

test('the camera for an event shows it as its own marker', () => {
  fc.assert(
    fc.property(quakesArbitrary, (quakes) => {
      const index = createClusterIndex(quakes);
      const { clusters } = getVisibleClusters(
        index,
        getEventCamera(index, 0, 2, PHONE_LAYOUT),
        PHONE_LAYOUT,
      );
      expect(clusters.find((cluster) => cluster.strongest === quakes[0]).count).toBe(1);
    }),
  );
});
