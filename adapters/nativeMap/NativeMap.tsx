import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type MapViewProps } from 'react-native-maps';

import { useAppearance } from '@contexts/AppearanceContext';
import { useCameraSync } from '@hooks/useCameraSync';
import { useChangeDuringRender } from '@hooks/useChangeDuringRender';
import type { MapSurface, MapSurfaceProps } from '@lib/map/mapSurface';

import { GOOGLE_MAP_STYLES } from './googleMapStyle';
import { NativeCircle } from './NativeCircle';
import { NativeMarker } from './NativeMarker';
import { convertFromLatLng, convertFromRegion, convertToRegion } from './region';

const FIXED_PROPS: MapViewProps = {
  mapType: Platform.OS === 'ios' ? 'mutedStandard' : 'standard',
  moveOnMarkerPress: false,
  pitchEnabled: false,
  rotateEnabled: false,
  showsPointsOfInterests: false,
  // The toolbar offers directions.
  toolbarEnabled: false,
  style: StyleSheet.absoluteFill,
};

/** Returns null in an Android build without a Google Maps key, where mounting a map crashes. */
export function getNativeMapSurface(): MapSurface | null {
  const hasKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'android' && !hasKey ? null : NativeMap;
}

function NativeMap(props: MapSurfaceProps) {
  const { targetCamera, layout, markers, circle, isInteractive = true, onPress } = props;
  const { colorScheme } = useAppearance();
  const mapRef = useRef<MapView>(null);
  // When a covered screen returns, Android restores its saved camera and reports ready again.
  const [readyCount, setReadyCount] = useState(0);
  const padding = { top: layout.paddingTop, bottom: layout.paddingBottom, left: 0, right: 0 };

  // Android applies `userInterfaceStyle` only when the map is created.
  const mapKey = Platform.OS === 'android' ? colorScheme : 'map';
  useChangeDuringRender(mapKey, () => setReadyCount(0));

  const reportCamera = useCameraSync(props, readyCount, (camera, durationMs) =>
    mapRef.current?.animateToRegion(convertToRegion(camera, layout.width), durationMs),
  );

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertFromLatLng(nativeEvent.coordinate));
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <MapView
        key={mapKey}
        {...FIXED_PROPS}
        ref={mapRef}
        accessibilityLabel={props.label}
        initialRegion={convertToRegion(targetCamera, layout.width)}
        mapPadding={readyCount > 0 ? padding : undefined}
        userInterfaceStyle={colorScheme}
        customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={() => setReadyCount((count) => count + 1)}
        onRegionChangeComplete={(region) => reportCamera(convertFromRegion(region, layout.width))}
        onPress={handlePress}
      >
        {circle && <NativeCircle shape={circle} />}
        {markers.map((marker) => (
          <NativeMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
