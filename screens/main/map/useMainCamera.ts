import { useCallback, useEffect, useState } from 'react';

import { useFeed } from '@contexts/FeedContext';
import { useSelection } from '@contexts/SelectionContext';
import { useChangeDuringRender } from '@hooks/useChangeDuringRender';
import { getEventCamera } from '@lib/clustering/clusterCamera';
import type { ClusterIndex } from '@lib/clustering/clusterIndex';
import {
  type Camera,
  centerCameraOn,
  getZoomToInclude,
  type MapLayout,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@lib/map/camera';
import {
  getCircleCamera,
  getNearCamera,
  getWorldCamera,
  REGIONAL_ZOOM,
} from '@lib/map/scopeCamera';
import { clampNumber } from '@lib/math';

import type { ScopeResults } from '../useScopeResults';
import type { SelectedQuake } from '../useSelectedQuake';

const NEAREST_EVENT_COUNT = 3;

/** Moves the camera for a new scope or selection, and never for a refresh or a new filter. */
export function useMainCamera(
  results: ScopeResults,
  selected: SelectedQuake | null,
  index: ClusterIndex,
  layout: MapLayout,
) {
  const { selection, setMapCenter } = useSelection();
  const { snapshot } = useFeed();
  const [targetCamera, setTargetCamera] = useState(() => getScopeCamera(results, layout));
  const [camera, setCamera] = useState(targetCamera);

  const moveCamera = useCallback((destination: Camera) => {
    setTargetCamera(destination);
    setCamera(destination);
  }, []);
  const frameScope = () => moveCamera(getScopeCamera(results, layout));

  const scopeKey = JSON.stringify([results.scope, results.circle]);
  const canFrame = canFrameScope(results, snapshot !== null);
  const [framedScopeKey, setFramedScopeKey] = useState(canFrame ? scopeKey : null);
  if (canFrame && scopeKey !== framedScopeKey) {
    setFramedScopeKey(scopeKey);
    frameScope();
  }

  useChangeDuringRender(selection, () => {
    if (!selected) return;
    // A feed that arrives later must not move the camera off the selection.
    setFramedScopeKey(scopeKey);
    moveCamera(getSelectionCamera(selected, index, camera, layout));
  });

  useEffect(() => setMapCenter(camera), [setMapCenter, camera]);

  function changeZoom(delta: number) {
    moveCamera({ ...camera, zoom: clampNumber(camera.zoom + delta, MIN_ZOOM, MAX_ZOOM) });
  }

  return { camera, targetCamera, recordCamera: setCamera, moveCamera, frameScope, changeZoom };
}

function canFrameScope({ scope, isLoading }: ScopeResults, hasFeed: boolean): boolean {
  if (scope === 'watch') return true;
  return scope === 'near' ? !isLoading : hasFeed;
}

function getScopeCamera({ circle, position, quakes, scopeItems }: ScopeResults, layout: MapLayout) {
  if (circle) return getCircleCamera(circle, layout);
  if (!position) return getWorldCamera(quakes, layout);
  const nearest = scopeItems.slice(0, NEAREST_EVENT_COUNT).map((item) => item.quake);
  return getNearCamera(position, nearest, layout);
}

function getSelectionCamera(
  { quake, eventIndex }: SelectedQuake,
  index: ClusterIndex,
  camera: Camera,
  layout: MapLayout,
) {
  // A close zoom that suited the previous place would show a distant event without its context.
  const isInView = getZoomToInclude(camera, [quake], layout) >= camera.zoom;
  const zoom = isInView ? camera.zoom : Math.min(camera.zoom, REGIONAL_ZOOM);
  if (eventIndex < 0) return centerCameraOn(quake, Math.max(zoom, REGIONAL_ZOOM), layout);
  return getEventCamera(index, eventIndex, zoom, layout);
}
