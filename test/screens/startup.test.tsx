import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { BackHandler, Platform } from 'react-native';
import MapView from 'react-native-maps';

import {
  createServices,
  flushUpdates,
  getRowIds,
  pressControl,
  renderApp,
} from '../support/renderApp';

const createFreshInstall = () => createServices({ settings: { disclaimerAccepted: false } });

test('nothing is requested before the first-run notice is accepted', async () => {
  const { feed } = await renderApp(createFreshInstall());
  expect(feed.requestedKeys).toEqual([]);
  await pressControl('I understand');
  expect(feed.requestedKeys).toEqual(['2.5_day']);
});

test('the back button cannot skip the first-run notice', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(createFreshInstall());
  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(false);
  await flushUpdates();
  expect(screen.getByText('I understand')).toBeOnTheScreen();
});

test('unreadable storage shows an error, and a retry finds the settings intact', async () => {
  const services = createServices({ settings: { timeframe: 'week' } });
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(services);
  logError.mockRestore();
  await pressControl('Try again');
  expect(screen.getByText('M2.5+ · Week')).toBeOnTheScreen();
});

test('without a Google Maps key the list works, and only iOS mounts a map', async () => {
  const replacement = jest.replaceProperty(Constants.expoConfig, 'extra', {});
  await renderApp();
  replacement.restore();
  expect(getRowIds()).toHaveLength(3);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
