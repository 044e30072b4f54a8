import { eq, sql } from 'drizzle-orm';

import { EXPORT_FORMAT, EXPORT_VERSION } from './format';
import type { ReadScope } from '../../db/scope';
import { TABLE_RULES } from '../tableRules';

// A recording's row is of no use without its audio.
const EXPORTED_TABLE_RULES = TABLE_RULES.filter(({ name }) => name !== 'recordings');

/** Returns the user's rows as JSON. Tombstones are included, so that deletions carry over. */
export async function buildExportFile({ db, userId }: ReadScope, exportedAt: number) {
  const tables: Record<string, unknown[]> = {};
  for (const { name, table, sharedFields } of EXPORTED_TABLE_RULES) {
    tables[name] = await db
      .select(sharedFields)
      .from(table)
      .where(eq(table.userId, userId))
      .orderBy(sql`rowid`);
  }
  return JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, tables });
}
