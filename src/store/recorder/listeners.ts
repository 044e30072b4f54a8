import { selectHasSaveFailed } from './selectors';
import { checkMicrophonePermission } from './startThunks';
import { retryFailedSaves, stopAndSaveRecording } from './stopThunks';
import { recoverRecordings } from './unsavedFiles';
import { appForegrounded } from '../appEvents';
import { selectIsPlanLoaded } from '../plan/selectors';
import { signedOut } from '../session/slice';
import type { StartListening } from '../types';

export function addRecorderListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      selectIsPlanLoaded(state) && !selectIsPlanLoaded(previous),
    effect: async (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      await dispatch(recoverRecordings()).catch(console.warn);
    },
  });

  // If the session ended because its user was erased, the retry deletes that user's files.
  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(retryFailedSaves()).catch(console.warn),
  });

  // In the phone's settings, the user may have freed storage or changed the permission.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      if (selectHasSaveFailed(getState())) await dispatch(stopAndSaveRecording());
      await dispatch(checkMicrophonePermission());
    },
  });
}
