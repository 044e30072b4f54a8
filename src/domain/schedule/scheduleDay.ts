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

/** Moves the assigned `pages` to the front of `deferredPages`. */
export function deferPages(day: ScheduleDay, pages: number[]): ScheduleDay {
  if (pages.length === 0) return day;
  const isRetained = (page: number) => !pages.includes(page);
  return {
    ...day,
    assignedPages: day.assignedPages.filter(isRetained),
    carriedPages: day.carriedPages.filter(isRetained),
    deferredPages: [...pages, ...day.deferredPages],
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

  const unrevisedPages = day.assignedPages.filter((page) => !revisedPages.has(page));
  return deferPages(day, unrevisedPages.slice(-excessCount));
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
