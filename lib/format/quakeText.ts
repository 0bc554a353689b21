import { roundMagnitude } from '@lib/quake/magnitude';
import type { Quake } from '@lib/quake/quake';
import { getReportUrl } from '@lib/quake/reportUrl';
import type { Units } from '@lib/storage/schemas';

import { formatUtcDateTime } from './dateTime';
import { convertDistance, formatDistance } from './distance';

/** Matches the start of "12 km N of X", "12km N of X", "~12km N of X" and "2 km of X". */
const PLACE_OFFSET_PATTERN = /^(~?)(\d+(?:\.\d+)?) ?km (?:([NSEW]{1,3}) )?of /;

export function formatMagnitude(mag: number | null): string {
  return mag === null ? '?' : roundMagnitude(mag).toFixed(1);
}

export function formatMagnitudeTag(mag: number | null): string {
  return `M${formatMagnitude(mag)}`;
}

/** A negative depth that rounds to 0 is displayed as 0. */
export function formatDepth(depthKm: number, units: Units): string {
  const distance = formatDistance(Math.abs(depthKm), units);
  return convertDistance(depthKm, units) <= -0.5 ? `${distance} above sea level` : distance;
}

/** Converts the leading distance to `units`. Text in any other form is kept. */
export function formatPlace(place: string, units: Units): string {
  const text = place.trim().replace(/\s+/g, ' ');
  const match = PLACE_OFFSET_PATTERN.exec(text);
  if (!match) return text || 'Unnamed location';
  const [offset, approximationSign, distanceKm, direction] = match;
  const distance = approximationSign + formatDistance(Number(distanceKm), units);
  return `${distance} ${direction ? `${direction} of` : 'from'} ${text.slice(offset.length)}`;
}

/** Returns the part after the last comma, which is a country, a state or a region. */
export function formatRegion(place: string, units: Units): string {
  return formatPlace(place.slice(place.lastIndexOf(',') + 1), units);
}

/** Returns null for an earthquake, and for example "Quarry blast" for any other event. */
export function formatEventType({ type }: Quake): string | null {
  const words = type.toLowerCase().replace(/_/g, ' ');
  return words === 'earthquake' ? null : words.charAt(0).toUpperCase() + words.slice(1);
}

/** Rebuilds the USGS title, because `quake.title` can be missing, in km, or contain "-0.0". */
export function formatTitle(quake: Quake, units: Units): string {
  const prefix = joinParts(['M', formatMagnitude(quake.mag), formatEventType(quake)], ' ');
  return `${prefix} - ${formatPlace(quake.place, units)}`;
}

/** Returns, for example, "M4.6 earthquake" or "M1.2 Quarry blast". */
export function formatHeadline(quake: Quake): string {
  const eventType = formatEventType(quake);
  if (quake.mag === null) return `${eventType ?? 'Earthquake'} of unknown magnitude`;
  return `${formatMagnitudeTag(quake.mag)} ${eventType ?? 'earthquake'}`;
}

export function formatShareText(quake: Quake, units: Units): string {
  return [
    `${formatHeadline(quake)}, ${formatPlace(quake.place, units)}`,
    formatUtcDateTime(quake.time),
    getReportUrl(quake),
  ].join('\n');
}

export function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
