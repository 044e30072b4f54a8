import { addListener } from '@reduxjs/toolkit';

import { selectHasSaveFailed, selectRecorder, selectRecorderStatus } from './selectors';
import { recorderActions, type RecorderNotice, type StartedRecording } from './slice';
import { commitUnsavedFile, commitUnsavedFiles, getUnsavedFile } from './unsavedFiles';
import { MAX_RECORDING_DURATION_SEC, MIN_RECORDING_DURATION_SEC } from '../../domain/recordings';
import type { AppDispatch, AppThunk, RootState } from '../types';

export interface StopResult {
  /** `null` if this call found nothing to stop or save. */
  outcome: 'saved' | 'tooShort' | 'captureFailed' | 'saveFailed' | null;
  latestRecordingId: string | null;
}

/**
 * Saves the running recording, or the one whose save failed earlier. It never rejects.
 * `cause` is shown to the user, who did not ask for this stop.
 */
export function stopAndSaveRecording(
  cause: 'interrupted' | 'storageLow' | null = null,
): AppThunk<Promise<StopResult>> {
  return async (dispatch, getState) => {
    while (selectIsTransitioning(getState())) await dispatch(waitForTransition());
    const { started, unsaved } = selectRecorder(getState());
    let outcome: StopResult['outcome'] = null;

    if (started || unsaved) {
      let notice: RecorderNotice | null = null;
      dispatch(recorderActions.saveRequested());
      try {
        if (started) await dispatch(completeCapture(started));
        const durationSec = await dispatch(saveCapture());
        outcome = durationSec === null ? 'tooShort' : 'saved';
        if (outcome === 'saved') notice = cause;
        if (durationSec === MAX_RECORDING_DURATION_SEC) notice = 'limitReached';
      } catch (error) {
        console.warn(error);
        outcome = selectRecorder(getState()).unsaved ? 'saveFailed' : 'captureFailed';
        if (outcome === 'captureFailed') notice = outcome;
      }
      dispatch(recorderActions.recorderStopped(notice));
    }
    return { outcome, latestRecordingId: selectRecorder(getState()).latestRecordingId };
  };
}

/** Saves what is running, and detaches it from the next page's entry. */
export function closeRecorder(): AppThunk<Promise<StopResult>> {
  return async (dispatch) => {
    const result = await dispatch(stopAndSaveRecording());
    dispatch(recorderActions.recorderClosed());
    return result;
  };
}

/**
 * Repeats each failed save, also of an earlier process, and rejects if one fails again.
 * Call it before a merge, which erases the user that an unsaved file belongs to.
 */
export function retryFailedSaves(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasSaveFailed(getState())) {
      const { outcome } = await dispatch(stopAndSaveRecording());
      if (outcome === 'saveFailed') throw new Error('The unsaved recording failed to save again');
    }
    await dispatch(commitUnsavedFiles());
  };
}

/** Stops the recorder, and keeps its file as `unsaved` unless it is too short. */
function completeCapture(started: StartedRecording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStore, recorder } }) => {
    const { uri, durationMs } = await recorder.stop();
    // The recorder's own timer can stop it slightly after the limit.
    const durationSec = Math.min(MAX_RECORDING_DURATION_SEC, Math.floor(durationMs / 1000));
    if (durationSec >= MIN_RECORDING_DURATION_SEC) {
      dispatch(recorderActions.captureCompleted({ ...started, durationSec, uri }));
    } else {
      await fileStore.moveFile(uri, { root: 'cache', path: 'discarded-recording' });
    }
  };
}

/** Gives the `unsaved` file its location and its row. Returns its seconds, or `null` if none. */
function saveCapture(): AppThunk<Promise<number | null>> {
  return async (dispatch, getState, { services: { fileStore } }) => {
    const { unsaved } = selectRecorder(getState());
    if (!unsaved) return null;
    const { uri, ...recording } = unsaved;
    const file = getUnsavedFile(recording);
    // An earlier attempt may have moved the file before its transaction failed.
    if ((await fileStore.getFileSize(file)) === null) await fileStore.moveFile(uri, file);
    await dispatch(commitUnsavedFile(recording));
    dispatch(recorderActions.recordingSaved());
    return recording.durationSec;
  };
}

const selectIsTransitioning = (state: RootState) =>
  ['starting', 'saving'].includes(selectRecorderStatus(state));

function waitForTransition(): AppThunk<Promise<void>> {
  const addAppListener = addListener.withTypes<RootState, AppDispatch>();
  return (dispatch) =>
    new Promise((resolve) => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => !selectIsTransitioning(state),
          effect(_action, { unsubscribe }) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
