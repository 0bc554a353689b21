import { formatClockTime, formatRelativeTime } from '@lib/format/dateTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lib/time';

import { NOW } from '../../support/quakes';

test.each([
  [-MINUTE_MS, 'just now'],
  [12 * MINUTE_MS, '12 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, '1 day ago'],
  [29.9 * DAY_MS, '29 days ago'],
])('an age of %d ms is %p', (ageMs, expected) => {
  expect(formatRelativeTime(NOW - ageMs, NOW)).toBe(expected);
});

test.each([
  [0, true, '21:00'],
  [0, false, '9:00 PM'],
  [21, true, '00:00'],
  [21, false, '12:00 AM'],
  [22, true, '14 Jun, 23:00'],
])('%d hours ago, with uses24Hour %p, is %p', (hours, uses24Hour, expected) => {
  expect(formatClockTime(NOW - hours * HOUR_MS, NOW, uses24Hour)).toBe(expected);
});
