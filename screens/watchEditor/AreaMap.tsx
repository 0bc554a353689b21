import { useCallback, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmbeddedMap } from '@components/map/EmbeddedMap';
import { createLocationMarker } from '@components/map/surfaceMarkers';
import { MIN_TOUCH_SIZE } from '@lib/brand/metrics';
import { getCircleShape } from '@lib/geo/circleShape';
import type { LatLon } from '@lib/geo/coordinates';
import type { Circle } from '@lib/geo/sphere';
import type { MapLayout } from '@lib/map/camera';
import { getCircleCamera } from '@lib/map/scopeCamera';

type Props = { circle: Circle; onMovePin(point: LatLon): void; style: StyleProp<ViewStyle> };

export function AreaMap({ circle, onMovePin, style }: Props) {
  const shape = useMemo(() => getCircleShape(circle), [circle]);
  const getCamera = useCallback((layout: MapLayout) => getCircleCamera(circle, layout), [circle]);
  const pin = createLocationMarker(circle.center, 'Centre pin', MIN_TOUCH_SIZE);
  return (
    <EmbeddedMap
      label="Map of the area"
      getCamera={getCamera}
      circle={shape}
      markers={[{ ...pin, testID: 'area-pin', onDragEnd: onMovePin }]}
      onPress={onMovePin}
      style={style}
    />
  );
}
