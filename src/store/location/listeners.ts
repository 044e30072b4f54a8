import { refreshLocation } from './thunks';
import { appForegrounded } from '../appEvents';
import { selectIsPlanLoaded } from '../plan/selectors';
import type { StartListening } from '../types';

/** Refreshes the location on each foreground, and once the plan has loaded after a launch. */
export function addLocationListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      appForegrounded.match(action) || (selectIsPlanLoaded(state) && !selectIsPlanLoaded(previous)),
    effect: (_action, { dispatch }) => dispatch(refreshLocation()),
  });
}
