import { and, desc, eq, isNotNull, or } from 'drizzle-orm';

import { getRecordingFile, type NewRecording, type Recording } from '../../domain/recordings';
import { recordings } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows, updateRows } from '../syncedRows';

const recordingColumns = {
  id: recordings.id,
  page: recordings.page,
  durationSec: recordings.durationSec,
  createdAt: recordings.createdAt,
  localUri: recordings.localUri,
  remoteKey: recordings.remoteKey,
  uploadState: recordings.uploadState,
  isMarkedForBackup: recordings.isMarkedForBackup,
};

/** Returns the recordings that are on this device or in the backup, newest first. */
export function listRecordings(
  { db, userId }: ReadScope,
  { offset, limit }: { offset: number; limit: number },
): Promise<Recording[]> {
  const isReachable = or(isNotNull(recordings.localUri), eq(recordings.isMarkedForBackup, true));
  return db
    .select(recordingColumns)
    .from(recordings)
    .where(matchLiveRows(recordings, userId, isReachable))
    .orderBy(desc(recordings.createdAt))
    .limit(limit)
    .offset(offset);
}

export async function saveRecording(scope: WriteScope, recording: NewRecording): Promise<void> {
  await saveRows(scope, recordings, [
    {
      ...recording,
      localUri: getRecordingFile(recording.id).path,
      remoteKey: null,
      uploadState: 'local',
      isMarkedForBackup: false,
    },
  ]);
}

export async function updateBackupMark(
  scope: WriteScope,
  recordingId: string,
  isMarkedForBackup: boolean,
): Promise<void> {
  const hasId = eq(recordings.id, recordingId);
  await updateRows(scope, recordings, hasId, { isMarkedForBackup });
  if (!isMarkedForBackup) return;

  // Another device may have deleted the earlier upload, so the file is uploaded again.
  const wasUploaded = and(hasId, eq(recordings.uploadState, 'uploaded'));
  await updateRows(scope, recordings, wasUploaded, { uploadState: 'local' });
}

/** The tombstone keeps `remoteKey`, so that the backup can be deleted later. */
export async function deleteRecordingRow(scope: WriteScope, recordingId: string): Promise<void> {
  await deleteRows(scope, recordings, eq(recordings.id, recordingId));
}
