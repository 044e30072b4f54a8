import { and, eq, gt } from 'drizzle-orm';

import type { MushafPage } from '../../mushaf/bundledPages';
import type { Queryable } from '../createDatabase';
import { getOverwriteOptions } from '../insertRows';
import { pageCache } from '../schema';

const { page, dataVersion, verses, lines, fetchedAt } = pageCache;

export type PageVersion = Pick<MushafPage, 'page' | 'dataVersion'>;

/** Returns the cached copy of a page if its `dataVersion` is higher than that of `version`. */
export async function findNewerPage(db: Queryable, version: PageVersion) {
  const cachedPage = await db
    .select({ page, dataVersion, verses, lines })
    .from(pageCache)
    .where(and(eq(page, version.page), gt(dataVersion, version.dataVersion)))
    .get();
  return (cachedPage as MushafPage | undefined) ?? null;
}

export async function findFetchedAt(db: Queryable, pageNumber: number): Promise<number | null> {
  const row = await db.select({ fetchedAt }).from(pageCache).where(eq(page, pageNumber)).get();
  return row?.fetchedAt ?? null;
}

export async function saveCachedPage(db: Queryable, mushafPage: MushafPage, now: number) {
  await db
    .insert(pageCache)
    .values({ ...mushafPage, fetchedAt: now })
    .onConflictDoUpdate(getOverwriteOptions(pageCache));
}
