import { memo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';

import { useAppearance } from '@contexts/AppearanceContext';
import { applyOpacity, TINT_OPACITY } from '@lib/brand/colors';
import type { CircleShape } from '@lib/geo/circleShape';

import { convertToLatLng } from './region';

/** Polygons, unlike the library's Circle, match the membership rule at any radius and latitude. */
export const NativeCircle = memo(function NativeCircle({ shape }: { shape: CircleShape }) {
  const { colors } = useAppearance();
  return (
    <>
      {shape.fills.map((points, index) => (
        <Polygon
          key={index}
          coordinates={points.map(convertToLatLng)}
          fillColor={applyOpacity(colors.location, TINT_OPACITY)}
          strokeColor={applyOpacity(colors.location, 0)}
          strokeWidth={0}
        />
      ))}
      {shape.outlines.map((points, index) => (
        <Polyline
          key={index}
          coordinates={points.map(convertToLatLng)}
          strokeColor={colors.location}
          strokeWidth={2}
        />
      ))}
    </>
  );
});
