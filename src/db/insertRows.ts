import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from './createDatabase';

/**
 * Builds an insert of complete `rows`, to await or to extend with a conflict clause.
 * The rows are bound as one JSON parameter, so SQLite's limit on parameters does not apply.
 */
export function insertRows<Table extends SQLiteTable>(
  db: Queryable,
  table: Table,
  rows: Table['$inferSelect'][],
) {
  const fields = Object.values(getTableColumns(table)).map(({ name, dataType }) =>
    dataType === 'json' ? `value -> '${name}'` : `value ->> '${name}'`,
  );
  // Without `where`, SQLite would parse a following `on conflict` as a join constraint.
  return db
    .insert(table)
    .select(
      sql`select ${sql.raw(fields.join())} from json_each(${JSON.stringify(rows)}) where true`,
    );
}

/** Returns the `onConflictDoUpdate` options that overwrite a row with the one being inserted. */
export function getOverwriteOptions(table: SQLiteTable): {
  target: SQLiteColumn[];
  set: Record<string, SQL>;
} {
  const { columns, primaryKeys } = getTableConfig(table);
  const target = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  const assignments = columns
    .filter((column) => !target.includes(column))
    .map(({ name }) => [name, sql`excluded.${sql.identifier(name)}`] as const);
  return { target, set: Object.fromEntries(assignments) };
}
