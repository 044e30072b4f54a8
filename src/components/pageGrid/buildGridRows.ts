import { getJuzPages, getPageJuz } from '../../domain/mushaf/juz';

export interface GridRow {
  kind: 'header' | 'pages';
  juz: number;
  /** A header has all the pages of its juz. */
  pages: number[];
}

/** Flattens the grid into list rows, so that only those on screen are rendered. */
export function buildGridRows(shownPages: readonly number[], columnCount: number): GridRow[] {
  const shownPageSet = new Set(shownPages);
  const juzNumbers = [...new Set(shownPages.map(getPageJuz))].sort((a, b) => a - b);
  return juzNumbers.flatMap((juz) => {
    const pages = getJuzPages(juz).filter((page) => shownPageSet.has(page));
    const rows: GridRow[] = [{ kind: 'header', juz, pages }];
    for (let start = 0; start < pages.length; start += columnCount) {
      rows.push({ kind: 'pages', juz, pages: pages.slice(start, start + columnCount) });
    }
    return rows;
  });
}
