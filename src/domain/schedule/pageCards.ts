import type { Rating } from '../entries';
import { getEntryPages, getPlannedDay, listAssignedPages, type Plan } from './plan';
import { getAgeDays } from './queue';

type PageStatus =
  | { kind: 'due' }
  | { kind: 'carried' }
  | { kind: 'weak'; ageDays: number }
  | { kind: 'revised'; rating: Rating; durationSec: number };

export interface PageCard {
  page: number;
  /** `undefined` for a revised page that is no longer memorized. */
  surahNumbers: number[] | undefined;
  status: PageStatus;
  /** True for a page that was revised without being assigned. */
  isExtra: boolean;
}

/** Returns a card for each assigned page in display order, then one for each extra page. */
export function listPageCards(plan: Plan): PageCard[] {
  const assignedPages = new Set(listAssignedPages(plan));
  const carriedPages = new Set(getPlannedDay(plan)?.carriedPages);
  const latestEntries = new Map(plan.entries.map((entry) => [entry.page, entry]));
  const cardPages = new Set([...assignedPages, ...getEntryPages(plan)]);
  const memorizedPages = new Map(
    plan.pages.filter(({ page }) => cardPages.has(page)).map((page) => [page.page, page]),
  );

  function getStatus(page: number): PageStatus {
    const entry = latestEntries.get(page);
    if (entry) return { kind: 'revised', rating: entry.rating, durationSec: entry.durationSec };
    if (carriedPages.has(page)) return { kind: 'carried' };
    const memorizedPage = memorizedPages.get(page);
    if (memorizedPage?.strength !== 'weak') return { kind: 'due' };
    return { kind: 'weak', ageDays: getAgeDays(memorizedPage, plan.date) };
  }

  return [...cardPages].map((page) => ({
    page,
    surahNumbers: memorizedPages.get(page)?.surahNumbers,
    status: getStatus(page),
    isExtra: !assignedPages.has(page),
  }));
}
