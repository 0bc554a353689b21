import { createMinMagPatch, getNotifyMinMag } from '@lib/notices/noticeSettings';
import { HOUR_MS, MINUTE_MS } from '@lib/time';
import { applyDraft } from '@lib/watch/watchArea';

import { AREA_DRAFT, createNoticeFixture, WATCH_AREA } from '../../support/noticeFixture';
import { NOW } from '../../support/quakes';

let fixture;

beforeEach(() => {
  fixture = createNoticeFixture();
});

describe('matching', () => {
  test.each([
    ['at the rounded minimum', { mag: 4.45 }, ['a']],
    ['outside the area', { lat: -37 }, []],
    ['9 minutes before notices were turned on', { time: NOW - 9 * MINUTE_MS }, ['a']],
    ['10 minutes before notices were turned on', { time: NOW - 10 * MINUTE_MS }, []],
  ])('an event %s', async (_, options, expectedIds) => {
    fixture.publishEvents({ id: 'a', ...options });
    expect(await fixture.checkAfter()).toEqual(expectedIds);
  });

  test('an event published three hours late is reported', async () => {
    await fixture.checkAfter(3 * HOUR_MS);
    fixture.publishEvents({ id: 'late' });
    expect(await fixture.checkAfter()).toEqual(['late']);
  });

  test('an event is reported when it is revised up past the minimum', async () => {
    fixture = createNoticeFixture({ notifyMinMag: 5 });
    fixture.publishEvents({ id: 'a', mag: 4.9 });
    expect(await fixture.checkAfter()).toEqual([]);
    fixture.publishEvents({ id: 'a', mag: 5 });
    expect(await fixture.checkAfter()).toEqual(['a']);
  });

  test('revisions and id changes are silent', async () => {
    for (const revision of [{ id: 'a' }, { id: 'b', ids: ',a,b,', mag: 6 }, { id: 'b' }]) {
      fixture.publishEvents(revision);
      await fixture.checkAfter();
    }
    expect(fixture.notices.recorded).toHaveLength(1);
  });
});

describe('text', () => {
  test('a notice gives magnitude, type, place, local time and distance', async () => {
    fixture.publishEvents({ id: 'a', type: 'explosion' });
    await fixture.checkAfter();
    expect(fixture.notices.recorded).toMatchObject([
      {
        title: 'M4.6 Explosion · Santiago',
        body: '35 km S of Example, Chile, 21:00. 60 km ENE from your area’s centre. Past event, not a warning.',
      },
    ]);
  });

  test('three events give three notices', async () => {
    fixture.publishEvents({ id: 'a' }, { id: 'b' }, { id: 'c' });
    await fixture.checkAfter();
    expect(fixture.notices.recorded).toHaveLength(3);
  });

  test('four events give one summary, led by the strongest', async () => {
    fixture.publishEvents({ id: 'a' }, { id: 'b', mag: 6.2 }, { id: 'c' }, { id: 'd' });
    await fixture.checkAfter();
    expect(fixture.notices.recorded).toMatchObject([
      {
        title: '4 new events · Santiago',
        body: expect.stringMatching(/^Strongest: M6\.2 .* Past event, not a warning\.$/),
      },
    ]);
  });
});

describe('choice of feed', () => {
  test.each([
    ['any', HOUR_MS, 'all_hour'],
    [1, HOUR_MS + 1, '1.0_day'],
    [3.5, 12 * HOUR_MS, '2.5_day'],
    [6, 12 * HOUR_MS + 1, '4.5_week'],
  ])('minimum %p after %d ms reads %s', async (notifyMinMag, elapsedMs, expectedKey) => {
    fixture = createNoticeFixture({ notifyMinMag, magFilter: 'significant' });
    await fixture.checkAfter(elapsedMs);
    expect(fixture.feed.requestedKeys).toEqual([expectedKey]);
  });

  test('frequent checks still read the day feed once an hour', async () => {
    fixture.publishEvents({ id: 'a' });
    for (let count = 0; count < 4; count++) await fixture.checkAfter(31 * MINUTE_MS);
    expect(fixture.feed.requestedKeys).toEqual(['4.5_hour', '4.5_day', '4.5_hour', '4.5_day']);
  });

  test('a check within 60 s of a fetch reads the cache', async () => {
    await fixture.checkAfter();
    await fixture.checkAfter(59_000);
    expect(fixture.feed.requestedKeys).toHaveLength(1);
  });
});

describe('an unreported event from before a change', () => {
  beforeEach(() => {
    fixture.publishEvents({ id: 'a', mag: 6 });
    fixture.clock.now += 30 * MINUTE_MS;
  });

  test.each([
    [{ name: 'Renamed' }, ['a']],
    [{ radiusKm: 200 }, ['a']],
    [{ radiusKm: 310 }, []],
    [{ center: { lat: -33, lon: -70 } }, []],
  ])('of the area to %j reports %j', async (patch, expectedIds) => {
    await fixture.runtime.watchAreaStore.saveValue(
      applyDraft(WATCH_AREA, { ...AREA_DRAFT, ...patch }, fixture.clock.now),
    );
    expect(await fixture.checkAfter()).toEqual(expectedIds);
  });

  test.each([
    [5, ['a']],
    [2.5, []],
    ['any', []],
  ])('of the minimum to %p reports %j', async (minMag, expectedIds) => {
    const { settingsStore } = fixture.runtime;
    const settings = await settingsStore.loadValue();
    await settingsStore.saveValue({
      ...settings,
      ...createMinMagPatch(settings, minMag, fixture.clock.now),
    });
    expect(await fixture.checkAfter()).toEqual(expectedIds);
  });
});

test.each([
  ['all', 'any'],
  ['1.0', 1],
  ['significant', 4.5],
])('the default minimum for filter %p is %p', (magFilter, expected) => {
  expect(getNotifyMinMag({ magFilter, notifyMinMag: null })).toBe(expected);
});
