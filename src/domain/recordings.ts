export const MAX_RECORDING_DURATION_SEC = 30 * 60;

/** A shorter capture is a double tap, and on Android may not be a valid file. */
export const MIN_RECORDING_DURATION_SEC = 1;

export const RECORDING_BIT_RATE = 64_000;
export const MAX_RECORDING_BYTES = (RECORDING_BIT_RATE / 8) * MAX_RECORDING_DURATION_SEC;
export const RECORDING_MIME_TYPE = 'audio/mp4';

export const RECORDINGS_DIRECTORY = { root: 'document', path: 'recordings' } as const;
/** Holds the copy that was last passed to the share sheet. */
export const SHARED_RECORDING_DIRECTORY = { root: 'cache', path: 'shared-recording' } as const;

export const UPLOAD_STATES = ['local', 'uploading', 'uploaded', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export interface Recording {
  id: string;
  page: number;
  durationSec: number;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Relative to the documents directory. `null` for a backup that has not been downloaded. */
  localUri: string | null;
  remoteKey: string | null;
  uploadState: UploadState;
  isMarkedForBackup: boolean;
}

export type NewRecording = Pick<Recording, 'id' | 'page' | 'durationSec' | 'createdAt'>;

/** Returns the recording's location in the file store. Its `path` is the row's `localUri`. */
export function getRecordingFile(recordingId: string) {
  return { ...RECORDINGS_DIRECTORY, path: `${RECORDINGS_DIRECTORY.path}/${recordingId}.m4a` };
}

export type BackupStatus =
  Exclude<UploadState, 'local'> | 'unmarked' | 'signedOut' | 'backupOff' | 'waiting';

export function getBackupStatus(
  { isMarkedForBackup, uploadState }: Pick<Recording, 'isMarkedForBackup' | 'uploadState'>,
  { isSignedIn, isBackupEnabled }: { isSignedIn: boolean; isBackupEnabled: boolean },
): BackupStatus {
  if (!isMarkedForBackup) return 'unmarked';
  if (uploadState === 'uploaded') return 'uploaded';
  if (!isSignedIn) return 'signedOut';
  if (!isBackupEnabled) return 'backupOff';
  return uploadState === 'local' ? 'waiting' : uploadState;
}
