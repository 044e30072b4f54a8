import { notInArray } from 'drizzle-orm';

import { listLatestRevisions } from './latestRevisions';
import { addDays, getTrailingRange, type LocalDate } from '../../domain/dates';
import { applyRevisions, type MarkedPage, type MemorizedPage } from '../../domain/memorizedPages';
import { memorizedPages } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows } from '../syncedRows';

/**
 * Returns the pages in ascending order, each with its state as of the start of `date`.
 * It is fastest if most pages were revised in the `recentDayCount` days before `date`.
 */
export async function listMemorizedPages(
  scope: ReadScope,
  date: LocalDate,
  recentDayCount: number,
): Promise<MemorizedPage[]> {
  const rows = await listPageRows(scope);
  const pageNumbers = rows.map(({ page }) => page);
  const recentRange = getTrailingRange(addDays(date, -1), recentDayCount);
  return applyRevisions(
    rows.map((row) => ({ ...row, lastRevisedDate: null, strength: 'new' })),
    await listLatestRevisions(scope, pageNumbers, recentRange),
  );
}

/** Makes `markedPages` the user's pages. A page that is new gets `newPageDates`. */
export async function replaceMemorizedPages(
  scope: WriteScope,
  markedPages: MarkedPage[],
  newPageDates: Pick<MemorizedPage, 'addedAt' | 'queueStartDate'>,
): Promise<void> {
  const storedRowsByPage = await getRowsByPage(scope);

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

/** Gives each stored page its dates from `pages` if those are earlier. Returns the number changed. */
export async function backdateMemorizedPages(
  scope: WriteScope,
  pages: Pick<MemorizedPage, 'page' | 'addedAt' | 'queueStartDate'>[],
): Promise<number> {
  const storedRowsByPage = await getRowsByPage(scope);
  const changedRows = pages.flatMap(({ page, addedAt, queueStartDate }) => {
    const storedRow = storedRowsByPage.get(page);
    const isEarlier = storedRow && queueStartDate < storedRow.queueStartDate;
    return isEarlier ? [{ ...storedRow, addedAt, queueStartDate }] : [];
  });
  await saveRows(scope, memorizedPages, changedRows);
  return changedRows.length;
}

async function getRowsByPage(scope: ReadScope) {
  return new Map((await listPageRows(scope)).map((row) => [row.page, row]));
}

function listPageRows({ db, userId }: ReadScope) {
  const { page, surahNumbers, addedAt, queueStartDate } = memorizedPages;
  return db
    .select({ page, surahNumbers, addedAt, queueStartDate })
    .from(memorizedPages)
    .where(matchLiveRows(memorizedPages, userId))
    .orderBy(page);
}
