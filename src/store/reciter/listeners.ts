import { refreshReciters } from './audioThunks';
import { selectReciter } from './selectors';
import { selectIsSignedIn } from '../session/selectors';
import { selectSettings } from '../settings/selectors';
import type { StartListening } from '../types';

/** Fetches the reciters when the account's choice, made on another phone, is not among them. */
export function addReciterListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectSettings(state).reciterId !== selectSettings(previous).reciterId,
    effect: (_action, { dispatch, getState }) => {
      const { reciterId } = selectSettings(getState());
      const isKnown = reciterId === null || reciterId === selectReciter(getState())?.id;
      if (!isKnown && selectIsSignedIn(getState())) dispatch(refreshReciters()).catch(console.warn);
    },
  });
}
