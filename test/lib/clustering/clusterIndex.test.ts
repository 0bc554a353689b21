import * as fc from 'fast-check';

import { createClusterIndex } from '@lib/clustering/clusterIndex';
import {
  getWorldSize,
  getWrappedDistanceX,
  projectLatitude,
  projectLongitude,
} from '@lib/geo/mercator';

import { createQuake, quakesArbitrary } from '../../support/quakes';

// Positions are quantised to sixteenths of a pixel.
const TOLERANCE_PX = 0.1;

function getGroups(quakes, level) {
  const { seeds, seedByEvent, countBySeed } = createClusterIndex(quakes).getClustering(level);
  return seeds.map((seed) => ({
    seed: quakes[seed],
    count: countBySeed[seed],
    members: quakes.filter((_, index) => seedByEvent[index] === seed),
  }));
}

function getDistancePx(first, second, level) {
  const deltaX = getWrappedDistanceX(projectLongitude(first.lon), projectLongitude(second.lon));
  return (
    Math.hypot(deltaX, projectLatitude(first.lat) - projectLatitude(second.lat)) *
    getWorldSize(level)
  );
}

const getSortedIds = (quakes) => quakes.map((quake) => quake.id).sort();

function checkProperty(checkCase) {
  fc.assert(fc.property(quakesArbitrary, fc.integer({ min: 0, max: 9 }), checkCase));
}

test('each event is counted in exactly one group', () => {
  checkProperty((quakes, level) => {
    const groups = getGroups(quakes, level);
    expect(getSortedIds(groups.flatMap((group) => group.members))).toEqual(getSortedIds(quakes));
    expect(groups.map((group) => group.count)).toEqual(groups.map((group) => group.members.length));
  });
});

test('the event that gives a group its ring is its strongest', () => {
  checkProperty((quakes, level) => {
    for (const { seed, members } of getGroups(quakes, level)) {
      expect(seed.mag ?? -Infinity).toBe(Math.max(...members.map(({ mag }) => mag ?? -Infinity)));
    }
  });
});

test('members are within 60 px of their group', () => {
  checkProperty((quakes, level) => {
    const distances = getGroups(quakes, level).flatMap(({ seed, members }) =>
      members.map((member) => getDistancePx(seed, member, level)),
    );
    expect(Math.max(...distances)).toBeLessThanOrEqual(60 + TOLERANCE_PX);
  });
});

test('groups are more than 60 px apart', () => {
  checkProperty((quakes, level) => {
    const seeds = getGroups(quakes, level).map((group) => group.seed);
    const distances = seeds.flatMap((seed, index) =>
      seeds.slice(index + 1).map((other) => getDistancePx(seed, other, level)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(60 - TOLERANCE_PX);
  });
});

test('input order changes nothing', () => {
  checkProperty((quakes, level) => {
    const [shuffled] = fc.sample(fc.shuffledSubarray(quakes, { minLength: quakes.length }), 1);
    const describeGroups = (input) =>
      getGroups(input, level).map(({ seed, members }) => [seed.id, getSortedIds(members)]);
    expect(describeGroups(shuffled)).toEqual(describeGroups(quakes));
  });
});

test('events merge across 180°', () => {
  const quakes = [
    createQuake({ id: 'east', lon: 179.95 }),
    createQuake({ id: 'west', lon: -179.95 }),
  ];
  expect(getGroups(quakes, 9)).toMatchObject([{ count: 2 }]);
});
