import { addDays, type LocalDate } from '../dates';
import { isPausedOn } from './pauses';
import { listAssignedPages, listRemainingPages, type Plan } from './plan';
import { replaySchedule } from './replay';

export interface ProjectedDay {
  date: LocalDate;
  isPaused: boolean;
  assignedPages: number[];
  /** The assigned pages that have no entry yet. */
  remainingPages: number[];
}

/** Returns `plan.date` and the next `dayCount` days, as they will be if nothing more is revised. */
export function projectDays(plan: Plan, dayCount: number): ProjectedDay[] {
  const { date, entries, rules } = plan;
  const futureStates = replaySchedule(plan, entries, rules, addDays(date, dayCount));
  const futurePlans = futureStates.map((state): Plan => ({ ...state, rules, entries: [] }));

  return [plan, ...futurePlans].map((dayPlan) => ({
    date: dayPlan.date,
    isPaused: isPausedOn(rules.pauses, dayPlan.date),
    assignedPages: listAssignedPages(dayPlan),
    remainingPages: listRemainingPages(dayPlan),
  }));
}
