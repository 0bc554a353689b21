import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

import { type LatLon, wrapLongitude } from '@lib/geo/coordinates';
import {
  getWorldSize,
  getZoomForSpan,
  MAX_LATITUDE,
  projectLatitude,
  unprojectY,
} from '@lib/geo/mercator';
import type { Camera } from '@lib/map/camera';
import { clampNumber } from '@lib/math';

// At 360°, the region's east and west edges would coincide.
const MAX_LONGITUDE_DELTA = 359;
const LATITUDE_DELTA_RATIO = 0.001;

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

/**
 * Both platforms fit the whole region into the view. A thin strip lets the longitude span alone
 * set the zoom, and never extends past a pole, which would make iOS throw.
 */
export function convertToRegion(camera: Camera, width: number): Region {
  const longitudeDelta = Math.min((360 * width) / getWorldSize(camera.zoom), MAX_LONGITUDE_DELTA);
  return {
    latitude: clampNumber(camera.lat, -MAX_LATITUDE, MAX_LATITUDE),
    longitude: wrapLongitude(camera.lon),
    latitudeDelta: longitudeDelta * LATITUDE_DELTA_RATIO,
    longitudeDelta,
  };
}

export function convertFromRegion(region: Region, width: number): Camera {
  // Android reports east minus west, which is negative when the view crosses 180°.
  const longitudeDelta =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    lat: getCenterLatitude(region),
    lon: wrapLongitude(region.longitude),
    zoom: getZoomForSpan(longitudeDelta / 360, width),
  };
}

/** Android reports the mean of the edge latitudes, which is not the view's centre in Mercator. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS !== 'android') return latitude;
  const top = projectLatitude(latitude + latitudeDelta / 2);
  const bottom = projectLatitude(latitude - latitudeDelta / 2);
  return unprojectY((top + bottom) / 2);
}
