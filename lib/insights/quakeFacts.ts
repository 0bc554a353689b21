import { formatLocalDateTime, formatUtcDateTime } from '@lib/format/dateTime';
import { convertDistance, formatDistance, formatOffset } from '@lib/format/distance';
import { formatDecimal, formatInteger } from '@lib/format/numbers';
import { formatMagnitude, joinParts } from '@lib/format/quakeText';
import type { LatLon } from '@lib/geo/coordinates';
import { isInCircle } from '@lib/geo/sphere';
import type { Quake } from '@lib/quake/quake';
import type { Units, WatchArea } from '@lib/storage/schemas';
import { getAreaCircle } from '@lib/watch/watchArea';

export type Fact = { label: string; value: string; note?: string; isMonospace?: boolean };

const INTERMEDIATE_DEPTH_KM = 70;
const DEEP_DEPTH_KM = 300;

/** The first pattern that matches `magType` applies. */
const MAGNITUDE_TYPE_NOTES: [RegExp, string][] = [
  [/^mw/i, 'Moment magnitude: from the size of the fault and how far it slipped.'],
  [/^(mb_?lg|mlg)/i, 'Regional magnitude: from short waves that travel along the crust.'],
  [/^mb/i, 'Body-wave magnitude: from the first waves to reach distant stations.'],
  [/^ml/i, 'Local (Richter) magnitude: from the largest swing at nearby stations.'],
  [/^md/i, 'Duration magnitude: from how long the recorded shaking lasted.'],
  [/^ms/i, 'Surface-wave magnitude: from slow waves along the Earth’s surface.'],
  [/./, 'The letters name the method that the reporting network used.'],
];

export function getTimeFacts(quake: Quake, uses24Hour: boolean): Fact[] {
  return [
    { label: 'Local time', value: formatLocalDateTime(quake.time, uses24Hour) },
    { label: 'UTC time', value: formatUtcDateTime(quake.time) },
  ];
}

export function getDistanceFacts(
  quake: Quake,
  position: LatLon | null,
  area: WatchArea | null,
  units: Units,
): Fact[] {
  const facts: Fact[] = [];
  if (position)
    facts.push({ label: 'Distance from you', value: formatOffset(position, quake, units) });
  const circle = area && getAreaCircle(area);
  if (circle && isInCircle(circle, quake)) {
    facts.push({
      label: 'Distance from area centre',
      value: formatOffset(circle.center, quake, units),
    });
  }
  return facts;
}

export function getLocationFacts(quake: Quake, units: Units): Fact[] {
  return [
    { label: 'Depth', ...describeDepth(quake.depthKm, units) },
    { label: 'Latitude', value: formatDecimal(quake.lat, 4), isMonospace: true },
    { label: 'Longitude', value: formatDecimal(quake.lon, 4), isMonospace: true },
  ];
}

export function getRecordFacts(quake: Quake, uses24Hour: boolean): Fact[] {
  const status =
    quake.status === 'reviewed'
      ? { value: 'Reviewed', note: 'A person has checked this event.' }
      : { value: 'Automatic', note: 'Not yet checked by a person, so the figures may change.' };
  return [
    getMagnitudeFact(quake),
    {
      label: 'Significance',
      value: formatInteger(quake.sig),
      note: 'A 0–1000+ score from magnitude, felt reports and impact. Over 600 is significant.',
    },
    { label: 'Status', ...status },
    { label: 'Last updated', value: formatLocalDateTime(quake.updated, uses24Hour) },
  ];
}

function getMagnitudeFact({ mag, magType }: Quake): Fact {
  if (mag === null) return { label: 'Magnitude', value: 'Unknown' };
  return {
    label: 'Magnitude',
    value: joinParts([formatMagnitude(mag), magType], ' '),
    note: MAGNITUDE_TYPE_NOTES.find(([pattern]) => pattern.test(magType))?.[1],
    isMonospace: true,
  };
}

function describeDepth(depthKm: number | null, units: Units): Omit<Fact, 'label'> {
  if (depthKm === null) return { value: 'Unknown' };
  const depth = `${formatDecimal(convertDistance(Math.abs(depthKm), units), 1)} ${units}`;
  const shallowLimit = formatDistance(INTERMEDIATE_DEPTH_KM, units);
  const deepLimit = formatDistance(DEEP_DEPTH_KM, units);
  if (depthKm < 0) {
    return { value: `${depth} above sea level`, note: 'Depth is counted from sea level.' };
  }
  if (depthKm < INTERMEDIATE_DEPTH_KM) {
    return { value: depth, note: `Shallow: less than ${shallowLimit} down.` };
  }
  if (depthKm < DEEP_DEPTH_KM) {
    return { value: depth, note: `Intermediate: ${shallowLimit} to ${deepLimit} down.` };
  }
  return { value: depth, note: `Deep: ${deepLimit} or more down.` };
}
