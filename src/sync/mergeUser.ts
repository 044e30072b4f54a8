import { eq, getTableColumns, gte, min, notInArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { TABLE_RULES } from './tableRules';
import { getOverwriteOptions } from '../db/insertRows';
import { listPauses } from '../db/repositories/pauses';
import { eraseUser } from '../db/repositories/users';
import {
  memorizedPages,
  pauses,
  revisionEntries,
  scheduleDays,
  type SyncedTable,
} from '../db/schema';
import type { WriteScope } from '../db/scope';
import { deleteRows, matchLiveRows, saveRows, updateRows } from '../db/syncedRows';
import { isPausedOn } from '../domain/schedule/pauses';

/** Moves the rows of `sourceUserId` to the scope's user, and erases the source user. */
export async function mergeUser(scope: WriteScope, sourceUserId: string): Promise<void> {
  for (const { table } of TABLE_RULES) {
    if (table === memorizedPages) await copyMissingPages(scope, sourceUserId);
    else if (table === scheduleDays) await copyScheduleIfMissing(scope, sourceUserId);
    else if (table === pauses) await copyPauses(scope, sourceUserId);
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
  if (!(await findFirstStoredDate(scope))) await copyNewerRows(scope, sourceUserId, scheduleDays);
}

/** Ends each pause at the target's first stored day within it, to keep the target's streak. */
async function copyPauses(scope: WriteScope, sourceUserId: string): Promise<void> {
  const sourceScope = { ...scope, userId: sourceUserId };
  for (const pause of await listPauses(sourceScope)) {
    const resumeDate = await findFirstStoredDate(scope, gte(scheduleDays.date, pause.startDate));
    if (!resumeDate || !isPausedOn([pause], resumeDate)) continue;

    const hasStartDate = eq(pauses.startDate, pause.startDate);
    if (resumeDate === pause.startDate) await deleteRows(sourceScope, pauses, hasStartDate);
    else await updateRows(sourceScope, pauses, hasStartDate, { resumeDate });
  }
  await copyNewerRows(scope, sourceUserId, pauses);
}

async function findFirstStoredDate({ db, userId }: WriteScope, condition?: SQL) {
  const row = await db
    .select({ date: min(scheduleDays.date) })
    .from(scheduleDays)
    .where(matchLiveRows(scheduleDays, userId, condition))
    .get();
  return row?.date;
}

async function copyNewerRows(
  { db, userId }: WriteScope,
  sourceUserId: string,
  table: SyncedTable,
): Promise<void> {
  // A tombstone could delete the target's own row. Entries are the exception: their IDs are
  // random, and the watermark of a stored day counts the deleted ones.
  const isCopied =
    table === revisionEntries ? eq(table.userId, sourceUserId) : matchLiveRows(table, sourceUserId);
  const sourceRows = db
    .select({ ...getTableColumns<SQLiteTable>(table), userId: sql`${userId}`, isDirty: sql`true` })
    .from(table)
    .where(isCopied)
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
