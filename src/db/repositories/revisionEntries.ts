import { between, desc, eq, inArray, lte, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import type { Rating, RevisionEntry } from '../../domain/entries';
import { revisionEntries } from '../schema';
import type { ReadScope, WriteScope } from '../scope';
import { deleteRows, matchLiveRows, saveRows, updateRows } from '../syncedRows';

const { id, page, date, startedAt, durationSec, rating, recordingId, mistakes } = revisionEntries;
const entryColumns = { id, page, date, startedAt, durationSec, rating, recordingId, mistakes };

/** Returns the entries dated within `range`, oldest first. */
export function listEntries({ db, userId }: ReadScope, range: DateRange): Promise<RevisionEntry[]> {
  return db
    .select(entryColumns)
    .from(revisionEntries)
    .where(matchLiveRows(revisionEntries, userId, between(date, range.firstDate, range.lastDate)))
    .orderBy(date, startedAt, sql`rowid`);
}

/** Returns at most `limit` entries of one page that are dated up to `lastDate`, newest first. */
export function listPageEntries(
  { db, userId }: ReadScope,
  query: { page: number; lastDate: LocalDate; limit: number },
): Promise<RevisionEntry[]> {
  return db
    .select(entryColumns)
    .from(revisionEntries)
    .where(matchLiveRows(revisionEntries, userId, eq(page, query.page), lte(date, query.lastDate)))
    .orderBy(desc(date), desc(startedAt), desc(sql`rowid`))
    .limit(query.limit);
}

export async function saveEntries(scope: WriteScope, entries: RevisionEntry[]): Promise<void> {
  await saveRows(scope, revisionEntries, entries);
}

export async function updateEntryRating(
  scope: WriteScope,
  entryId: string,
  newRating: Rating,
): Promise<void> {
  await updateRows(scope, revisionEntries, eq(id, entryId), { rating: newRating });
}

export async function deleteEntries(scope: WriteScope, entryIds: string[]): Promise<void> {
  await deleteRows(scope, revisionEntries, inArray(id, entryIds));
}
