import { clampNumber } from '@lib/math';

export const RADIUS_KM = { min: 10, max: 2000, step: 10, default: 300 };

/** The native sliders report floating-point values that are only close to a step. */
export function snapRadius(radiusKm: number): number {
  const { min, max, step } = RADIUS_KM;
  return clampNumber(Math.round(radiusKm / step) * step, min, max);
}
