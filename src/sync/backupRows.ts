// The queries of recording backup. The columns of `recordings` are its persistent work queue.
import { and, eq, isNotNull, isNull, ne, not, notInArray, or, type SQL } from 'drizzle-orm';

import { hasBackup, isBackupRow, needsBackup } from './recordingRules';
import { listTableRows, matchKeys, matchVersions, RULES_BY_TABLE } from './tableRules';
import type { Change } from './types';
import { recordings } from '../db/schema';
import type { ReadScope, WriteScope } from '../db/scope';
import { updateRows } from '../db/syncedRows';

type DeviceValues = Partial<typeof recordings.$inferSelect>;

const { id, createdAt, deletedAt, isDirty, localUri, remoteKey, uploadState } = recordings;

const NO_BACKUP: DeviceValues = { remoteKey: null, uploadState: 'local' };

export async function findNextUpload(scope: ReadScope, skippedIds: string[]) {
  const isMissing = or(ne(uploadState, 'uploaded'), isNull(remoteKey));
  const isQueued = and(needsBackup, isNotNull(localUri), isMissing, notInArray(id, skippedIds));
  const [recordingId] = await listRecordingIds(scope, isQueued);
  return recordingId;
}

/** Returns the recordings whose file the server may have and must not keep. */
export function listPendingRemovals(scope: ReadScope): Promise<string[]> {
  // An upload that failed here may have reached the server.
  const mayHaveFile = or(hasBackup, ne(uploadState, 'local'));
  const hasNothingToPush = or(not(hasBackup), eq(isDirty, false));
  return listRecordingIds(scope, and(not(needsBackup), mayHaveFile, hasNothingToPush));
}

export function listDeletedLocalFiles(scope: ReadScope): Promise<string[]> {
  return listRecordingIds(scope, and(isNotNull(deletedAt), isNotNull(localUri)));
}

export function listStartedUploads(scope: ReadScope): Promise<string[]> {
  return listRecordingIds(scope, eq(uploadState, 'uploading'));
}

/** Includes tombstones. Failed uploads come last, so that one cannot block the others. */
export async function listRecordingIds(
  { db, userId }: ReadScope,
  condition?: SQL,
): Promise<string[]> {
  const rows = await db
    .select({ id })
    .from(recordings)
    .where(and(eq(recordings.userId, userId), condition))
    .orderBy(eq(uploadState, 'failed'), createdAt);
  return rows.map((row) => row.id);
}

export async function saveRemoteKey(scope: WriteScope, recordingId: string, key: string) {
  await updateRows(scope, recordings, eq(id, recordingId), {
    remoteKey: key,
    uploadState: 'uploaded',
  });
}

/** Records that the file was deleted, unless the recording was marked again meanwhile. */
export function completeRemoval(scope: WriteScope, recordingId: string) {
  return setDeviceValues(scope, and(eq(id, recordingId), not(needsBackup)), NO_BACKUP);
}

/** Queues another upload of each of `pushedChanges`, whose files the server lacks. */
export async function clearMissingBackups(scope: WriteScope, pushedChanges: Change[]) {
  if (pushedChanges.length === 0) return;
  const rules = RULES_BY_TABLE.recordings;
  const isPushedVersion = matchVersions(rules, scope.userId, listTableRows(pushedChanges, rules));
  await setDeviceValues(scope, isPushedVersion, NO_BACKUP);
}

/** Changes what this device knows of a recording, and leaves nothing to push. */
export function updateDeviceState(scope: WriteScope, recordingId: string, values: DeviceValues) {
  return setDeviceValues(scope, eq(id, recordingId), values);
}

/** Queues every backed-up recording whose audio is on this device for another upload. */
export async function requeueUploads(scope: WriteScope): Promise<void> {
  const isUploadable = and(needsBackup, isNotNull(localUri));
  await setDeviceValues(scope, isUploadable, { uploadState: 'local' });
}

/** Queues another removal of each removed backup that a restored server lists again. */
export async function requeueRemovals(scope: WriteScope, pulledChanges: Change[]): Promise<void> {
  const rules = RULES_BY_TABLE.recordings;
  const backupRows = listTableRows(pulledChanges, rules).filter(isBackupRow);
  if (backupRows.length === 0) return;

  const isObsolete = and(matchKeys(rules, backupRows), not(needsBackup));
  await setDeviceValues(scope, isObsolete, { uploadState: 'uploaded', isDirty: true });
}

/** Makes every recording local, for a user whose files the server has deleted. */
export async function clearBackups(scope: WriteScope): Promise<void> {
  await setDeviceValues(scope, undefined, { ...NO_BACKUP, isMarkedForBackup: false });
}

/** Unlike `updateRows`, this makes no new version of a row, and also applies to tombstones. */
async function setDeviceValues(
  { db, userId }: WriteScope,
  condition: SQL | undefined,
  values: DeviceValues,
): Promise<void> {
  await db
    .update(recordings)
    .set(values)
    .where(and(eq(recordings.userId, userId), condition));
}
