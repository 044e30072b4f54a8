import { and, between, count, desc, eq, gt, max, min, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import type { PageCountsByDate } from '../../domain/progress/activity';
import type { VerseMistakes } from '../../domain/progress/entryTotals';
import { surahs } from '../../mushaf/pageIndex';
import { dailyTotals, revisionEntries } from '../schema';
import type { ReadScope } from '../scope';
import { matchLiveRows } from '../syncedRows';

export async function getPageCountsByDate(
  { db, userId }: ReadScope,
  { firstDate, lastDate }: DateRange,
): Promise<PageCountsByDate> {
  const rows = await db
    .select({ date: dailyTotals.date, pageCount: dailyTotals.pageCount })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, userId), between(dailyTotals.date, firstDate, lastDate)));
  return Object.fromEntries(rows.map(({ date, pageCount }) => [date, pageCount]));
}

export async function findFirstEntryDate({ db, userId }: ReadScope): Promise<LocalDate | null> {
  const row = await db
    .select({ date: min(dailyTotals.date) })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, userId), gt(dailyTotals.entryCount, 0)))
    .get();
  return row?.date ?? null;
}

/** Returns the `limit` verses with the most mistake marks in `range`; the latest wins a tie. */
export function listVerseMistakes(
  { db, userId }: ReadScope,
  { firstDate, lastDate }: DateRange,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<VerseMistakes[]> {
  const { page, date, startedAt, mistakes } = revisionEntries;
  const verseKey = sql<string>`json_extract(mistake.value, '$.verseKey')`;
  // Sync and import check only the form of a verse key. The cast reads its leading digits.
  const hasKnownSurah = sql`cast(${verseKey} as integer) <= ${surahs.length}`;
  return db
    .select({ verseKey, page, mistakeCount: count() })
    .from(revisionEntries)
    .crossJoin(sql`json_each(${mistakes}) as mistake`)
    .where(
      matchLiveRows(revisionEntries, userId, between(date, firstDate, lastDate), hasKnownSurah),
    )
    .groupBy(verseKey)
    .orderBy(desc(count()), desc(max(startedAt)))
    .limit(limit);
}
