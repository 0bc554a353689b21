/** Severity bands in ascending order. */
export const BANDS = ['unknown', 'minor', 'light', 'moderate', 'strong', 'major'] as const;
export type Band = (typeof BANDS)[number];

// Compensates for decimal halves whose binary value is slightly below the half.
const ROUNDING_EPSILON = 1e-9;

/**
 * Rounds to one decimal, half away from zero, as USGS does in titles and feed thresholds.
 * The displayed text, the band and every threshold use this value. It is never -0.
 */
export function roundMagnitude(mag: number): number {
  const tenths = Math.round(Math.abs(mag) * 10 + ROUNDING_EPSILON);
  return tenths === 0 ? 0 : (Math.sign(mag) * tenths) / 10;
}

export function getBand(mag: number | null): Band {
  if (mag === null) return 'unknown';
  const rounded = roundMagnitude(mag);
  if (rounded < 2.5) return 'minor';
  if (rounded < 4.5) return 'light';
  if (rounded < 6) return 'moderate';
  if (rounded < 7) return 'strong';
  return 'major';
}

/** `'any'` also admits negative and unknown magnitudes. */
export type MinimumMagnitude = number | 'any';

export function meetsMinimum(mag: number | null, minimum: MinimumMagnitude): boolean {
  return minimum === 'any' || (mag !== null && roundMagnitude(mag) >= minimum);
}
