import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { wrapLongitude } from '@lib/geo/coordinates';
import type { SurfaceMarker } from '@lib/map/mapSurface';

type Props = { map: MapLibreMap; marker: SurfaceMarker };

/** Must be rendered directly into the map's canvas container. */
export function BrowserMarker({ map, marker }: Props) {
  const { lat, lon, label, testID, zIndex, view, onPress, onDragEnd } = marker;
  const elementRef = useRef<HTMLButtonElement & HTMLDivElement>(null);
  const isDraggable = onDragEnd !== undefined;

  const handleDragEnd = useEffectEvent((mapMarker: Marker) => {
    const position = mapMarker.getLngLat();
    onDragEnd?.({ lat: position.lat, lon: wrapLongitude(position.lng) });
  });

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return undefined;
    const mapMarker = new Marker({ element, draggable: isDraggable })
      .setLngLat([lon, lat])
      .addTo(map);
    mapMarker.on('dragend', () => handleDragEnd(mapMarker));
    return () => {
      mapMarker.remove();
      // `remove` detaches the element, which React still expects to find in the container.
      map.getCanvasContainer().append(element);
    };
  }, [map, lat, lon, isDraggable]);

  const Tag = onPress ? 'button' : 'div';
  return (
    <Tag
      ref={elementRef}
      className="preview-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-testid={testID}
      onClick={onPress}
      style={{ zIndex }}
    >
      {view}
    </Tag>
  );
}
