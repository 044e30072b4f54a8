import type { RevisionEntry } from '../entries';
import { listQueuedPages } from './queue';
import { getDayCapacity, getQuota } from './quota';
import type { ScheduleRules, ScheduleState } from './replay';
import { trimDay } from './scheduleDay';
import type { ScheduleDay } from './types';

/** The schedule at the start of one date, with the entries of that date. */
export interface Plan extends ScheduleState {
  rules: ScheduleRules;
  /** In chronological order. */
  entries: RevisionEntry[];
}

/** Returns the day of `plan.date`, or `null` if that date is not planned. */
export function getPlannedDay({ date, latestDay }: ScheduleState): ScheduleDay | null {
  return latestDay?.date === date ? latestDay : null;
}

/** Returns the distinct pages with an entry on `plan.date`, in the order of their first entries. */
export function getEntryPages({ entries }: Plan): Set<number> {
  return new Set(entries.map(({ page }) => page));
}

export function listAssignedPages(state: ScheduleState): number[] {
  return getPlannedDay(state)?.assignedPages ?? [];
}

/** Returns the assigned pages that have no entry yet, in display order. */
export function listRemainingPages(plan: Plan): number[] {
  const entryPages = getEntryPages(plan);
  return listAssignedPages(plan).filter((page) => !entryPages.has(page));
}

function getPlanQuota(plan: Plan, cycleDays = plan.rules.cycleDays): number {
  return getQuota(listQueuedPages(plan.pages, plan.date).length, cycleDays);
}

/** Trims `day` to fit a cycle of `cycleDays`. A larger quota applies only from the next day. */
export function fitDayToCycle(day: ScheduleDay, plan: Plan, cycleDays: number): ScheduleDay {
  const capacity = getDayCapacity(getPlanQuota(plan, cycleDays), day.carriedPages.length);
  return trimDay(day, getEntryPages(plan), capacity);
}

/** Trims `day` to the quota. */
export function lightenDay(day: ScheduleDay, plan: Plan): ScheduleDay {
  return trimDay(day, getEntryPages(plan), getPlanQuota(plan));
}
