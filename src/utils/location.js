import * as Location from 'expo-location';

import { AppError } from './AppError';

const POSITION_TIMEOUT_MS = 15_000;

function roundCoordinate(degrees) {
  return Math.round(degrees * 100) / 100;
}

/** Asks for permission and resolves to `{lat, lng}`, rounded to two decimals (about 1 km). */
export async function getApproximatePosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new AppError('location_denied');

  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(reject, POSITION_TIMEOUT_MS);
  });
  try {
    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
    const { coords } = await Promise.race([position, timeout]);
    return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  } catch (cause) {
    throw new AppError('location_unavailable', { cause });
  } finally {
    clearTimeout(timer);
  }
}
