import type { LocalDate } from '../dates';
import type { ScheduleDay } from './types';

export function createEmptyDay(date: LocalDate, cursorPage = 0): ScheduleDay {
  return {
    date,
    assignedPages: [],
    carriedPages: [],
    deferredPages: [],
    pagesToSkip: [],
    cursorPage,
  };
}

/** Removes every page that is not in `retainedPages` from each of the day's lists. */
export function filterDay(day: ScheduleDay, retainedPages: Set<number>): ScheduleDay {
  const isRetained = (page: number) => retainedPages.has(page);
  return {
    ...day,
    assignedPages: day.assignedPages.filter(isRetained),
    carriedPages: day.carriedPages.filter(isRetained),
    deferredPages: day.deferredPages.filter(isRetained),
    pagesToSkip: day.pagesToSkip.filter(isRetained),
  };
}

/** Defers unrevised pages from the end of the day until it has `maxPageCount` pages. */
export function trimDay(
  day: ScheduleDay,
  revisedPages: Set<number>,
  maxPageCount: number,
): ScheduleDay {
  const excessCount = day.assignedPages.length - maxPageCount;
  if (excessCount <= 0) return day;

  const excessPages = day.assignedPages
    .filter((page) => !revisedPages.has(page))
    .slice(-excessCount);
  const isRetained = (page: number) => !excessPages.includes(page);
  return {
    ...day,
    assignedPages: day.assignedPages.filter(isRetained),
    carriedPages: day.carriedPages.filter(isRetained),
    deferredPages: [...excessPages, ...day.deferredPages],
  };
}

/** Trims `day` until it has no more unrevised pages than `staleDay`, which it replaces. */
export function limitToStaleDay(
  day: ScheduleDay,
  staleDay: ScheduleDay,
  revisedPages: Set<number>,
): ScheduleDay {
  const revisedCount = day.assignedPages.filter((page) => revisedPages.has(page)).length;
  const maxUnrevisedCount = staleDay.assignedPages.filter((page) => !revisedPages.has(page)).length;
  return trimDay(day, revisedPages, revisedCount + maxUnrevisedCount);
}
