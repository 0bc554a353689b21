import { memo } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { SurfaceMarker } from '@lib/map/mapSurface';

import { convertFromLatLng, convertToLatLng } from './region';

// Apple Maps ignores `anchor` and centres the view by default.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const NativeMarker = memo(function NativeMarker({ marker }: { marker: SurfaceMarker }) {
  const { size, view, testID, zIndex, onPress, onDragEnd } = marker;
  return (
    <Marker
      coordinate={convertToLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={(event) => onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      <View testID={testID} collapsable={false} style={{ width: size, height: size }}>
        {view}
      </View>
    </Marker>
  );
});
