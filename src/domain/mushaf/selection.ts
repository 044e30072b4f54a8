import type { MarkedPage } from '../memorizedPages';

/** The marked surah numbers by page. A page with no marked surah has no key. */
export type PageSelection = ReadonlyMap<number, number[]>;

export type SelectionState = 'none' | 'some' | 'all';

export function createSelection(portions: readonly MarkedPage[]): PageSelection {
  return new Map(portions.map(({ page, surahNumbers }) => [page, surahNumbers]));
}

export function listSelectedPortions(selection: PageSelection): MarkedPage[] {
  return [...selection]
    .map(([page, surahNumbers]) => ({ page, surahNumbers }))
    .sort((a, b) => a.page - b.page);
}

export function getSelectionState(
  selection: PageSelection,
  portions: readonly MarkedPage[],
): SelectionState {
  const marks = portions.flatMap(({ page, surahNumbers }) =>
    surahNumbers.map((surahNumber) => selection.get(page)?.includes(surahNumber)),
  );
  if (marks.every(Boolean)) return 'all';
  return marks.some(Boolean) ? 'some' : 'none';
}

/** Unmarks `portions` if all of them are marked; otherwise marks them. */
export function togglePortions(
  selection: PageSelection,
  portions: readonly MarkedPage[],
): PageSelection {
  const shouldMark = getSelectionState(selection, portions) !== 'all';
  const nextSelection = new Map(selection);
  for (const { page, surahNumbers } of portions) {
    const markedSurahs = (selection.get(page) ?? [])
      .filter((surahNumber) => !surahNumbers.includes(surahNumber))
      .concat(shouldMark ? surahNumbers : [])
      .sort((a, b) => a - b);
    if (markedSurahs.length > 0) nextSelection.set(page, markedSurahs);
    else nextSelection.delete(page);
  }
  return nextSelection;
}
