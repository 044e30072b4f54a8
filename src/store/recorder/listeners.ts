import { selectHasSaveFailed } from './selectors';
import { checkMicrophonePermission } from './startThunks';
import { stopAndSaveRecording } from './stopThunks';
import { recoverRecordings } from './unsavedFiles';
import { appForegrounded } from '../appEvents';
import { selectIsPlanLoaded } from '../plan/selectors';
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

  // In the phone's settings, the user may have freed storage or changed the permission.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      if (selectHasSaveFailed(getState())) await dispatch(stopAndSaveRecording());
      await dispatch(checkMicrophonePermission());
    },
  });
}
