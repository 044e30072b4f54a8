import { formatList, formatNumber } from './format';
import { groupPageRanges } from '../domain/pageRanges';

/** Formats page numbers as `602–604, 582`. */
export function formatPageRanges(pages: readonly number[]): string {
  const texts = groupPageRanges(pages).map(({ firstPage, lastPage }) =>
    firstPage === lastPage
      ? formatNumber(firstPage)
      : `${formatNumber(firstPage)}–${formatNumber(lastPage)}`,
  );
  return formatList(texts);
}
