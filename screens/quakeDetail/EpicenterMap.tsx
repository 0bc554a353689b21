import { useCallback } from 'react';

import { EmbeddedMap } from '@components/map/EmbeddedMap';
import { createQuakeMarker } from '@components/map/surfaceMarkers';
import { useSettings } from '@hooks/useSettings';
import { centerCameraOn, type MapLayout } from '@lib/map/camera';
import type { Quake } from '@lib/quake/quake';

import { detailStyles } from './styles';

const EPICENTER_ZOOM = 4.5;

export function EpicenterMap({ quake }: { quake: Quake }) {
  const { units } = useSettings();
  const getCamera = useCallback(
    (layout: MapLayout) => centerCameraOn(quake, EPICENTER_ZOOM, layout),
    [quake],
  );
  return (
    <EmbeddedMap
      label="Map of the epicentre"
      getCamera={getCamera}
      markers={[{ ...createQuakeMarker(quake, units), testID: 'epicenter-marker' }]}
      isInteractive={false}
      style={detailStyles.map}
    />
  );
}
