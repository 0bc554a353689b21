import { LngLat, Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { useAppearance } from '@contexts/AppearanceContext';
import { useCameraSync } from '@hooks/useCameraSync';
import { wrapLongitude } from '@lib/geo/coordinates';
import { getZoomForSpan, MAX_LATITUDE } from '@lib/geo/mercator';
import { type Camera, type MapLayout, MAX_ZOOM, MIN_ZOOM } from '@lib/map/camera';
import type { MapSurfaceProps } from '@lib/map/mapSurface';
import { clampNumber } from '@lib/math';

import { BrowserMarker } from './BrowserMarker';
import { createMapStyle } from './mapStyle';

// MapLibre's tiles are 512 px wide, so its zoom is one less than the app's.
const ZOOM_OFFSET = 1;

/** The preview's map surface: MapLibre over bundled country outlines, with no tile server. */
export function BrowserMap(props: MapSurfaceProps) {
  const { layout, markers, circle, onPress } = props;
  const { colors } = useAppearance();
  const containerRef = useRef<HTMLDivElement>(null);
  const isStartingMove = useRef(false);
  const appliedLayout = useRef(layout);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportCamera = useCameraSync(props, map ? 1 : 0, (camera, duration) => {
    // `stop` and `resize` emit "moveend" for the old position.
    isStartingMove.current = true;
    map?.stop();
    if (appliedLayout.current !== layout) map?.resize();
    appliedLayout.current = layout;
    isStartingMove.current = false;
    map?.easeTo({ ...convertCamera(camera, layout), duration });
  });

  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) => {
    if (isStartingMove.current) return;
    const { lat, lng } = movedMap.getCenter();
    reportCamera({ lat, lon: wrapLongitude(lng), zoom: movedMap.getZoom() + ZOOM_OFFSET });
  });
  const handleClick = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    const isOnMarker = !(originalEvent.target instanceof HTMLCanvasElement);
    if (!isOnMarker) onPress?.({ lat: lngLat.lat, lon: wrapLongitude(lngLat.lng) });
  });
  const mountMap = useEffectEvent((container: HTMLElement) => createMap(container, props));

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const createdMap = mountMap(containerRef.current);
    createdMap.on('moveend', () => handleMoveEnd(createdMap));
    createdMap.on('click', (event) => handleClick(event));
    createdMap.once('style.load', () => setMap(createdMap));
    return () => createdMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(createMapStyle(colors, circle));
  }, [map, colors, circle]);

  return (
    <>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {map &&
        createPortal(
          markers.map((marker) => <BrowserMarker key={marker.key} map={map} marker={marker} />),
          map.getCanvasContainer(),
        )}
    </>
  );
}

function createMap(
  container: HTMLElement,
  { label, layout, isInteractive = true }: MapSurfaceProps,
) {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    locale: { 'Map.Title': label },
    // The default constraint stops at the map's top edge, which hides polar areas under the controls.
    transformConstrain: (center, zoom) => {
      const minZoom = Math.max(MIN_ZOOM, getZoomForSpan(1, layout.width));
      return {
        center: new LngLat(center.lng, clampNumber(center.lat, -MAX_LATITUDE, MAX_LATITUDE)),
        zoom: clampNumber(zoom, minZoom - ZOOM_OFFSET, MAX_ZOOM - ZOOM_OFFSET),
      };
    },
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    // The `layout` prop drives resizing, together with the padding and the camera.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function convertCamera({ lat, lon, zoom }: Camera, { paddingTop, paddingBottom }: MapLayout) {
  return {
    center: { lat, lon },
    zoom: zoom - ZOOM_OFFSET,
    padding: { top: paddingTop, bottom: paddingBottom, left: 0, right: 0 },
  };
}
