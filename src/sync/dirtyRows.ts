import { and, count, eq, not, type SQL } from 'drizzle-orm';

import { groupByTable, listTableRows, matchKeys, matchVersions, TABLE_RULES } from './tableRules';
import type { Change, TableRules } from './types';
import type { ReadScope, WriteScope } from '../db/scope';

/** Returns at most `limit` of the changes that the server lacks, other than `skippedChanges`. */
export async function listDirtyChanges(
  { db, userId }: ReadScope,
  limit: number,
  skippedChanges: Change[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const rules of TABLE_RULES) {
    const isSkipped = matchKeys(rules, listTableRows(skippedChanges, rules));
    const rows = await db
      .select(rules.sharedFields)
      .from(rules.table)
      .where(and(matchDirtyRows(rules, userId), not(isSkipped)))
      .limit(limit - changes.length);
    changes.push(...rows.map((row) => ({ table: rules.name, row }) as Change));
  }
  return changes;
}

export async function countDirtyRows({ db, userId }: ReadScope): Promise<number> {
  let totalCount = 0;
  for (const rules of TABLE_RULES) {
    const result = await db
      .select({ rowCount: count() })
      .from(rules.table)
      .where(matchDirtyRows(rules, userId))
      .get();
    totalCount += result?.rowCount ?? 0;
  }
  return totalCount;
}

/** Clears `isDirty` on each row of `pushedChanges` that has not been edited since it was read. */
export async function markRowsClean(
  { db, userId }: WriteScope,
  pushedChanges: Change[],
): Promise<void> {
  for (const [rules, rows] of groupByTable(pushedChanges)) {
    const isPushedVersion = matchVersions(rules, userId, rows);
    await db.update(rules.table).set({ isDirty: false }).where(isPushedVersion);
  }
}

export async function markAllRowsDirty({ db, userId }: WriteScope): Promise<void> {
  for (const { table } of TABLE_RULES) {
    await db.update(table).set({ isDirty: true }).where(eq(table.userId, userId));
  }
}

function matchDirtyRows({ table, isShared }: TableRules, userId: string): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.isDirty, true), isShared);
}
