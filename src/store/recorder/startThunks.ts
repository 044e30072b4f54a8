import { selectElapsedSec, selectHasSaveFailed, selectIsRecorderActive } from './selectors';
import { recorderActions, type RecorderNotice } from './slice';
import { stopAndSaveRecording } from './stopThunks';
import { MAX_RECORDING_BYTES, MAX_RECORDING_DURATION_SEC } from '../../domain/recordings';
import { LOW_STORAGE_BYTES } from '../../domain/storage';
import { closePlayer } from '../reciter/controlThunks';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';

const STORAGE_CHECK_INTERVAL_SEC = 10;

/** Never prompts. A refusal in this run stands until the permission is granted. */
export function checkMicrophonePermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.recorder.getPermission();
    if (permission === 'requestable') return;
    dispatch(recorderActions.permissionChecked({ isGranted: permission === 'granted' }));
  };
}

/** A failure is stored as a notice, and never thrown. */
export function startRecording(page: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, createId, fileStore, recorder } }) => {
    if (selectHasSaveFailed(getState())) await dispatch(stopAndSaveRecording());
    const userId = selectUserId(getState());
    if (!userId || selectIsRecorderActive(getState()) || selectHasSaveFailed(getState())) return;

    const cancelStart = (notice: RecorderNotice | null) =>
      void dispatch(recorderActions.recorderStopped(notice));

    dispatch(recorderActions.startRequested());
    dispatch(closePlayer());
    try {
      const isGranted = await recorder.requestPermission();
      dispatch(recorderActions.permissionChecked({ isGranted }));
      if (!isGranted) return cancelStart(null);
      if (fileStore.getFreeBytes() < MAX_RECORDING_BYTES + LOW_STORAGE_BYTES) {
        return cancelStart('diskFull');
      }
      await recorder.start({
        maxDurationSec: MAX_RECORDING_DURATION_SEC,
        onProgress: (durationMs) => dispatch(handleProgress(durationMs)),
        onEnd: () => void dispatch(stopAndSaveRecording('interrupted')),
      });
      dispatch(
        recorderActions.captureStarted({ id: createId(), userId, page, createdAt: clock.now() }),
      );
    } catch (error) {
      console.warn(error);
      cancelStart('captureFailed');
    }
  };
}

function handleProgress(durationMs: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const elapsedSec = Math.floor(durationMs / 1000);
    if (elapsedSec === selectElapsedSec(getState())) return;
    dispatch(recorderActions.secondElapsed(elapsedSec));

    // An MPEG-4 file is unplayable unless there is free storage to finalize it.
    const isCheckDue = elapsedSec % STORAGE_CHECK_INTERVAL_SEC === 0;
    if (isCheckDue && services.fileStore.getFreeBytes() < LOW_STORAGE_BYTES) {
      void dispatch(stopAndSaveRecording('storageLow'));
    }
  };
}
