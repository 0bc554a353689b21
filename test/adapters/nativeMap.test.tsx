import { render, screen } from '@testing-library/react-native';
import { Platform, useColorScheme } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { AppearanceProvider } from '@contexts/AppearanceContext';
import { ServicesContext } from '@contexts/ServicesContext';

import { PHONE_LAYOUT } from '../support/quakes';
import {
  animateToRegion,
  createServices,
  emitMapEvent,
  getLastRegion,
  panMapTo,
} from '../support/renderApp';

const CAMERA = { lat: 10, lon: 20, zoom: 5 };
const services = createServices();
const getMapProps = () => screen.UNSAFE_getByType(MapView).props;

function createSurface(props = {}) {
  return (
    <ServicesContext value={services}>
      <AppearanceProvider>
        <services.MapSurface
          label="Map"
          targetCamera={CAMERA}
          layout={PHONE_LAYOUT}
          markers={[]}
          {...props}
        />
      </AppearanceProvider>
    </ServicesContext>
  );
}

async function renderReadySurface(props?) {
  render(createSurface(props));
  await emitMapEvent('mapReady', {});
}

test('neither padding nor camera is set before the map is ready', () => {
  render(createSurface());
  expect(getMapProps().mapPadding).toBeUndefined();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('once ready, the map gets its padding and the latest camera without animation', async () => {
  render(createSurface());
  screen.rerender(createSurface({ targetCamera: { ...CAMERA, lat: 50 } }));
  await emitMapEvent('mapReady', {});
  expect(getMapProps().mapPadding).toMatchObject({ top: 130, bottom: 422 });
  expect(animateToRegion.mock.calls).toEqual([[expect.objectContaining({ latitude: 50 }), 0]]);
});

test.each([
  [false, 250],
  [true, 0],
])('with reduced motion %p, a move takes %d ms', async (isReduced, expectedDurationMs) => {
  useReducedMotion.mockReturnValue(isReduced);
  await renderReadySurface();
  screen.rerender(createSurface({ targetCamera: { ...CAMERA, zoom: 6 } }));
  expect(animateToRegion).toHaveBeenNthCalledWith(2, expect.anything(), expectedDurationMs);
});

test('a map that reports ready again gets the camera that was requested meanwhile', async () => {
  await renderReadySurface();
  screen.rerender(createSurface({ targetCamera: { ...CAMERA, lat: 50 } }));
  animateToRegion.mockClear();
  await emitMapEvent('mapReady', {});
  expect(getLastRegion().latitude).toBe(50);
});

test('directions, rotation, pitch and position tracking are off', () => {
  render(createSurface());
  expect(getMapProps()).toMatchObject({
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(getMapProps().showsUserLocation).toBeUndefined();
});

test('a marker press is not reported as a map press', async () => {
  const onPress = jest.fn();
  await renderReadySurface({ onPress });
  await emitMapEvent('press', {
    action: 'marker-press',
    coordinate: { latitude: 0, longitude: 0 },
  });
  expect(onPress).not.toHaveBeenCalled();
});

test('a change of theme recreates only the Android map, at the same camera', async () => {
  await renderReadySurface();
  await panMapTo(40, 50, 10);
  const { instance } = screen.UNSAFE_getByType(MapView);
  useColorScheme.mockReturnValue('dark');
  screen.rerender(createSurface({ layout: { ...PHONE_LAYOUT } }));
  await emitMapEvent('mapReady', {});
  expect(screen.UNSAFE_getByType(MapView).instance !== instance).toBe(Platform.OS === 'android');
  expect(getLastRegion().longitude).toBe(50);
});
