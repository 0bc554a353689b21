import type { Clock } from '@lib/time';

export type FakeClock = Clock & { now: number };

export function createFakeClock(now: number): FakeClock {
  const clock: FakeClock = { now, getTime: () => clock.now, uses24HourFormat: () => true };
  return clock;
}
