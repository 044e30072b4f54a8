import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { groupByTable } from './tableRules';
import type { Change } from './types';
import { getOverwriteOptions, insertRows } from '../db/insertRows';
import type { WriteScope } from '../db/scope';

/**
 * Stores each change unless the stored row has a later `updatedAt`, and returns the number stored.
 * The server wins a tie, so that all devices agree. A file loses it, so that an import is idempotent.
 */
export async function applyChanges(
  { db, userId }: WriteScope,
  changes: Change[],
  source: 'server' | 'file',
): Promise<number> {
  const isDirty = source === 'file';
  const comparison = sql.raw(source === 'server' ? '>=' : '>');
  let storedCount = 0;

  for (const [{ table, getDeviceValues, conflictValues }, rows] of groupByTable(changes)) {
    const completeRows = rows.map((row) => ({
      ...row,
      ...getDeviceValues?.(row),
      userId,
      isDirty,
    }));
    const { target, set } = getOverwriteOptions(table);
    await insertRows<SQLiteTable>(db, table, completeRows).onConflictDoUpdate({
      target,
      set: { ...set, ...conflictValues },
      setWhere: sql`excluded.updatedAt ${comparison} ${table.updatedAt}`,
    });
    const [rowCount] = await db.get<[number]>(sql`select changes()`);
    storedCount += rowCount;
  }
  return storedCount;
}
