import { isPausedOn } from './pauses';
import { getPlannedDay, listRemainingPages, type Plan } from './plan';
import type { LocalDate } from '../dates';

/** `unplanned` is the status of a date before the user's first day. */
export type DayStatus = 'pending' | 'partial' | 'done' | 'missed' | 'paused' | 'unplanned';

export function getDayStatus(plan: Plan, today: LocalDate): DayStatus {
  const day = getPlannedDay(plan);
  if (!day) return isPausedOn(plan.rules.pauses, plan.date) ? 'paused' : 'unplanned';

  const hasEnded = plan.date < today;
  if (hasEnded && plan.entries.length === 0) return 'missed';

  const remainingCount = listRemainingPages(plan).length;
  if (remainingCount === 0) return 'done';
  if (remainingCount < day.assignedPages.length) return 'partial';
  return hasEnded ? 'partial' : 'pending';
}
