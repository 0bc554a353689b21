import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useFeed } from '@contexts/FeedContext';
import { usePosition } from '@contexts/PositionContext';
import { useSelection } from '@contexts/SelectionContext';
import { useWatchArea } from '@hooks/useWatchArea';
import { formatDecimal } from '@lib/format/numbers';
import type { LatLon } from '@lib/geo/coordinates';
import { DEFAULT_CENTER } from '@lib/map/scopeCamera';
import { findStrongest } from '@lib/quake/ordering';
import { type Axis, parseCoordinate } from '@lib/watch/parseCoordinate';
import { RADIUS_KM, snapRadius } from '@lib/watch/radius';
import type { WatchAreaDraft } from '@lib/watch/watchArea';

import { type AreaFormValues, resolveAreaForm } from './areaFormResolver';

export type AreaForm = UseFormReturn<AreaFormValues, unknown, WatchAreaDraft>;

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function useAreaForm() {
  const defaultValues = useInitialValues();
  const form: AreaForm = useForm({ defaultValues, resolver: resolveAreaForm, mode: 'onTouched' });
  const [latitude, longitude, radiusKm] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude', 'radiusKm'],
  });
  const lat = useLastValidCoordinate(latitude, 'latitude');
  const lon = useLastValidCoordinate(longitude, 'longitude');
  const circle = useMemo(() => ({ center: { lat, lon }, radiusKm }), [lat, lon, radiusKm]);

  function movePin(point: LatLon) {
    const fields = formatCenter(point);
    form.setValue('latitude', fields.latitude, SET_VALUE_OPTIONS);
    form.setValue('longitude', fields.longitude, SET_VALUE_OPTIONS);
  }

  function setRadius(value: number) {
    form.setValue('radiusKm', snapRadius(value), SET_VALUE_OPTIONS);
  }

  return { form, circle, isNew: defaultValues.name === '', movePin, setRadius };
}

function useInitialValues(): AreaFormValues {
  const area = useWatchArea();
  const { snapshot } = useFeed();
  const { wasLocatedSinceLaunch } = usePosition();
  const { getMapCenter } = useSelection();

  const [values] = useState((): AreaFormValues => {
    if (area) {
      const { name, centerLat, centerLon, radiusKm } = area;
      return { name, latitude: String(centerLat), longitude: String(centerLon), radiusKm };
    }
    // After Near me, the map's centre can be the user's position, which must not be stored.
    const mapCenter = wasLocatedSinceLaunch ? null : getMapCenter();
    const center = mapCenter ?? findStrongest(snapshot?.quakes ?? []) ?? DEFAULT_CENTER;
    return { name: '', ...formatCenter(center), radiusKm: RADIUS_KM.default };
  });
  return values;
}

/** Keeps the pin still while the field holds incomplete text. */
function useLastValidCoordinate(text: string, axis: Axis): number {
  const [lastValid, setLastValid] = useState(0);
  const result = parseCoordinate(text, axis);
  if (result.ok && result.value !== lastValid) setLastValid(result.value);
  return result.ok ? result.value : lastValid;
}

function formatCenter({ lat, lon }: LatLon) {
  return { latitude: formatDecimal(lat, 4), longitude: formatDecimal(lon, 4) };
}
