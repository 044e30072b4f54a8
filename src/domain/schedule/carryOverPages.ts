import { listQueuedPages } from './queue';
import type { PlanningContext, ScheduleDay, SchedulePage } from './types';

/** Returns the next day before its free slots are filled: only carried pages are assigned. */
export function carryOverPages(
  previousDay: ScheduleDay,
  revisedPages: Set<number>,
  context: PlanningContext,
): ScheduleDay {
  const queuedPages = new Set(context.pages.map(({ page }) => page));
  const isOutstanding = (page: number) => queuedPages.has(page) && !revisedPages.has(page);
  const unrevisedPages = previousDay.assignedPages.filter(isOutstanding);
  const carriedPages = unrevisedPages.slice(0, 2 * context.quota);
  const extraPages = listExtraPages(previousDay, revisedPages, context.pages);

  return {
    date: context.date,
    assignedPages: carriedPages,
    carriedPages,
    deferredPages: [
      ...unrevisedPages.slice(carriedPages.length),
      ...previousDay.deferredPages.filter(isOutstanding),
    ],
    pagesToSkip: [...new Set([...previousDay.pagesToSkip, ...extraPages])].filter(
      (page) => queuedPages.has(page) && !context.overduePages.has(page),
    ),
    cursorPage: previousDay.cursorPage,
  };
}

function listExtraPages(day: ScheduleDay, revisedPages: Set<number>, pages: SchedulePage[]) {
  const plannedPages = new Set([...day.assignedPages, ...day.deferredPages]);
  return listQueuedPages(pages, day.date)
    .map(({ page }) => page)
    .filter((page) => revisedPages.has(page) && !plannedPages.has(page));
}
