import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { recordingRules } from './recordingRules';
import type { Change, TableRules } from './types';
import type { SyncedTableName } from '../db/schema';
import * as tables from '../db/schema/syncedTables';

function createRules(name: SyncedTableName, keyColumn: SQLiteColumn): TableRules {
  const { userId, isDirty, ...sharedFields } = getTableColumns(tables[name]);
  return { name, table: tables[name], keyColumn, sharedFields };
}

/** A table that is added to the schema does not compile until it has an entry here. */
export const RULES_BY_TABLE: Record<SyncedTableName, TableRules> = {
  settings: createRules('settings', tables.settings.key),
  memorizedPages: createRules('memorizedPages', tables.memorizedPages.page),
  pauses: createRules('pauses', tables.pauses.startDate),
  revisionEntries: createRules('revisionEntries', tables.revisionEntries.id),
  scheduleDays: createRules('scheduleDays', tables.scheduleDays.date),
  recordings: { ...createRules('recordings', tables.recordings.id), ...recordingRules },
  coachMessages: createRules('coachMessages', tables.coachMessages.id),
};

export const TABLE_RULES = Object.values(RULES_BY_TABLE);

/** Omits the tables without a change, and those that only a later version of the app has. */
export function groupByTable(changes: Change[]): [TableRules, Change['row'][]][] {
  return TABLE_RULES.flatMap((rules) => {
    const rows = listTableRows(changes, rules);
    return rows.length > 0 ? [[rules, rows]] : [];
  });
}

export function listTableRows(changes: Change[], { name }: TableRules): Change['row'][] {
  return changes.filter(({ table }) => table === name).map(({ row }) => row);
}

export function getRowKey({ keyColumn }: TableRules, row: Record<string, unknown>): unknown {
  return row[keyColumn.name];
}

/** Matches the stored rows that have the key of one of `rows`. */
export function matchKeys(rules: TableRules, rows: Change['row'][]): SQL {
  const keysJson = JSON.stringify(rows.map((row) => getRowKey(rules, row)));
  return sql`(${rules.keyColumn} in (select value from json_each(${keysJson})))`;
}

/** Matches the user's stored rows that have the key and the `updatedAt` of one of `rows`. */
export function matchVersions(rules: TableRules, userId: string, rows: Change['row'][]): SQL {
  const { table, keyColumn } = rules;
  const versionsJson = JSON.stringify(rows.map((row) => [getRowKey(rules, row), row.updatedAt]));
  return sql`((${table.userId}, ${keyColumn}, ${table.updatedAt})
    in (select ${userId}, value ->> 0, value ->> 1 from json_each(${versionsJson})))`;
}
