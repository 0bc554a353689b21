import { formatDistance } from '@lib/format/distance';
import { formatCount, formatInteger } from '@lib/format/numbers';
import { joinParts } from '@lib/format/quakeText';
import { isInCircle } from '@lib/geo/sphere';
import { hasCommonId } from '@lib/quake/identity';
import type { Quake } from '@lib/quake/quake';
import type { Units } from '@lib/storage/schemas';

import { findStrongestMeasured } from './feedSummary';

const NEARBY_RADIUS_KM = 100;

export type NearbyActivity = {
  others: Quake[];
  beforeCount: number;
  afterCount: number;
  simultaneousCount: number;
  strongestOther: Quake | null;
};

export function getNearbyActivity(quake: Quake, quakes: readonly Quake[]): NearbyActivity {
  const circle = { center: quake, radiusKm: NEARBY_RADIUS_KM };
  const others = quakes.filter(
    (other) => isInCircle(circle, other) && !hasCommonId(other.ids, quake.ids),
  );
  const beforeCount = others.filter((other) => other.time < quake.time).length;
  const afterCount = others.filter((other) => other.time > quake.time).length;
  return {
    others,
    beforeCount,
    afterCount,
    simultaneousCount: others.length - beforeCount - afterCount,
    strongestOther: findStrongestMeasured(others),
  };
}

export function describeNearbyActivity(activity: NearbyActivity, units: Units): string {
  const { others, beforeCount, afterCount, simultaneousCount } = activity;
  const radius = formatDistance(NEARBY_RADIUS_KM, units);
  if (others.length === 0) return `No other events within ${radius}.`;
  const counts = [
    `${formatInteger(beforeCount)} before this one`,
    simultaneousCount > 0 ? `${formatInteger(simultaneousCount)} at the same time` : null,
    `${formatInteger(afterCount)} after`,
  ];
  return `${formatCount(others.length, 'other event')} within ${radius}: ${joinParts(counts, ', ')}.`;
}
