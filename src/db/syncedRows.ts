// Every local edit of a synced table goes through this module, which marks the row for sync.
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getOverwriteOptions, insertRows } from './insertRows';
import type { SyncedTable } from './schema';
import type { WriteScope } from './scope';

type SyncColumnName = 'userId' | 'updatedAt' | 'deletedAt' | 'isDirty';

/** A row of `Table` without the columns that this module maintains. */
type RowValues<Table extends SyncedTable> = Omit<Table['$inferSelect'], SyncColumnName>;

/** Matches the user's rows that are not tombstones and meet all `conditions`. */
export function matchLiveRows(
  table: SyncedTable,
  userId: string,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(table.userId, userId), isNull(table.deletedAt), ...conditions);
}

/** Inserts `rows`. Each overwrites the row or tombstone that has its key. */
export async function saveRows<Table extends SyncedTable>(
  { db, userId, now }: WriteScope,
  table: Table,
  rows: RowValues<Table>[],
): Promise<void> {
  const syncValues = { userId, updatedAt: now, deletedAt: null, isDirty: true };
  const completeRows = rows.map((row) => ({ ...row, ...syncValues }));
  const { target, set } = getOverwriteOptions(table);
  await insertRows<SQLiteTable>(db, table, completeRows).onConflictDoUpdate({
    target,
    set: { ...set, ...getEditValues(table, now) },
  });
}

/** Sets `values` on the user's live rows that meet `condition`. */
export async function updateRows<Table extends SyncedTable>(
  scope: WriteScope,
  table: Table,
  condition: SQL | undefined,
  values: Partial<RowValues<Table>>,
): Promise<void> {
  await editLiveRows(scope, table, condition, values);
}

/** Turns the user's live rows that meet `condition` into tombstones. */
export async function deleteRows(
  scope: WriteScope,
  table: SyncedTable,
  condition: SQL | undefined,
): Promise<void> {
  await editLiveRows(scope, table, condition, { deletedAt: scope.now });
}

function editLiveRows(
  { db, userId, now }: WriteScope,
  table: SyncedTable,
  condition: SQL | undefined,
  values: object,
) {
  return db
    .update(table)
    .set({ ...values, ...getEditValues(table, now) })
    .where(matchLiveRows(table, userId, condition));
}

/** An edit must win against the version that it replaces, even if the clock has moved back. */
function getEditValues(table: SyncedTable, now: number) {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)`, isDirty: true };
}
