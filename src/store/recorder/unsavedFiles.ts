import type { StartedRecording } from './slice';
import { saveRecording } from '../../db/repositories/recordings';
import { hasUser } from '../../db/repositories/users';
import { getRecordingFile } from '../../domain/recordings';
import type { FileLocation } from '../../services/fileStore';
import { publishRecordingChange } from '../recordings/thunks';
import type { AppThunk } from '../types';

/** Where expo-audio writes a running capture, on Android and on iOS. */
const CAPTURE_PATHS = ['Audio', 'ExpoAudio'];
const UNSAVED_DIRECTORY: FileLocation = { root: 'document', path: 'unsaved-recordings' };

type UnsavedRecording = StartedRecording & { durationSec: number };

/** The file's name holds the values of its row, because a rename succeeds on a full disk. */
export function getUnsavedFile(recording: UnsavedRecording): FileLocation {
  const { id, userId, page, createdAt, durationSec } = recording;
  const fileName = [id, userId, page, createdAt, durationSec].join('_');
  return { ...UNSAVED_DIRECTORY, path: `${UNSAVED_DIRECTORY.path}/${fileName}` };
}

function parseFileName(fileName: string): UnsavedRecording {
  const [id = '', userId = '', page, createdAt, durationSec] = fileName.split('_');
  return {
    id,
    userId,
    page: Number(page),
    createdAt: Number(createdAt),
    durationSec: Number(durationSec),
  };
}

/**
 * Writes the row of the file at `getUnsavedFile(unsaved)`, and moves it to its final location.
 * Deletes the file instead if its user has been erased.
 */
export function commitUnsavedFile(unsaved: UnsavedRecording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services: { clock, fileStore } }) => {
    const { userId, ...recording } = unsaved;
    const isUserErased = !(await database.read((db) => hasUser(db, userId)));
    if (isUserErased) return fileStore.deleteFile(getUnsavedFile(unsaved));

    const uri = await fileStore.findUri(getUnsavedFile(unsaved));
    if (!uri) throw new Error(`Recording ${recording.id} has no unsaved file`);
    await database.transaction((db) => saveRecording({ db, userId, now: clock.now() }, recording));
    await fileStore.moveFile(uri, getRecordingFile(recording.id));
    dispatch(publishRecordingChange());
  };
}

export function commitUnsavedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStore } }) => {
    for (const fileName of await fileStore.listFileNames(UNSAVED_DIRECTORY)) {
      await dispatch(commitUnsavedFile(parseFileName(fileName)));
    }
  };
}

/** Saves or deletes each file that an earlier process left. Call it before any capture starts. */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileStore } }) => {
    // An MPEG-4 file that was not finalized has no index, and cannot be played.
    for (const path of CAPTURE_PATHS) await fileStore.deleteDirectory({ root: 'document', path });
    await dispatch(commitUnsavedFiles());
  };
}
