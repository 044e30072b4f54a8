import { recordingQueries } from './queries';
import { deleteRecordingRow, updateBackupMark } from '../../db/repositories/recordings';
import { toLocalDate } from '../../domain/dates';
import {
  getRecordingFile,
  type Recording,
  RECORDING_MIME_TYPE,
  SHARED_RECORDING_DIRECTORY,
} from '../../domain/recordings';
import { downloadRecording } from '../backup/thunks';
import { syncRequested } from '../sync/events';
import type { AppThunk } from '../types';
import { writeUserData } from '../userData/thunks';

/** Refreshes the list and the backup after a local write. */
export function publishRecordingChange(): AppThunk {
  return (dispatch) => {
    dispatch(recordingQueries.util.invalidateTags(['Recordings']));
    dispatch(syncRequested());
  };
}

/** Downloads the backup if the device lacks the file. Rejects if that leaves no file. */
export function loadRecordingUri({ id, remoteKey }: Recording): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services: { fileStore } }) => {
    const file = getRecordingFile(id);
    if (remoteKey !== null && (await fileStore.getFileSize(file)) === null) {
      await dispatch(downloadRecording(id));
    }
    const uri = await fileStore.findUri(file);
    if (!uri) throw new Error(`Recording ${id} has no file`);
    return uri;
  };
}

export function setBackupMark(recording: Recording, isMarked: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Unmarking deletes the backup, which may be the only copy.
    if (!isMarked && recording.remoteKey !== null) await dispatch(loadRecordingUri(recording));
    await dispatch(writeUserData((scope) => updateBackupMark(scope, recording.id, isMarked)));
    dispatch(publishRecordingChange());
  };
}

export function deleteRecording(recordingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // The file goes first, which frees the storage that the transaction needs on a full disk.
    await services.fileStore.deleteFile(getRecordingFile(recordingId));
    try {
      await dispatch(writeUserData((scope) => deleteRecordingRow(scope, recordingId)));
    } finally {
      dispatch(publishRecordingChange());
    }
  };
}

/** Shares a copy that is named by page and date, since the stored file is named by its ID. */
export function shareRecording(recording: Recording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStore, sharing } }) => {
    const uri = await dispatch(loadRecordingUri(recording));
    const fileName = `dawr-page-${recording.page}-${toLocalDate(recording.createdAt)}.m4a`;
    // The receiving app may read its copy after the share sheet closes, so the next share deletes it.
    await fileStore.deleteDirectory(SHARED_RECORDING_DIRECTORY);
    const copy = {
      ...SHARED_RECORDING_DIRECTORY,
      path: `${SHARED_RECORDING_DIRECTORY.path}/${fileName}`,
    };
    await sharing.shareFile(await fileStore.copyFile(uri, copy), RECORDING_MIME_TYPE);
  };
}
