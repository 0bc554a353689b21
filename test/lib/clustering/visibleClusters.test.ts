import * as fc from 'fast-check';

import { createClusterIndex } from '@lib/clustering/clusterIndex';
import { getVisibleClusters } from '@lib/clustering/visibleClusters';
import { getWorldSize } from '@lib/geo/mercator';

import { createQuakes, PHONE_LAYOUT, quakesArbitrary } from '../../support/quakes';

const SWARM = createQuakes(400, (index) => ({ lat: 0, lon: index / 10_000, mag: 5 - index / 100 }));

function queryAt(quakes, camera, selectedIndex?) {
  return getVisibleClusters(
    createClusterIndex(quakes),
    { lat: 0, lon: 0, ...camera },
    PHONE_LAYOUT,
    selectedIndex,
  );
}

test.each([
  [9.9, 1],
  [9.999, 2],
  [10, 2],
])('two close events at zoom %d give %d markers', (zoom, expectedCount) => {
  expect(queryAt(SWARM.slice(0, 2), { zoom }).clusters).toHaveLength(expectedCount);
});

test('an unclustered view draws the strongest 300 and reports the total', () => {
  const { clusters, truncatedFrom } = queryAt([...SWARM].reverse(), { zoom: 10 });
  expect(clusters.map((cluster) => cluster.strongest)).toEqual(SWARM.slice(0, 300));
  expect(truncatedFrom).toBe(400);
});

test('the selected event is drawn beyond the limit', () => {
  expect(queryAt(SWARM, { zoom: 10 }, 399).clusters[300].strongest).toBe(SWARM[399]);
});

test.each([8, 10])(
  'a view across 180° at zoom %d shows both sides and nothing far away',
  (zoom) => {
    const quakes = createQuakes(3, (index) => ({ lat: 0, lon: [179.8, -179.8, 0][index] }));
    expect(queryAt(quakes, { lon: 180, zoom }).clusters.map(({ lon }) => lon)).toEqual([
      179.8, -179.8,
    ]);
  },
);

test.each([
  ['at one coordinate', 0, 10],
  ['a metre apart', 0.00001, 15],
])('events %s are spread at least 44 px apart', (_, spacing, zoom) => {
  const { clusters } = queryAt(
    createQuakes(20, (index) => ({ lat: 0, lon: index * spacing })),
    { zoom },
  );
  const degrees = clusters.flatMap((cluster, index) =>
    clusters
      .slice(index + 1)
      .map((other) => Math.hypot(cluster.lat - other.lat, cluster.lon - other.lon)),
  );
  expect((Math.min(...degrees) / 360) * getWorldSize(zoom)).toBeGreaterThanOrEqual(44);
});

test('a view does not depend on the views before it', () => {
  fc.assert(
    fc.property(quakesArbitrary, fc.array(fc.integer({ min: 8, max: 14 })), (quakes, zooms) => {
      const index = createClusterIndex(quakes);
      zooms.forEach((zoom, step) => {
        const { lat, lon } = quakes[step % quakes.length];
        expect(getVisibleClusters(index, { lat, lon, zoom }, PHONE_LAYOUT)).toEqual(
          queryAt(quakes, { lat, lon, zoom }),
        );
      });
    }),
  );
});
