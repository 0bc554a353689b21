import { useMemo } from 'react';

import {
  createGroupMarker,
  createLocationMarker,
  createQuakeMarker,
} from '@components/map/surfaceMarkers';
import { useNow } from '@contexts/ClockContext';
import { usePosition } from '@contexts/PositionContext';
import { useOpenQuake } from '@hooks/useOpenQuake';
import { useSettings } from '@hooks/useSettings';
import { getGroupCamera } from '@lib/clustering/clusterCamera';
import type { ClusterIndex } from '@lib/clustering/clusterIndex';
import { type Cluster, getSeedIndex, getVisibleClusters } from '@lib/clustering/visibleClusters';
import { countRecent } from '@lib/insights/localActivity';
import type { Camera, MapLayout } from '@lib/map/camera';
import type { SurfaceMarker } from '@lib/map/mapSurface';

import type { SelectedQuake } from '../useSelectedQuake';

const POSITION_MARKER_SIZE = 32;

type Options = {
  index: ClusterIndex;
  camera: Camera;
  layout: MapLayout;
  selected: SelectedQuake | null;
  moveCamera(camera: Camera): void;
};

export function useMainMarkers({ index, camera, layout, selected, moveCamera }: Options) {
  const { units } = useSettings();
  const { position } = usePosition();
  const openQuake = useOpenQuake();
  const recentCount = countRecent(index.quakes, useNow());
  const selectedIndex = selected?.eventIndex ?? -1;

  const { clusters, truncatedFrom } = useMemo(
    () => getVisibleClusters(index, camera, layout, selectedIndex),
    [index, camera, layout, selectedIndex],
  );
  const getSeed = (eventIndex: number) => getSeedIndex(index, eventIndex, camera.zoom);
  const selectedSeed = selectedIndex < 0 ? null : getSeed(selectedIndex);
  const recentSeeds = new Set(
    Array.from({ length: recentCount }, (_, eventIndex) => getSeed(eventIndex)),
  );

  function createMarker({ seedIndex, strongest, count, lat, lon }: Cluster): SurfaceMarker {
    const highlights = {
      isRecent: recentSeeds.has(seedIndex),
      isSelected: seedIndex === selectedSeed,
    };
    if (count === 1) {
      return {
        ...createQuakeMarker(strongest, units, highlights),
        lat,
        lon,
        onPress: () => openQuake(strongest),
      };
    }
    return {
      ...createGroupMarker(strongest, count, highlights),
      onPress: () => moveCamera(getGroupCamera(index, seedIndex, camera.zoom, layout)),
    };
  }

  const markers = clusters.map(createMarker);
  if (selected && selectedIndex < 0) {
    const { quake } = selected;
    markers.push({
      ...createQuakeMarker(quake, units, { isSelected: true }),
      onPress: () => openQuake(quake),
    });
  }
  if (position) markers.push(createLocationMarker(position, 'Your position', POSITION_MARKER_SIZE));
  return { markers, truncatedFrom };
}
