import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import MapView from 'react-native-maps';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { MINUTE_MS } from '@lib/time';

import { createStoredItems } from './noticeFixture';
import { NOW } from './quakes';
import { getNativeMapSurface } from '../../adapters/nativeMap/NativeMap';
import { App } from '../../App';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeFeed } from '../fakes/fakeFeed';
import { createFakeNotices } from '../fakes/fakeNotices';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createFeature } from '../fakes/features';

export const PHONE = { x: 0, y: 0, width: 390, height: 844 };
export const TABLET = { x: 0, y: 0, width: 1024, height: 768 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const USER_POSITION = { lat: 35.6812, lon: 139.7671 };

export const FEATURES = [
  createFeature({ id: 'chile', time: NOW - 12 * MINUTE_MS }),
  createFeature({
    id: 'japan',
    time: NOW - 90 * MINUTE_MS,
    mag: 3.1,
    lat: 35.4,
    lon: 140.6,
    place: '12 km N of Example, Japan',
  }),
  createFeature({
    id: 'fiji',
    time: NOW - 180 * MINUTE_MS,
    mag: 6.2,
    lat: -17,
    lon: 179,
    place: 'Fiji region',
  }),
];

export const animateToRegion = jest
  .spyOn(MapView.prototype, 'animateToRegion')
  .mockImplementation();

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function createServices({ features = FEATURES, settings = {}, area = null } = {}) {
  const clock = createFakeClock(NOW);
  return {
    feed: createFakeFeed(clock, features),
    MapSurface: getNativeMapSurface(),
    notices: createFakeNotices(),
    location: { getPosition: jest.fn(async () => ({ ok: true, position: USER_POSITION })) },
    sharing: { shareText: jest.fn(async () => undefined) },
    links: {
      openUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
      openLocationServices: jest.fn(async () => undefined),
    },
    storage: createFakeStorage(createStoredItems({ disclaimerAccepted: true, ...settings }, area)),
    clock,
    display: { getFontScale: () => 1 },
  };
}

function createTree(services, frame) {
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export async function renderApp(services = createServices(), frame = PHONE) {
  render(createTree(services, frame));
  await flushUpdates();
  for (const mapView of screen.UNSAFE_queryAllByType(MapView))
    await emitMapEvent('mapReady', {}, mapView);
  return services;
}

export async function resizeApp(services, frame) {
  screen.rerender(createTree(services, frame));
  await flushUpdates();
}

/** Runs several passes, because an effect can start a promise that schedules another effect. */
export async function flushUpdates(elapsedMs = 0) {
  for (const durationMs of [elapsedMs, 20, 20]) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }
  expect(findStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

/** The test renderer and a browser tolerate a string outside <Text>, but a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(findStringsOutsideText);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function pressTestId(testId) {
  fireEvent.press(screen.getByTestId(testId), { nativeEvent: {}, stopPropagation: jest.fn() });
  await flushUpdates();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function applyFilter(...optionNames) {
  await pressTestId('filter-chip');
  for (const name of optionNames) await pressControl(name, 'radio');
  await pressControl('Apply');
}

/** Emits the event from the native view, so that it passes through the library's JavaScript. */
export async function emitMapEvent(
  eventName,
  nativeEvent,
  mapView = screen.UNSAFE_getAllByType(MapView).at(-1),
) {
  const [nativeView] = mapView.findAll((node) => typeof node.type === 'string');
  const handlerName = `on${eventName[0].toUpperCase()}${eventName.slice(1)}`;
  await act(async () => nativeView.props[handlerName]({ nativeEvent }));
  await flushUpdates();
}

export function panMapTo(latitude, longitude, longitudeDelta) {
  return emitMapEvent('regionChangeComplete', {
    region: { latitude, longitude, longitudeDelta, latitudeDelta: 0 },
  });
}

export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }
  await flushUpdates();
}

export function getRowIds() {
  // FlashList positions recycled rows absolutely, so tree order is not display order.
  const getIndex = (node) => node.props.index ?? getIndex(node.parent);
  return screen
    .queryAllByTestId(/^quake-row-/)
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((row) => row.props.testID.replace('quake-row-', ''));
}

export function getLastRegion() {
  return animateToRegion.mock.lastCall[0];
}
