import { useDeferredValue } from 'react';

import type { SurfaceMarker } from '@lib/map/mapSurface';

const IMMEDIATE_MARKER_COUNT = 30;

/**
 * Mounts the first markers at once and the others in a background render, so that entering a
 * crowded view does not delay the camera. `markers` is memoised and sorted strongest first.
 */
export function useProgressiveMarkers(markers: SurfaceMarker[]): SurfaceMarker[] {
  const mountedKeys = new Set(useDeferredValue(markers).map(({ key }) => key));
  return markers.filter(({ key }, rank) => rank < IMMEDIATE_MARKER_COUNT || mountedKeys.has(key));
}
