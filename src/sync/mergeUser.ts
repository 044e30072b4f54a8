import { getTableColumns, notInArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { TABLE_RULES } from './tableRules';
import { getOverwriteOptions } from '../db/insertRows';
import { eraseUser } from '../db/repositories/users';
import { memorizedPages, scheduleDays, type SyncedTable } from '../db/schema';
import type { WriteScope } from '../db/scope';
import { matchLiveRows, saveRows } from '../db/syncedRows';

/**
 * Moves the rows of `sourceUserId` to the scope's user, and erases the source user.
 * The source's tombstones are dropped, so a merge never deletes a row of the target.
 */
export async function mergeUser(scope: WriteScope, sourceUserId: string): Promise<void> {
  for (const { table } of TABLE_RULES) {
    if (table === memorizedPages) await copyMissingPages(scope, sourceUserId);
    else if (table === scheduleDays) await copyScheduleIfMissing(scope, sourceUserId);
    else await copyNewerRows(scope, sourceUserId, table);
  }
  await eraseUser(scope.db, sourceUserId);
}

/** Saves the pages as new edits, so that they win against the target's tombstones. */
async function copyMissingPages(scope: WriteScope, sourceUserId: string): Promise<void> {
  const targetPages = scope.db
    .select({ page: memorizedPages.page })
    .from(memorizedPages)
    .where(matchLiveRows(memorizedPages, scope.userId));
  const isMissing = notInArray(memorizedPages.page, targetPages);
  const missingPages = await scope.db
    .select()
    .from(memorizedPages)
    .where(matchLiveRows(memorizedPages, sourceUserId, isMissing));
  await saveRows(scope, memorizedPages, missingPages);
}

/** Each day is planned from the one before it, so two users' days cannot be mixed. */
async function copyScheduleIfMissing(scope: WriteScope, sourceUserId: string): Promise<void> {
  const targetDay = await scope.db
    .select({ date: scheduleDays.date })
    .from(scheduleDays)
    .where(matchLiveRows(scheduleDays, scope.userId))
    .limit(1)
    .get();
  if (!targetDay) await copyNewerRows(scope, sourceUserId, scheduleDays);
}

async function copyNewerRows(
  { db, userId }: WriteScope,
  sourceUserId: string,
  table: SyncedTable,
): Promise<void> {
  const sourceRows = db
    .select({ ...getTableColumns<SQLiteTable>(table), userId: sql`${userId}`, isDirty: sql`true` })
    .from(table)
    .where(matchLiveRows(table, sourceUserId))
    // Entries that were logged together are listed in the order of their insertion.
    .orderBy(sql`rowid`);
  await db
    .insert<SQLiteTable>(table)
    .select(sourceRows.getSQL())
    .onConflictDoUpdate({
      ...getOverwriteOptions(table),
      setWhere: sql`excluded.updatedAt > ${table.updatedAt}`,
    });
}
