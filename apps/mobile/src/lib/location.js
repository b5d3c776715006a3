import * as Location from 'expo-location';

import { AppError } from './errors';

/** Asks for permission if it has not been decided, and returns `{ lat, lng }`. */
export async function getCurrentPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) {
    throw new AppError({ code: 'location_denied', message: 'location permission was denied' });
  }
  try {
    const { coords } = await Location.getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (error) {
    throw new AppError({ code: 'location_unavailable', message: error.message });
  }
}
