import * as Location from 'expo-location';

import { AppError } from './errors';

// GeolocationPositionError.PERMISSION_DENIED
const BROWSER_DENIED_CODE = 1;
// Only browsers read these. By default they wait for ever, and reuse a position of any age.
const BROWSER_OPTIONS = { maximumAge: 60_000, timeout: 20_000 };

/** Asks for permission if it has not been decided, and returns `{ lat, lng }`. */
export async function getCurrentPosition() {
  // LINE's browser lacks the Permissions API that this needs. There, reading the position asks.
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (permission?.granted === false) {
    throw new AppError({ code: 'location_denied', message: 'location permission was denied' });
  }
  try {
    const { coords } = await Location.getCurrentPositionAsync(BROWSER_OPTIONS);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    const code = error.code === BROWSER_DENIED_CODE ? 'location_denied' : 'location_unavailable';
    throw new AppError({ code, message: error.message });
  }
}
