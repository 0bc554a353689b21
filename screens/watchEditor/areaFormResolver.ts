import type { FieldErrors, ResolverResult } from 'react-hook-form';

import { parseAreaName } from '@lib/watch/parseAreaName';
import { parseCoordinate } from '@lib/watch/parseCoordinate';
import type { WatchAreaDraft } from '@lib/watch/watchArea';

export type AreaFormValues = {
  name: string;
  latitude: string;
  longitude: string;
  radiusKm: number;
};

export function resolveAreaForm(
  values: AreaFormValues,
): ResolverResult<AreaFormValues, WatchAreaDraft> {
  const name = parseAreaName(values.name);
  const latitude = parseCoordinate(values.latitude, 'latitude');
  const longitude = parseCoordinate(values.longitude, 'longitude');
  if (name.ok && latitude.ok && longitude.ok) {
    const center = { lat: latitude.value, lon: longitude.value };
    return { values: { name: name.value, center, radiusKm: values.radiusKm }, errors: {} };
  }

  const errors: FieldErrors<AreaFormValues> = {};
  if (!name.ok) errors.name = { type: 'validate', message: name.message };
  if (!latitude.ok) errors.latitude = { type: 'validate', message: latitude.message };
  if (!longitude.ok) errors.longitude = { type: 'validate', message: longitude.message };
  return { values: {}, errors };
}
