import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { addMicrophoneDenial } from './audio/addMicrophoneDenial';
import { offsetClock } from './clock';
import { createBrowserFakes } from './createBrowserFakes';
import { getDevSettings } from './devSettings';
import { addDiskFullMode } from './diskFullMode';
import { addFileFaults } from './files/addFileFaults';
import { addOfflineMode } from './offlineMode';
import { addLocationDenial } from './prayer/locationDenial';
import { addReadFaults } from './readFaults';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/services';

const isBrowser = Platform.OS === 'web';

/** Returns the platform's services, under the control of the dev menu. */
export function createDevServices(): Services {
  const services = {
    ...createDeviceServices(getDevServerUrl()),
    ...(isBrowser && createBrowserFakes()),
  };
  return {
    ...services,
    ...addOfflineMode(services),
    clock: offsetClock,
    location: addLocationDenial(services.location),
    fileStore: addFileFaults(services.fileStore),
    recorder: addMicrophoneDenial(services.recorder),
    openSqlConnection: async () =>
      addReadFaults(addDiskFullMode(await services.openSqlConnection())),
  };
}

/** The dev server runs on Metro's host, so a phone on the same network reaches both. */
function getDevServerUrl(): string {
  const metroUrl = isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(metroUrl).hostname}:${getDevSettings().serverPort}`;
}
