import { PAGE_COUNT } from './mushaf/juz';
import { normalizeTypedText } from './typedText';

/** A range of pages that includes both ends. */
interface PageRange {
  firstPage: number;
  lastPage: number;
}

/** Groups each run of consecutive page numbers, and keeps the order of `pages`. */
export function groupPageRanges(pages: readonly number[]): PageRange[] {
  const ranges: PageRange[] = [];
  for (const page of pages) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastPage === page - 1) lastRange.lastPage = page;
    else ranges.push({ firstPage: page, lastPage: page });
  }
  return ranges;
}

/** Returns those of `pages` that lie between the two ends, which may be in either order. */
export function filterPagesBetween(pages: readonly number[], ends: [number, number]): number[] {
  return pages.filter((page) => Math.min(...ends) <= page && page <= Math.max(...ends));
}

/** Returns `null` unless `text` is the number of a page of the Mushaf. */
export function parsePageNumber(text: string): number | null {
  const digits = normalizeTypedText(text);
  const page = Number(digits);
  return /^\d+$/.test(digits) && page >= 1 && page <= PAGE_COUNT ? page : null;
}
