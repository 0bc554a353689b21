import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lib/time';

import { formatCount } from './numbers';

// Date's getters are used because a cached Intl.DateTimeFormat keeps the time zone that it was
// created in, and creating one per call is slow on Hermes.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function formatRelativeTime(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** Returns local "hh:mm", preceded by the date when `time` is not on the same day as `now`. */
export function formatClockTime(time: number, now: number, uses24Hour: boolean): string {
  const date = new Date(time);
  const clockTime = formatTimeOfDay(date.getHours(), [date.getMinutes()], uses24Hour);
  const isToday = date.toDateString() === new Date(now).toDateString();
  return isToday ? clockTime : `${formatDay(time)}, ${clockTime}`;
}

function formatDay(time: number): string {
  const date = new Date(time);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

export function formatLocalDateTime(time: number, uses24Hour: boolean): string {
  const date = new Date(time);
  const smallerUnits = [date.getMinutes(), date.getSeconds()];
  const clockTime = formatTimeOfDay(date.getHours(), smallerUnits, uses24Hour);
  return `${formatDay(time)} ${date.getFullYear()}, ${clockTime}`;
}

export function formatUtcDateTime(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
}

function formatTimeOfDay(hours: number, smallerUnits: number[], uses24Hour: boolean): string {
  const rest = smallerUnits.map(padTwoDigits).join(':');
  if (uses24Hour) return `${padTwoDigits(hours)}:${rest}`;
  return `${hours % 12 || 12}:${rest} ${hours < 12 ? 'AM' : 'PM'}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
