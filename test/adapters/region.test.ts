import { Platform } from 'react-native';

import { convertFromRegion, convertToRegion } from '../../adapters/nativeMap/region';

const REGION = { latitude: 0, longitude: 180, latitudeDelta: 0, longitudeDelta: 22.5 };

test.each([22.5, 22.5 - 360])('a longitudeDelta of %d on 256 pt is zoom 4', (longitudeDelta) => {
  expect(convertFromRegion({ ...REGION, longitudeDelta }, 256).zoom).toBe(4);
});

test('the mean latitude that Android reports is converted to the centre of the view', () => {
  const { lat } = convertFromRegion({ ...REGION, latitude: 30, latitudeDelta: 60 }, 256);
  expect(lat).toBeCloseTo(Platform.OS === 'android' ? 35.26 : 30);
});

test('an extreme camera gives a valid region', () => {
  const region = convertToRegion({ lat: 90, lon: 190, zoom: 1 }, 1366);
  expect(region).toMatchObject({ longitude: -170, longitudeDelta: 359 });
  expect(region.latitude + region.latitudeDelta / 2).toBeLessThan(90);
});
