import type { MarkedPage } from '../memorizedPages';
import { listSelectedPortions, type PageSelection } from '../mushaf/selection';

export interface SelectionChanges {
  added: MarkedPage[];
  removed: MarkedPage[];
  /** Pages that stay marked, with other surahs. */
  modified: MarkedPage[];
}

export function diffSelections(initial: PageSelection, edited: PageSelection): SelectionChanges {
  const editedPortions = listSelectedPortions(edited);
  return {
    added: editedPortions.filter(({ page }) => !initial.has(page)),
    removed: listSelectedPortions(initial).filter(({ page }) => !edited.has(page)),
    modified: editedPortions.filter(
      ({ page, surahNumbers }) =>
        initial.has(page) && initial.get(page)?.join() !== surahNumbers.join(),
    ),
  };
}

export function applySelectionChanges(
  selection: PageSelection,
  { added, removed, modified }: SelectionChanges,
): PageSelection {
  const result = new Map(selection);
  for (const { page, surahNumbers } of [...added, ...modified]) result.set(page, surahNumbers);
  for (const { page } of removed) result.delete(page);
  return result;
}
