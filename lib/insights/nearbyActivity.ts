import { isInCircle } from '@lib/geo/sphere';
import { hasCommonId } from '@lib/quake/identity';
import type { Quake } from '@lib/quake/quake';

import { findStrongestMeasured } from './feedSummary';

export const NEARBY_RADIUS_KM = 100;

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
