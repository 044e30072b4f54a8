import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { offsetClock } from './clock';
import { createBrowserFakes } from './createBrowserFakes';
import { getDevSettings } from './devSettings';
import { addDatabaseFaults } from './faults/addDatabaseFaults';
import { addFileFaults } from './faults/addFileFaults';
import { addNetworkFaults } from './faults/addNetworkFaults';
import { addPermissionDenials } from './faults/addPermissionDenials';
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
    ...addNetworkFaults(services),
    ...addPermissionDenials(services),
    clock: offsetClock,
    fileStore: addFileFaults(services.fileStore),
    openSqlConnection: async () => addDatabaseFaults(await services.openSqlConnection()),
  };
}

/** The dev server runs on Metro's host, so a phone on the same network reaches both. */
function getDevServerUrl(): string {
  const metroUrl = isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(metroUrl).hostname}:${getDevSettings().serverPort}`;
}
