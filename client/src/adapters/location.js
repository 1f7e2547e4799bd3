import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { HOUR_MS } from '../constants/time';

// Android's dialog asks for network location, and declining it fails a request that GPS can serve.
const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

function parsePosition({ coords: { latitude, longitude, accuracy } }) {
  return { latitude, longitude, accuracyM: accuracy > 0 ? Math.ceil(accuracy) : null };
}

/** A position is `{ latitude, longitude, accuracyM }`, where `accuracyM` may be null. */
export const location = {
  permission: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },

  isServiceEnabled: () => hasServicesEnabledAsync(),

  /** Returns a recent position or null, without starting the GPS. */
  async getLastKnownPosition() {
    const result = await getLastKnownPositionAsync({ maxAge: HOUR_MS });
    return result && parsePosition(result);
  },

  /** Calls `onPosition` with each fix. Resolves to a subscription with a `remove` method. */
  watchPosition(onPosition) {
    return watchPositionAsync(WATCH_OPTIONS, (result) => onPosition(parsePosition(result)));
  },
};
