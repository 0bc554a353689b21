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
import { getSeedIndex, getVisibleClusters } from '@lib/clustering/visibleClusters';
import { countRecent } from '@lib/insights/localActivity';
import type { Camera, MapLayout } from '@lib/map/camera';
import type { SurfaceMarker } from '@lib/map/mapSurface';

import { useProgressiveMarkers } from './useProgressiveMarkers';
import type { SelectedQuake } from '../useSelectedQuake';

const POSITION_MARKER_SIZE = 32;

type Options = {
  index: ClusterIndex;
  camera: Camera;
  layout: MapLayout;
  selected: SelectedQuake | null;
  moveCamera(camera: Camera): void;
};

export function useMainMarkers(options: Options) {
  const { units } = useSettings();
  const { position } = usePosition();
  const openQuake = useOpenQuake();
  const { clusterMarkers, truncatedFrom } = useClusterMarkers(options);

  const markers = [...useProgressiveMarkers(clusterMarkers)];
  if (options.selected?.eventIndex === -1) {
    const { quake } = options.selected;
    markers.push({
      ...createQuakeMarker(quake, units, { isSelected: true }),
      onPress: () => openQuake(quake),
    });
  }
  if (position) markers.push(createLocationMarker(position, 'Your position', POSITION_MARKER_SIZE));
  return { markers, truncatedFrom };
}

function useClusterMarkers({ index, camera, layout, selected, moveCamera }: Options) {
  const { units } = useSettings();
  const openQuake = useOpenQuake();
  const recentCount = countRecent(index.quakes, useNow());
  const selectedIndex = selected?.eventIndex ?? -1;

  return useMemo(() => {
    const { clusters, truncatedFrom } = getVisibleClusters(index, camera, layout, selectedIndex);
    const getSeed = (eventIndex: number) => getSeedIndex(index, eventIndex, camera.zoom);
    const selectedSeed = selectedIndex < 0 ? null : getSeed(selectedIndex);
    const recentSeeds = new Set(Array.from({ length: recentCount }, (_, rank) => getSeed(rank)));

    const clusterMarkers = clusters.map((cluster): SurfaceMarker => {
      const { seedIndex: seed, strongest, count, lat, lon } = cluster;
      const highlights = { isRecent: recentSeeds.has(seed), isSelected: seed === selectedSeed };
      if (count === 1) {
        const onPress = () => openQuake(strongest);
        return { ...createQuakeMarker(strongest, units, highlights), lat, lon, onPress };
      }
      const onPress = () => moveCamera(getGroupCamera(index, seed, camera.zoom, layout));
      return { ...createGroupMarker(strongest, count, highlights), onPress };
    });
    return { clusterMarkers, truncatedFrom };
  }, [index, camera, layout, selectedIndex, recentCount, units, openQuake, moveCamera]);
}
