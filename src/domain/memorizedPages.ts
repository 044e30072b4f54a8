import type { LocalDate } from './dates';
import type { Rating, Revision } from './entries';

/** A page's latest rating, or `new` if it has none. */
export type Strength = Rating | 'new';

/** A page that the user marked, with the surahs on it that they know. */
export interface MarkedPage {
  page: number;
  surahNumbers: number[];
}

export interface MemorizedPage extends MarkedPage {
  addedAt: LocalDate;
  /** The first date on which the page can be assigned. */
  queueStartDate: LocalDate;
  /** Derived from the page's entries, like `strength`. */
  lastRevisedDate: LocalDate | null;
  strength: Strength;
}

/** Returns `pages` as of the last of `revisions`, which must be in chronological order. */
export function applyRevisions(pages: MemorizedPage[], revisions: Revision[]): MemorizedPage[] {
  if (revisions.length === 0) return pages;
  const latestRevisions = new Map(revisions.map((revision) => [revision.page, revision]));
  return pages.map((page) => {
    const revision = latestRevisions.get(page.page);
    return revision ? { ...page, lastRevisedDate: revision.date, strength: revision.rating } : page;
  });
}
