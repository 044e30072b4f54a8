import { getTrailingRange, type LocalDate } from '../dates';
import type { MemorizedPage } from '../memorizedPages';

interface Coverage {
  coveredCount: number;
  pageCount: number;
  /** A whole number that is 0 only if no page is covered, and 100 only if all are. */
  percent: number;
}

/** Counts the pages revised in the `cycleDays` days that end on `today`. */
export function getCoverage(pages: MemorizedPage[], today: LocalDate, cycleDays: number): Coverage {
  const { firstDate } = getTrailingRange(today, cycleDays);
  const coveredCount = pages.filter(
    ({ lastRevisedDate }) => lastRevisedDate !== null && lastRevisedDate >= firstDate,
  ).length;
  return { coveredCount, pageCount: pages.length, percent: getPercent(coveredCount, pages.length) };
}

function getPercent(count: number, total: number): number {
  if (count === 0) return 0;
  if (count === total) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * count) / total)));
}
