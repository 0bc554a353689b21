import * as Location from 'expo-location';

import { deviceLocation } from '../../adapters/deviceLocation';

jest.mock('expo-location');

const FIX = { coords: { latitude: 1, longitude: 2 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test('requests a low-accuracy fix', async () => {
  expect(await deviceLocation.getPosition({ canPrompt: true })).toEqual({
    ok: true,
    position: { lat: 1, lon: 2 },
  });
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.Low);
});

test('prefers a last known position of at most five minutes', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);
  await deviceLocation.getPosition({ canPrompt: true });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('does not prompt when canPrompt is false', async () => {
  expect((await deviceLocation.getPosition({ canPrompt: false })).failure).toBe('denied');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect((await deviceLocation.getPosition({ canPrompt: true })).failure).toBe('services-off');
});

test('reports a provider error', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect((await deviceLocation.getPosition({ canPrompt: true })).failure).toBe('unavailable');
});

test.each([
  [14_999, undefined],
  [15_001, 'timeout'],
])('a fix after %d ms gives failure %p', async (delayMs, expectedFailure) => {
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, delayMs, FIX)),
  );
  const request = deviceLocation.getPosition({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(delayMs);
  expect((await request).failure).toBe(expectedFailure);
});
