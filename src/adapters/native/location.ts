import * as Location from 'expo-location';
import type { LocationProvider } from '../location';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 10_000;

/** expo-location has no timeout of its own, and can wait indefinitely indoors. */
function getFreshPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

export const nativeLocation: LocationProvider = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return { failure: 'denied' };
    }
    try {
      const recent = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
      const { coords } = recent ?? (await getFreshPosition());
      return { position: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { failure: 'unavailable' };
    }
  },
};
