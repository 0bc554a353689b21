import { getBand } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';
import type { Units } from '@lib/storage/schemas';

import { formatRelativeTime } from './dateTime';
import { BAND_LABELS } from './labels';
import { formatDepth, formatEventType, formatMagnitude, formatPlace, joinParts } from './quakeText';

const UNIT_NAMES: Record<string, string> = {
  km: 'kilometre',
  mi: 'mile',
  min: 'minute',
  h: 'hour',
};
const DIRECTION_NAMES: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };
const QUANTITY_PATTERN = /\b(\d[\d,.]{0,12}) (km|min|mi|h)\b(?: ([NESW]{1,3})\b)?/g;

/** Spells out units and compass points, which screen readers would read letter by letter. */
export function expandAbbreviations(text: string): string {
  return text.replace(QUANTITY_PATTERN, (_, amount: string, unit: string, point: string = '') => {
    const unitName = UNIT_NAMES[unit] + (amount === '1' ? '' : 's');
    const direction = [...point].map((letter) => DIRECTION_NAMES[letter]).join('-');
    return joinParts([amount, unitName, direction], ' ');
  });
}

export function describeMagnitude(mag: number | null): string {
  if (mag === null) return 'Magnitude unknown';
  return `Magnitude ${formatMagnitude(mag)}, ${BAND_LABELS[getBand(mag)]}`;
}

export function describeQuake(quake: Quake, units: Units): string {
  const place = expandAbbreviations(formatPlace(quake.place, units));
  return joinParts([describeMagnitude(quake.mag), formatEventType(quake), place], ', ');
}

/** Returns a list row as one sentence. `offset` is the row's distance text, such as "84 km ESE". */
export function describeRow(
  quake: Quake,
  offset: string | null,
  units: Units,
  now: number,
): string {
  const facts = [
    formatRelativeTime(quake.time, now),
    quake.depthKm === null ? null : `depth ${formatDepth(quake.depthKm, units)}`,
    offset && `distance ${offset}`,
  ];
  return `${describeQuake(quake, units)}, ${expandAbbreviations(joinParts(facts, ', '))}`;
}
