import { selectHasSaveFailed } from './selectors';
import { checkMicrophonePermission } from './startThunks';
import { stopAndSaveRecording } from './stopThunks';
import { appForegrounded } from '../appEvents';
import type { StartListening } from '../types';

/** In the phone's settings, the user may have freed storage or changed the permission. */
export function addRecorderListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      if (selectHasSaveFailed(getState())) await dispatch(stopAndSaveRecording());
      await dispatch(checkMicrophonePermission());
    },
  });
}
