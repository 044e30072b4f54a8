import { type LocalTime, toInstant } from './dates';
import type { ProjectedDay } from './schedule/projectDays';

/** iOS rejects a notification whose time has passed by the moment it is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

interface Reminder {
  /** Epoch milliseconds. */
  time: number;
  pages: number[];
}

/** Returns a reminder at the local `reminderTime` of each day that has pages left to revise. */
export function listReminders(
  days: ProjectedDay[],
  reminderTime: LocalTime | null,
  now: number,
): Reminder[] {
  if (reminderTime === null) return [];
  return days
    .map((day) => ({ time: toInstant(day.date, reminderTime), pages: day.remainingPages }))
    .filter(({ time, pages }) => pages.length > 0 && time >= now + MIN_LEAD_TIME_MS);
}
