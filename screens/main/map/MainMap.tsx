import { useMemo } from 'react';
import { View } from 'react-native';

import { useSelection } from '@contexts/SelectionContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { createClusterIndex } from '@lib/clustering/clusterIndex';
import { getCircleShape } from '@lib/geo/circleShape';
import type { MapSurface } from '@lib/map/mapSurface';

import type { ScopeResults } from '../useScopeResults';
import type { SelectedQuake } from '../useSelectedQuake';
import type { SheetState } from '../useSheetState';
import { FloatingLayer } from './FloatingLayer';
import { MapButtons } from './MapButtons';
import { useMainCamera } from './useMainCamera';
import { useMainMarkers } from './useMainMarkers';
import { useMapLayout } from './useMapLayout';

type Props = {
  MapSurface: MapSurface;
  results: ScopeResults;
  selected: SelectedQuake | null;
  sheet: SheetState | null;
};

/** The camera state lives here, below MainScreen, so that a pan does not re-render the list. */
export function MainMap({ MapSurface, results, selected, sheet }: Props) {
  const styles = useStyles();
  const { quakes, circle, scope } = results;
  const { setSelection } = useSelection();
  const layout = useMapLayout(sheet);
  const index = useMemo(() => createClusterIndex(quakes), [quakes]);
  const circleShape = useMemo(() => circle && getCircleShape(circle), [circle]);
  const { camera, targetCamera, recordCamera, moveCamera, frameScope, changeZoom } = useMainCamera(
    results,
    selected,
    index,
    layout,
  );
  const { markers, truncatedFrom } = useMainMarkers({
    index,
    camera,
    layout,
    selected,
    moveCamera,
  });

  return (
    <View style={styles.container}>
      <MapSurface
        label="Map of events"
        targetCamera={targetCamera}
        layout={layout}
        markers={markers}
        circle={circleShape}
        onCameraChange={recordCamera}
        onPress={() => setSelection(null)}
      />
      <FloatingLayer scope={scope} layout={layout} sheet={sheet} truncatedFrom={truncatedFrom}>
        <MapButtons scope={scope} zoom={camera.zoom} onZoom={changeZoom} onRecenter={frameScope} />
      </FloatingLayer>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, backgroundColor: colors.map.water },
}));
