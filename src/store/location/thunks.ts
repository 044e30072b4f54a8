import { selectLocation } from './selectors';
import { deviceLocated } from './slice';
import type { AppThunk } from '../types';

export type LocateResult = 'located' | 'denied' | 'unavailable';

/** Stores the phone's position, after asking for access if `canPrompt`. A failure changes nothing. */
export function locateDevice({ canPrompt = true } = {}): AppThunk<Promise<LocateResult>> {
  return async (dispatch, getState, { services: { location } }) => {
    const initialLocation = selectLocation(getState());
    const isGranted = await (canPrompt ? location.requestPermission() : location.hasPermission());
    if (!isGranted) return 'denied';

    const coordinates = await location.getCoordinates().catch(() => null);
    if (!coordinates) return 'unavailable';

    // A location that the user typed or removed in the meantime takes precedence.
    if (selectLocation(getState()) === initialLocation) dispatch(deviceLocated(coordinates));
    return 'located';
  };
}

/** Updates an automatic location, and leaves typed coordinates as they are. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectLocation(getState()).isAutomatic) await dispatch(locateDevice({ canPrompt: false }));
  };
}
