import { between, eq, inArray, lt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import type { Revision } from '../../domain/entries';
import { revisionEntries } from '../schema';
import type { ReadScope } from '../scope';
import { matchLiveRows } from '../syncedRows';

const { page, date, rating, startedAt } = revisionEntries;
const newestFirst = sql`${date} desc, ${startedAt} desc, rowid desc`;

/**
 * Returns the latest revision, up to the end of `recentRange`, of at least each of `pages` that
 * has one. In a long history, a seek for every page would read hundreds of scattered disk blocks.
 * The entries of `recentRange` are adjacent, so only the pages without one there need a seek.
 */
export async function listLatestRevisions(
  scope: ReadScope,
  pages: number[],
  recentRange: DateRange,
): Promise<Revision[]> {
  const recentRevisions = await scanLatestRevisions(scope, recentRange);
  const recentPages = new Set(recentRevisions.map((revision) => revision.page));
  const otherPages = pages.filter((pageNumber) => !recentPages.has(pageNumber));
  if (otherPages.length === 0) return recentRevisions;
  return recentRevisions.concat(
    await seekLatestRevisions(scope, otherPages, recentRange.firstDate),
  );
}

function scanLatestRevisions({ db, userId }: ReadScope, { firstDate, lastDate }: DateRange) {
  // The unary plus keeps SQLite from choosing the page index over the date index.
  const rank = sql`row_number() over (partition by +${page} order by ${newestFirst})`.as('rank');
  const ranked = db
    .select({ page, date, rating, rank })
    .from(revisionEntries)
    .where(matchLiveRows(revisionEntries, userId, between(date, firstDate, lastDate)))
    .as('ranked');
  return db
    .select({ page: ranked.page, date: ranked.date, rating: ranked.rating })
    .from(ranked)
    .where(eq(ranked.rank, 1));
}

function seekLatestRevisions({ db, userId }: ReadScope, pages: number[], endDate: LocalDate) {
  const latestRowId = db
    .select({ rowId: sql`rowid` })
    .from(revisionEntries)
    .where(matchLiveRows(revisionEntries, userId, eq(page, sql`pages.value`), lt(date, endDate)))
    .orderBy(newestFirst)
    .limit(1);
  const rowIds = sql`(select ${latestRowId} from json_each(${JSON.stringify(pages)}) as pages)`;
  return db
    .select({ page, date, rating })
    .from(revisionEntries)
    .where(inArray(sql`rowid`, rowIds));
}
