import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { wrapLongitude } from '@lib/geo/coordinates';
import type { SurfaceMarker } from '@lib/map/mapSurface';

export function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: SurfaceMarker }) {
  const { lat, lon, label, view } = marker;
  const [mapMarker] = useState(() => createMapMarker(marker));

  const handleClick = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent(() => {
    const position = mapMarker.getLngLat();
    marker.onDragEnd?.({ lat: position.lat, lon: wrapLongitude(position.lng) });
  });

  useLayoutEffect(() => {
    mapMarker.setLngLat([lon, lat]).getElement().setAttribute('aria-label', label);
  }, [mapMarker, lat, lon, label]);

  useLayoutEffect(() => {
    const listeners = new AbortController();
    mapMarker
      .getElement()
      .addEventListener('click', () => handleClick(), { signal: listeners.signal });
    const dragSubscription = mapMarker.on('dragend', () => handleDragEnd());
    mapMarker.addTo(map);
    return () => {
      listeners.abort();
      dragSubscription.unsubscribe();
      mapMarker.remove();
    };
  }, [map, mapMarker]);

  return createPortal(view, mapMarker.getElement());
}

function createMapMarker({ zIndex, testID, onPress, onDragEnd }: SurfaceMarker): Marker {
  const element = document.createElement(onPress ? 'button' : 'div');
  element.className = 'preview-marker';
  element.role = onPress ? 'button' : 'img';
  element.style.zIndex = String(zIndex);
  if (testID) element.dataset.testid = testID;
  return new Marker({ element, draggable: onDragEnd !== undefined });
}
