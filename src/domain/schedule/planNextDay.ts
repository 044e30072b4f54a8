import type { LocalDate } from '../dates';
import { carryOverPages } from './carryOverPages';
import { fillSlots } from './fillSlots';
import { correctQueueStartDates, getOverduePages, listQueuedPages } from './queue';
import { getQuota } from './quota';
import { createEmptyDay } from './scheduleDay';
import type { PlanningContext, ScheduleDay, SchedulePage } from './types';

export interface PlanNextDayInput {
  date: LocalDate;
  /** `null` on the first day. */
  previousDay: ScheduleDay | null;
  /** The pages with an entry from `previousDay.date` up to, but not including, `date`. */
  revisedPages: number[];
  /** As of the start of `date`. */
  memorizedPages: SchedulePage[];
  cycleDays: number;
}

/** Plans one day from the day before it. docs/schedule.md describes the algorithm. */
export function planNextDay({
  date,
  previousDay,
  revisedPages,
  memorizedPages,
  cycleDays,
}: PlanNextDayInput): ScheduleDay {
  const pages = listQueuedPages(correctQueueStartDates(memorizedPages, date), date);
  const context: PlanningContext = {
    date,
    pages,
    overduePages: getOverduePages(pages, date, cycleDays),
    quota: getQuota(pages.length, cycleDays),
  };

  const unfilledDay = previousDay
    ? carryOverPages(previousDay, new Set(revisedPages), context)
    : createEmptyDay(date);
  return fillSlots(unfilledDay, context);
}
