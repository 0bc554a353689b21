import { formatClockTime } from '@lib/format/dateTime';
import { formatOffset } from '@lib/format/distance';
import { formatInteger } from '@lib/format/numbers';
import { formatHeadline, formatPlace } from '@lib/format/quakeText';
import { findStrongest } from '@lib/quake/ordering';
import type { Quake } from '@lib/quake/quake';
import type { Clock } from '@lib/time';

import type { NoticePayload } from './noticePayload';
import type { NoticeCriteria } from './noticeSettings';

const MAX_SEPARATE_NOTICES = 3;
const CLOSING_SENTENCE = 'Past event, not a warning.';

export type Notice = { title: string; body: string; payload: NoticePayload; quakes: Quake[] };

/** Returns one summary, or one notice for each event, oldest first. */
export function composeNotices(
  quakes: Quake[],
  criteria: NoticeCriteria,
  fetchedAt: number,
  clock: Clock,
): Notice[] {
  const strongest = findStrongest(quakes);
  if (strongest && quakes.length > MAX_SEPARATE_NOTICES) {
    const title = `${formatInteger(quakes.length)} new events · ${criteria.areaName}`;
    const body = `Strongest: ${formatHeadline(strongest)}, ${formatBody(strongest, criteria, clock)}`;
    return [{ title, body, payload: { kind: 'summary' }, quakes }];
  }
  return [...quakes]
    .sort((first, second) => first.time - second.time)
    .map((quake) => ({
      title: `${formatHeadline(quake)} · ${criteria.areaName}`,
      body: formatBody(quake, criteria, clock),
      payload: { kind: 'quake', quake, fetchedAt },
      quakes: [quake],
    }));
}

function formatBody(quake: Quake, { circle, units }: NoticeCriteria, clock: Clock): string {
  const place = formatPlace(quake.place, units);
  const offset = formatOffset(circle.center, quake, units);
  const time = formatClockTime(quake.time, clock.getTime(), clock.uses24HourFormat());
  return `${place}, ${time}. ${offset} from your area’s centre. ${CLOSING_SENTENCE}`;
}
