import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@lib/services';
import { MINUTE_MS, SECOND_MS } from '@lib/time';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export const deviceLocation: LocationService = {
  async getPosition({ canPrompt }) {
    try {
      const { status } = canPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
      // iOS reports "denied" for every app while the services are off, so this takes precedence.
      const areServicesOn = await Location.hasServicesEnabledAsync();
      if (!areServicesOn) return { ok: false, failure: 'services-off' };
      return status === 'granted'
        ? await readPositionWithTimeout()
        : { ok: false, failure: 'denied' };
    } catch {
      return { ok: false, failure: 'unavailable' };
    }
  },
};

/** `getCurrentPositionAsync` has no timeout option. */
function readPositionWithTimeout(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ ok: false, failure: 'timeout' }), FIX_TIMEOUT_MS);
    void readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(): Promise<LocationResult> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    }));
  return { ok: true, position: { lat: coords.latitude, lon: coords.longitude } };
}
