import { addDays, countDaysBetween, type DateRange, type LocalDate } from './dates';
import { countPausedDays, type Pause } from './schedule/pauses';

/** Lengths in days. A paused date neither breaks nor extends a streak. */
export interface Streak {
  current: number;
  longest: number;
}

/**
 * Returns the streak at the start of `today`.
 * `entryDateRuns` are the runs of consecutive dates with an entry before `today`, oldest first.
 */
export function computeStreak(
  entryDateRuns: DateRange[],
  pauses: Pause[],
  today: LocalDate,
): Streak {
  const countUnpausedDays = (range: DateRange) =>
    countDaysBetween(range.firstDate, range.lastDate) + 1 - countPausedDays(pauses, range);

  let streak: Streak = { current: 0, longest: 0 };
  entryDateRuns.forEach((run, index) => {
    streak = extendStreak(streak, countUnpausedDays(run));
    const nextRunStart = entryDateRuns[index + 1]?.firstDate ?? today;
    const gap = { firstDate: addDays(run.lastDate, 1), lastDate: addDays(nextRunStart, -1) };
    if (countUnpausedDays(gap) > 0) streak = { ...streak, current: 0 };
  });
  return streak;
}

export function extendStreak(streak: Streak, dayCount: number): Streak {
  const current = streak.current + dayCount;
  return { current, longest: Math.max(streak.longest, current) };
}
