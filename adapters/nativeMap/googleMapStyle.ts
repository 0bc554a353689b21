import type { MapStyleElement } from 'react-native-maps';

import { type Palette, PALETTES } from '@lib/brand/colors';

function createGoogleMapStyle({ map }: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: map.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: map.boundary }],
    },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: map.boundary }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createGoogleMapStyle(PALETTES.light),
  dark: createGoogleMapStyle(PALETTES.dark),
};
