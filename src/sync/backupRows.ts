// The queries of recording backup. The columns of `recordings` are its persistent work queue.
import { and, eq, isNotNull, not, type SQL } from 'drizzle-orm';

import { isBackupRow, needsBackup } from './recordingRules';
import { listTableRows, matchKeys, RULES_BY_TABLE } from './tableRules';
import type { Change } from './types';
import { recordings } from '../db/schema';
import type { WriteScope } from '../db/scope';

type RecordingRow = typeof recordings.$inferSelect;

/** Queues every backed-up recording whose audio is on this device for another upload. */
export async function requeueUploads(scope: WriteScope): Promise<void> {
  const isUploadable = and(needsBackup, isNotNull(recordings.localUri));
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
  await setDeviceValues(scope, undefined, {
    remoteKey: null,
    uploadState: 'local',
    isMarkedForBackup: false,
  });
}

/** Unlike `updateRows`, this makes no new version of a row, and also applies to tombstones. */
async function setDeviceValues(
  { db, userId }: WriteScope,
  condition: SQL | undefined,
  values: Partial<RecordingRow>,
): Promise<void> {
  await db
    .update(recordings)
    .set(values)
    .where(and(eq(recordings.userId, userId), condition));
}
