import { and, between, eq, gt, lt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import { dailyTotals } from '../schema';
import type { ReadScope } from '../scope';

/** Returns each run of consecutive dates with an entry before `endDate`, oldest first. */
export function listEntryDateRuns(
  { db, userId }: ReadScope,
  endDate: LocalDate,
): Promise<DateRange[]> {
  const { date, entryCount } = dailyTotals;
  // Within a run, the day number and the row number rise together.
  const runId = sql`julianday(${date}) - row_number() over (order by ${date})`.as('runId');
  const entryDates = db
    .select({ date, runId })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, userId), lt(date, endDate), gt(entryCount, 0)))
    .as('entryDates');

  return db
    .select({
      firstDate: sql<LocalDate>`min(${entryDates.date})`,
      lastDate: sql<LocalDate>`max(${entryDates.date})`,
    })
    .from(entryDates)
    .groupBy(sql`${entryDates.runId}`)
    .orderBy(sql`${entryDates.runId}`);
}

/** Returns the mean duration of the timed entries in `range` (default: all), or `null` if none. */
export async function getAverageDurationSec(
  { db, userId }: ReadScope,
  range?: DateRange,
): Promise<number | null> {
  const { date, timedDurationSec, timedEntryCount } = dailyTotals;
  const row = await db
    .select({ average: sql<number | null>`total(${timedDurationSec}) / sum(${timedEntryCount})` })
    .from(dailyTotals)
    .where(
      and(eq(dailyTotals.userId, userId), range && between(date, range.firstDate, range.lastDate)),
    )
    .get();
  return row?.average ?? null;
}
