import { addDays, countDaysBetween, type LocalDate } from '../dates';
import type { SchedulePage } from './types';

const EPOCH_DATE: LocalDate = '1970-01-01';

/** A `queueStartDate` after tomorrow was written by a wrong clock, and would hide its page. */
export function correctQueueStartDates<Page extends SchedulePage>(
  pages: Page[],
  today: LocalDate,
): Page[] {
  const tomorrow = addDays(today, 1);
  return pages.map((page) =>
    page.queueStartDate > tomorrow ? { ...page, queueStartDate: EPOCH_DATE } : page,
  );
}

/** Returns the pages that can be assigned on `date`. */
export function listQueuedPages<Page extends SchedulePage>(pages: Page[], date: LocalDate): Page[] {
  return pages.filter((page) => page.queueStartDate <= date);
}

/** Returns the date from which a page's age is counted. */
function getAgeStartDate(page: SchedulePage): LocalDate {
  return page.lastRevisedDate ?? page.queueStartDate;
}

export function getAgeDays(page: SchedulePage, date: LocalDate): number {
  return countDaysBetween(getAgeStartDate(page), date);
}

/** Returns the pages whose age on `date` is more than `cycleDays`. */
export function getOverduePages(
  pages: SchedulePage[],
  date: LocalDate,
  cycleDays: number,
): Set<number> {
  const cycleStartDate = addDays(date, -cycleDays);
  return new Set(
    pages.filter((page) => getAgeStartDate(page) < cycleStartDate).map(({ page }) => page),
  );
}
