import { AppState } from 'react-native';

import { appBackgrounded, appForegrounded, minuteElapsed } from './appEvents';
import { connectivityChanged } from './connectivity/slice';
import type { AppThunk } from './types';

/** Dispatches an action for each device event. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(appForegrounded());
      if (status === 'background') dispatch(appBackgrounded());
    });
    const unsubscribeFromClock = services.clock.subscribeToMinutes(() => dispatch(minuteElapsed()));
    const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) =>
      dispatch(connectivityChanged({ isOnline })),
    );
    return () => {
      appStateSubscription.remove();
      unsubscribeFromClock();
      unsubscribeFromConnectivity();
    };
  };
}
