import type { LocalDate } from '../dates';
import type { RevisionEntry } from '../entries';
import type { MemorizedPage } from '../memorizedPages';
import { isPausedOn } from './pauses';
import { listRemainingPages, type Plan } from './plan';
import { correctQueueStartDates, listQueuedPages } from './queue';
import { planStateDate, replaySchedule, type ScheduleRules, type ScheduleState } from './replay';
import { deferPages } from './scheduleDay';
import type { ScheduleDay } from './types';

export interface PlanHistory {
  /** The date to plan: `today` or earlier. */
  date: LocalDate;
  today: LocalDate;
  /** The day at which the history starts. With `null`, it starts at `date`. */
  storedDay: ScheduleDay | null;
  /** The days after `storedDay` that are planned again because of a late entry. */
  staleDays?: ScheduleDay[];
  /** As of the start of the history. */
  pages: MemorizedPage[];
  /** From the start of the history through `date`, in chronological order. */
  entries: RevisionEntry[];
  rules: ScheduleRules;
}

export function computePlan(history: PlanHistory): Plan {
  const { date, today, storedDay, staleDays, pages, entries, rules } = history;
  const storedState: ScheduleState = {
    date: storedDay?.date ?? date,
    latestDay: storedDay,
    revisedPages: [],
    pages: correctQueueStartDates(pages, today),
  };
  const state = replaySchedule(storedState, entries, rules, date, staleDays).pop() ?? storedState;
  const plan = { ...state, rules, entries: entries.filter((entry) => entry.date === date) };

  if (date < today) return plan;
  if (storedDay?.date === date) return { ...plan, latestDay: deferRemovedPages(storedDay, plan) };

  const isFirstDay = !storedDay && !isPausedOn(rules.pauses, date);
  return isFirstDay ? { ...plan, latestDay: planFirstDay(plan) } : plan;
}

/** Plans `plan.date` as if there were no earlier day. */
export function planFirstDay(plan: Plan): ScheduleDay {
  return planStateDate({ ...plan, latestDay: null, revisedPages: [] }, plan.rules);
}

/** The next day drops these pages, unless they are added again before it and so keep their turn. */
function deferRemovedPages(day: ScheduleDay, plan: Plan): ScheduleDay {
  const queuedPages = new Set(listQueuedPages(plan.pages, plan.date).map(({ page }) => page));
  const removedPages = listRemainingPages(plan).filter((page) => !queuedPages.has(page));
  return deferPages(day, removedPages);
}
