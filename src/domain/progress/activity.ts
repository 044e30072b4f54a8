import { type DateRange, listDates, type LocalDate } from '../dates';

export type ActivityLevel = 'none' | 'low' | 'medium' | 'high';

/** The fewest distinct pages that a day of each level has. */
export const MIN_PAGE_COUNTS = { low: 1, medium: 5, high: 10 };

/** Distinct revised pages by date. A date without entries may have no key. */
export type PageCountsByDate = Partial<Record<LocalDate, number>>;

export type DailyPageCount = { date: LocalDate; pageCount: number };

export function getActivityLevel(pageCount: number): ActivityLevel {
  if (pageCount >= MIN_PAGE_COUNTS.high) return 'high';
  if (pageCount >= MIN_PAGE_COUNTS.medium) return 'medium';
  return pageCount >= MIN_PAGE_COUNTS.low ? 'low' : 'none';
}

export function listDailyPageCounts(counts: PageCountsByDate, range: DateRange): DailyPageCount[] {
  return listDates(range).map((date) => ({ date, pageCount: counts[date] ?? 0 }));
}
