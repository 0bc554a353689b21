import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lib/time';

import { createNoticeFixture } from '../../support/noticeFixture';
import { NOW } from '../../support/quakes';

let fixture;

beforeEach(() => {
  fixture = createNoticeFixture();
  fixture.publishEvents({ id: 'a' });
});

test('an event missed by a failed fetch is reported by the next check', async () => {
  fixture.feed.isFailing = true;
  await fixture.checkAfter(2 * DAY_MS);
  fixture.feed.isFailing = false;
  expect(await fixture.checkAfter()).toEqual(['a']);
});

test('an event missing from a partial week feed is reported after it has left the day feed', async () => {
  fixture.publishEvents({ id: 'b' });
  await fixture.checkAfter(30 * HOUR_MS);
  fixture.publishEvents({ id: 'a' }, { id: 'b' });
  expect(await fixture.checkAfter(2 * HOUR_MS)).toEqual(['a']);
});

test('two concurrent checks give one notice', async () => {
  await Promise.all([fixture.runtime.runNoticeCheck(), fixture.runtime.runNoticeCheck()]);
  expect(fixture.notices.recorded).toHaveLength(1);
});

test('a notice that failed is shown by the next check, even after leaving the hour feed', async () => {
  fixture.publishEvents({ id: 'a', time: NOW - 9 * MINUTE_MS });
  fixture.notices.isFailing = true;
  await fixture.checkAfter(40 * MINUTE_MS);
  fixture.notices.isFailing = false;
  expect(await fixture.checkAfter()).toEqual(['a']);
});

test('unwritable storage postpones a notice instead of repeating it', async () => {
  fixture.storage.remainingWrites = 0;
  await expect(fixture.checkAfter()).rejects.toThrow('write failure');
  fixture.storage.remainingWrites = Infinity;
  await fixture.checkAfter();
  expect(fixture.notices.recorded).toHaveLength(1);
});

test('a check that is fetching when the area is deleted says nothing', async () => {
  const { fetchFeed } = fixture.feed;
  fixture.feed.fetchFeed = async (filter) => {
    await fixture.runtime.watchAreaStore.saveValue(null);
    return fetchFeed(filter);
  };
  expect(await fixture.runtime.runNoticeCheck()).toEqual({ status: 'cancelled', delivered: [] });
});

test('a check without permission turns notices off and sends no request', async () => {
  fixture.notices.isPermitted = false;
  await fixture.checkAfter();
  expect(await fixture.runtime.settingsStore.loadValue()).toMatchObject({ notificationsOn: false });
  expect(fixture.feed.requestedKeys).toEqual([]);
});

test('a swarm of 2,000 events in a day is reported once each, with 500 ids stored', async () => {
  const swarm = Array.from({ length: 2000 }, (_, index) => ({
    id: `us${index}`,
    ids: `,us${index},ci${index},`,
    time: NOW + (index * DAY_MS) / 2000,
  }));
  const reportedIds = [];
  for (let hour = 1; hour <= 28; hour++) {
    // Each snapshot also revises every origin time by a second.
    const published = swarm.filter(({ time }) => time < NOW + hour * HOUR_MS);
    fixture.publishEvents(
      ...published.map((event) => ({ ...event, time: event.time + hour * 1000 })),
    );
    reportedIds.push(...(await fixture.checkAfter(HOUR_MS)));
  }
  expect(reportedIds.sort()).toEqual(swarm.map(({ id }) => id).sort());
  expect((await fixture.runtime.historyStore.loadValue()).notifiedIds).toHaveLength(500);
});

test('any sequence of late events and faults reports each event exactly once', async () => {
  const stepArbitrary = fc.record({
    elapsedMinutes: fc.integer({ min: 1, max: 90 }),
    fault: fc.constantFrom('none', 'network', 'empty', 'partial', 'notice'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 12 }), async (steps) => {
      const { clock, feed, notices, publishEvents, checkAfter } = createNoticeFixture();
      const events = [];
      const reportedIds = [];
      for (const { elapsedMinutes, fault } of [...steps, { elapsedMinutes: 61, fault: 'none' }]) {
        events.push({ id: `us${events.length}`, time: (NOW + clock.now) / 2 });
        const servedCount = { empty: 0, partial: 1 }[fault] ?? events.length;
        publishEvents(...events.slice(0, servedCount));
        feed.isFailing = fault === 'network';
        notices.isFailing = fault === 'notice';
        reportedIds.push(...(await checkAfter(elapsedMinutes * MINUTE_MS)));
      }
      expect(reportedIds.sort()).toEqual(events.map(({ id }) => id).sort());
    }),
  );
});
