import {
  and,
  asc,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  lte,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '../../domain/dates';
import type { EntryWatermark, ScheduleDay } from '../../domain/schedule/types';
import { dailyTotals, pauses, scheduleDays } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { matchLiveRows, saveRows } from '../syncedRows';

const { date, assignedPages, carriedPages, deferredPages, pagesToSkip, cursorPage } = scheduleDays;
const dayColumns = { date, assignedPages, carriedPages, deferredPages, pagesToSkip, cursorPage };

/** Returns the latest day up to `lastDate` whose watermark still matches the entries. */
export function findLatestFreshDay(scope: ReadScope, lastDate: LocalDate) {
  const { lastEntryDate, lastEntryCount } = scheduleDays;
  // With no earlier entry the subquery gives (null, null), and the stored count is 0.
  const isFresh = sql`(${lastEntryDate}, nullif(${lastEntryCount}, 0)) is ${selectWatermark(scope, date)}`;
  return findUnpausedDay(scope, and(lte(date, lastDate), isFresh), desc(date));
}

/** Returns the earliest day up to `lastDate`, whether it is fresh or stale. */
export function findEarliestDay(scope: ReadScope, lastDate: LocalDate) {
  return findUnpausedDay(scope, lte(date, lastDate), asc(date));
}

/**
 * Returns the days after `startDate`, through `lastDate`, that were planned from a history.
 * The day of Setup was not, and must not limit the plan of a history that is imported later.
 */
export function listDaysWithHistory(
  { db, userId }: ReadScope,
  startDate: LocalDate,
  lastDate: LocalDate,
): Promise<ScheduleDay[]> {
  const isInRange = and(gt(date, startDate), lte(date, lastDate));
  const hasHistory = or(
    isNotNull(scheduleDays.lastEntryDate),
    sql`json_array_length(${carriedPages}) > 0`,
  );
  return db
    .select(dayColumns)
    .from(scheduleDays)
    .where(matchLiveRows(scheduleDays, userId, isInRange, hasHistory));
}

/** Returns the watermark for a day that is planned now for `dayDate`. */
export async function getEntryWatermark(
  scope: ReadScope,
  dayDate: LocalDate,
): Promise<EntryWatermark> {
  const watermark = await selectWatermark(scope, dayDate).get();
  return watermark ?? { lastEntryDate: null, lastEntryCount: 0 };
}

export async function saveScheduleDay(
  scope: WriteScope,
  day: ScheduleDay,
  watermark: EntryWatermark,
): Promise<void> {
  await saveRows(scope, scheduleDays, [{ ...day, ...watermark }]);
}

function selectWatermark({ db, userId }: ReadScope, dayDate: LocalDate | SQLiteColumn) {
  return db
    .select({ lastEntryDate: dailyTotals.date, lastEntryCount: dailyTotals.rowCount })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.userId, userId), lt(dailyTotals.date, dayDate)))
    .orderBy(desc(dailyTotals.date))
    .limit(1);
}

async function findUnpausedDay(
  { db, userId }: ReadScope,
  condition: SQL | undefined,
  order: SQL,
): Promise<ScheduleDay | null> {
  const endsLater = or(isNull(pauses.resumeDate), gt(pauses.resumeDate, date));
  const coveringPauses = db
    .select({ startDate: pauses.startDate })
    .from(pauses)
    .where(matchLiveRows(pauses, userId, lte(pauses.startDate, date), endsLater));

  const day = await db
    .select(dayColumns)
    .from(scheduleDays)
    .where(matchLiveRows(scheduleDays, userId, condition, notExists(coveringPauses)))
    .orderBy(order)
    .limit(1)
    .get();
  return day ?? null;
}
