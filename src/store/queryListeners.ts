import { selectHistoryVersion } from './plan/selectors';
import { queryApi } from './queryApi';
import { selectUserId } from './session/selectors';
import type { StartListening } from './types';

/** Keeps cached queries in step with the active user's rows. */
export function addQueryListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) => selectUserId(state) !== selectUserId(previous),
    effect: (_action, { dispatch }) => void dispatch(queryApi.util.resetApiState()),
  });

  startListening({
    predicate: (_action, state, previous) =>
      selectHistoryVersion(state) !== selectHistoryVersion(previous),
    effect: (_action, { dispatch }) => void dispatch(queryApi.util.invalidateTags(['UserData'])),
  });
}
