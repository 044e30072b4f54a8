import type { Services } from '../../src/services/services';
import { getDevSettings, subscribeToDevSettings } from '../devSettings';

type NetworkServices = Pick<Services, 'connectivity' | 'fetch'>;

/** Returns network services that obey the dev menu's "Offline" switch. */
export function addNetworkFaults({ connectivity, fetch }: NetworkServices): NetworkServices {
  return {
    fetch: async (input, init) => {
      if (getDevSettings().isOffline) throw new TypeError('Network request failed');
      return fetch(input, init);
    },
    connectivity: {
      subscribe(listener) {
        let isDeviceOnline = true;
        const notifyListener = () => listener(isDeviceOnline && !getDevSettings().isOffline);
        const unsubscribeFromSettings = subscribeToDevSettings(notifyListener);
        const unsubscribeFromDevice = connectivity.subscribe((isOnline) => {
          isDeviceOnline = isOnline;
          notifyListener();
        });
        return () => {
          unsubscribeFromSettings();
          unsubscribeFromDevice();
        };
      },
    },
  };
}
