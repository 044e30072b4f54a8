import { searchSurahs } from './searchSurahs';
import { toAsciiDigits } from '../domain/digits';
import type { MarkedPage } from '../domain/memorizedPages';

/** Filters `pages` by the first digits of a page number, or by the name of a marked surah. */
export function searchPages<Page extends MarkedPage>(pages: Page[], query: string): Page[] {
  const digits = /0*(\d+)/.exec(toAsciiDigits(query))?.[1];
  if (digits !== undefined) return pages.filter(({ page }) => String(page).startsWith(digits));

  const matchingSurahs = new Set(searchSurahs(query));
  return pages.filter(({ surahNumbers }) =>
    surahNumbers.some((surahNumber) => matchingSurahs.has(surahNumber)),
  );
}
