import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Coordinates } from '../domain/prayer/coordinates';

const POSITION_TIMEOUT_MS = 15_000;

export interface LocationService {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown. Resolves to true if access is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects if location is switched off or no position arrives in time. */
  getCoordinates(): Promise<Coordinates>;
}

export const deviceLocation: LocationService = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  getCoordinates: () =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      // Android's settings dialog would otherwise open on each refresh while location is off.
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timeout));
    }),
};
