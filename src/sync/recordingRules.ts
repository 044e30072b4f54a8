// A recording's row leaves the device only if its audio was uploaded.
import { isNotNull, sql } from 'drizzle-orm';

import type { Change, TableRules } from './types';
import { recordings } from '../db/schema';

const { id, page, durationSec, createdAt, updatedAt, deletedAt } = recordings;
const { remoteKey, localUri, uploadState, isMarkedForBackup } = recordings;

/** Matches the recordings of which the user expects a backup. */
export const needsBackup = sql`(${isMarkedForBackup} and ${deletedAt} is null)`;

/** Matches the recordings that the server is known to have. */
export const hasBackup = sql`(${isNotNull(remoteKey)} or ${uploadState} = 'uploaded')`;

export function isBackupRow(row: Change['row']): boolean {
  return 'remoteKey' in row && row.remoteKey !== null && row.deletedAt === null;
}

export const recordingRules = {
  isShared: hasBackup,

  sharedFields: {
    id,
    page,
    durationSec,
    createdAt,
    // Other devices learn that a backup is removed before its file is deleted.
    remoteKey: sql`case when ${needsBackup} then ${remoteKey} end`,
    updatedAt,
    deletedAt,
  },

  getDeviceValues: (row) => ({
    localUri: null,
    isMarkedForBackup: isBackupRow(row),
    uploadState: isBackupRow(row) ? 'uploaded' : 'local',
  }),

  conflictValues: {
    localUri: sql`${localUri}`,
    // Only another device's upload cancels this device's pending upload or file deletion.
    uploadState: sql`case
      when excluded.isMarkedForBackup and excluded.updatedAt > ${updatedAt} then 'uploaded'
      else ${uploadState} end`,
  },
} satisfies Partial<TableRules>;
