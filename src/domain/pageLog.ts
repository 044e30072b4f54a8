// Rules for logging pages that were revised without the reader.
import type { PageRating, Rating } from './entries';
import type { SelectionState } from './mushaf/selection';

/** The ratings, by page, that differ from the common one. */
export type RatingExceptions = Partial<Record<number, Rating>>;

const NEXT_EXCEPTION = { none: 'weak', weak: 'okay', okay: 'strong', strong: undefined } as const;

export function getGroupState(selection: ReadonlySet<number>, pages: number[]): SelectionState {
  const selectedCount = pages.filter((page) => selection.has(page)).length;
  if (selectedCount === 0) return 'none';
  return selectedCount === pages.length ? 'all' : 'some';
}

/** Deselects `pages` if all are selected, and otherwise selects them. The result is ascending. */
export function togglePages(selectedPages: number[], pages: number[]): number[] {
  const selection = new Set(selectedPages);
  if (getGroupState(selection, pages) === 'all') pages.forEach((page) => selection.delete(page));
  else pages.forEach((page) => selection.add(page));
  return [...selection].sort((a, b) => a - b);
}

/** Moves the page's exception one step through Weak, Okay, Strong and none. */
export function cycleException(exceptions: RatingExceptions, page: number): RatingExceptions {
  return { ...exceptions, [page]: NEXT_EXCEPTION[exceptions[page] ?? 'none'] };
}

export function listPageRatings(
  pages: number[],
  commonRating: Rating,
  exceptions: RatingExceptions,
): PageRating[] {
  return pages.map((page) => ({ page, rating: exceptions[page] ?? commonRating }));
}
