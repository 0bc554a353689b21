import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppearance } from '@contexts/AppearanceContext';
import { ANIMATION_DURATION_MS } from '@lib/brand/metrics';
import type { Camera } from '@lib/map/camera';
import type { MapSurfaceProps } from '@lib/map/mapSurface';

/**
 * Implements the camera contract of `MapSurfaceProps` for any map library.
 * `readyCount` is how often the map has reported that it is ready; each report reapplies the camera.
 * Returns the function that the surface calls when its map comes to rest.
 */
export function useCameraSync(
  { targetCamera, layout, onCameraChange }: MapSurfaceProps,
  readyCount: number,
  moveMap: (camera: Camera, durationMs: number) => void,
): (camera: Camera) => void {
  const { isMotionReduced } = useAppearance();
  const currentCamera = useRef(targetCamera);
  const wasReady = useRef(false);

  const applyCamera = useEffectEvent(() => {
    const isAnimated = wasReady.current && !isMotionReduced;
    moveMap(currentCamera.current, isAnimated ? ANIMATION_DURATION_MS : 0);
  });

  useEffect(() => {
    currentCamera.current = targetCamera;
  }, [targetCamera]);

  useEffect(() => {
    if (readyCount > 0) applyCamera();
    wasReady.current = readyCount > 0;
  }, [readyCount, targetCamera, layout]);

  return (camera) => {
    // Until the first move, a map reports its default region.
    if (!wasReady.current) return;
    currentCamera.current = camera;
    onCameraChange?.(camera);
  };
}
