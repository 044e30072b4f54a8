import { selectLocation } from './selectors';
import { deviceLocated } from './slice';
import type { AppThunk } from '../types';

export type LocateResult = 'located' | 'denied' | 'unavailable';

/** Asks for location access, then stores the phone's position. A failure changes nothing. */
export function locateDevice(): AppThunk<Promise<LocateResult>> {
  return async (dispatch, _getState, { services }) =>
    (await services.location.requestPermission()) ? dispatch(storeDevicePosition()) : 'denied';
}

/** Updates an automatic location. It never shows a prompt. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectLocation(getState()).isAutomatic && (await services.location.hasPermission())) {
      await dispatch(storeDevicePosition());
    }
  };
}

function storeDevicePosition(): AppThunk<Promise<LocateResult>> {
  return async (dispatch, getState, { services }) => {
    const initialLocation = selectLocation(getState());
    const coordinates = await services.location.getCoordinates().catch(() => null);
    if (!coordinates) return 'unavailable';
    // A location that the user typed or removed in the meantime takes precedence.
    if (selectLocation(getState()) === initialLocation) dispatch(deviceLocated(coordinates));
    return 'located';
  };
}
