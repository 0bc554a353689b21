import { useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '@contexts/ServicesContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { RADII } from '@lib/brand/metrics';
import type { Camera, MapLayout } from '@lib/map/camera';
import type { MapSurfaceProps } from '@lib/map/mapSurface';

type Props = Omit<MapSurfaceProps, 'layout' | 'targetCamera'> & {
  /** The map moves whenever this function's identity changes. */
  getCamera(layout: MapLayout): Camera;
  style: StyleProp<ViewStyle>;
};

/** A map inside a card. Renders nothing in a build without a map. */
export function EmbeddedMap({ getCamera, style, ...surfaceProps }: Props) {
  const styles = useStyles();
  const { MapSurface } = useServices();
  const [size, handleLayout] = useMeasuredSize();
  const layout = useMemo(() => size && { ...size, paddingTop: 0, paddingBottom: 0 }, [size]);
  const targetCamera = useMemo(() => layout && getCamera(layout), [layout, getCamera]);

  if (!MapSurface) return null;
  return (
    <View testID="embedded-map" style={[styles.frame, style]} onLayout={handleLayout}>
      {layout && targetCamera && (
        <MapSurface {...surfaceProps} layout={layout} targetCamera={targetCamera} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.map.water,
  },
}));
