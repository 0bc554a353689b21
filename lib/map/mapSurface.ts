import type { ComponentType, ReactElement } from 'react';

import type { CircleShape } from '@lib/geo/circleShape';
import type { LatLon } from '@lib/geo/coordinates';

import type { Camera, MapLayout } from './camera';

export type SurfaceMarker = LatLon & {
  /** Must change whenever `view` looks different: Android draws each key into a bitmap once. */
  key: string;
  /** Side of the square, centred on the coordinate, that contains `view`. */
  size: number;
  zIndex: number;
  label: string;
  testID?: string;
  view: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: LatLon) => void;
};

export type MapSurfaceProps = {
  label: string;
  /** The map moves to this camera whenever the object's identity changes. */
  targetCamera: Camera;
  /** A change of layout keeps the current camera. */
  layout: MapLayout;
  markers: SurfaceMarker[];
  circle?: CircleShape | null;
  isInteractive?: boolean;
  /** Called when a gesture or an animation ends. */
  onCameraChange?: (camera: Camera) => void;
  onPress?: (position: LatLon) => void;
};

export type MapSurface = ComponentType<MapSurfaceProps>;
