import { formatInteger } from '@lib/format/numbers';
import { describeMagnitude, describeQuake } from '@lib/format/speech';
import type { LatLon } from '@lib/geo/coordinates';
import type { SurfaceMarker } from '@lib/map/mapSurface';
import type { Quake } from '@lib/quake/quake';
import type { Units } from '@lib/storage/schemas';

import { getGroupDiameter, GroupMarker } from './GroupMarker';
import { LocationMarker } from './LocationMarker';
import { getFrameSize, type MarkerHighlights } from './MarkerFrame';
import { getQuakeDiameter, QuakeMarker } from './QuakeMarker';

// The position dot is lowest, so that it never intercepts a tap on an event.
const Z_INDEX = { location: 1, magnitudeZero: 100, selected: 300 };

export function createQuakeMarker(
  quake: Quake,
  units: Units,
  highlights: MarkerHighlights = {},
): SurfaceMarker {
  return {
    ...getPlacement(quake, 1, highlights),
    size: getFrameSize(getQuakeDiameter(quake.mag)),
    label: describeQuake(quake, units),
    testID: `quake-marker-${quake.id}`,
    view: <QuakeMarker mag={quake.mag} {...highlights} />,
  };
}

export function createGroupMarker(
  strongest: Quake,
  count: number,
  highlights: MarkerHighlights,
): SurfaceMarker {
  return {
    ...getPlacement(strongest, count, highlights),
    size: getFrameSize(getGroupDiameter(count)),
    label: `Group of ${formatInteger(count)} events. Strongest: ${describeMagnitude(strongest.mag)}`,
    testID: 'quake-group',
    view: <GroupMarker count={count} maxMag={strongest.mag} {...highlights} />,
  };
}

export function createLocationMarker(
  { lat, lon }: LatLon,
  label: string,
  size: number,
): SurfaceMarker {
  const view = <LocationMarker size={size} />;
  return { key: 'location', lat, lon, size, zIndex: Z_INDEX.location, label, view };
}

function getPlacement(
  { id, mag, lat, lon }: Quake,
  count: number,
  { isRecent, isSelected }: MarkerHighlights,
) {
  const key = [id, mag, count, isRecent, isSelected].join(':');
  const zIndex = isSelected
    ? Z_INDEX.selected
    : Z_INDEX.magnitudeZero + Math.round((mag ?? 0) * 10);
  return { key, lat, lon, zIndex };
}
