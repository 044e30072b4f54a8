import { desc, eq, lt, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '../../domain/dates';
import type { MarkedPage, MemorizedPage, Strength } from '../../domain/memorizedPages';
import { memorizedPages, revisionEntries } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows } from '../syncedRows';

const { page, surahNumbers, addedAt, queueStartDate } = memorizedPages;
const pageColumns = { page, surahNumbers, addedAt, queueStartDate };
const latestEntry = alias(revisionEntries, 'latestEntry');

/** Returns the pages in ascending order, each with its state as of the start of `date`. */
export function listMemorizedPages(
  { db, userId }: ReadScope,
  date: LocalDate,
): Promise<MemorizedPage[]> {
  const latestEntryRowId = db
    .select({ rowId: sql`rowid` })
    .from(revisionEntries)
    .where(
      matchLiveRows(
        revisionEntries,
        userId,
        eq(revisionEntries.page, memorizedPages.page),
        lt(revisionEntries.date, date),
      ),
    )
    .orderBy(desc(revisionEntries.date), desc(revisionEntries.startedAt), desc(sql`rowid`))
    .limit(1);

  return db
    .select({
      ...pageColumns,
      lastRevisedDate: latestEntry.date,
      strength: sql<Strength>`coalesce(${latestEntry.rating}, 'new')`,
    })
    .from(memorizedPages)
    .leftJoin(latestEntry, eq(sql`${latestEntry}.rowid`, latestEntryRowId))
    .where(matchLiveRows(memorizedPages, userId))
    .orderBy(memorizedPages.page);
}

/** Makes `markedPages` the user's pages. A page that is new gets `newPageDates`. */
export async function replaceMemorizedPages(
  scope: WriteScope,
  markedPages: MarkedPage[],
  newPageDates: Pick<MemorizedPage, 'addedAt' | 'queueStartDate'>,
): Promise<void> {
  const storedRows = await scope.db
    .select(pageColumns)
    .from(memorizedPages)
    .where(matchLiveRows(memorizedPages, scope.userId));
  const storedRowsByPage = new Map(storedRows.map((row) => [row.page, row]));

  // Rewriting an unchanged row would undo its removal on another device.
  const changedRows = markedPages.flatMap((markedPage) => {
    const storedRow = storedRowsByPage.get(markedPage.page);
    const isUnchanged = storedRow?.surahNumbers.join() === markedPage.surahNumbers.join();
    return isUnchanged ? [] : [{ ...newPageDates, ...storedRow, ...markedPage }];
  });
  await saveRows(scope, memorizedPages, changedRows);

  const pageNumbers = markedPages.map((markedPage) => markedPage.page);
  await deleteRows(scope, memorizedPages, notInArray(memorizedPages.page, pageNumbers));
}
