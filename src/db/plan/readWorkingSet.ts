import { readPlan, type ReadPlanResult } from './readPlan';
import { addDays, getTrailingRange, type LocalDate } from '../../domain/dates';
import type { EntryWatermark } from '../../domain/schedule/types';
import { computeStreak, type Streak } from '../../domain/streak';
import { getAverageDurationSec, listEntryDateRuns } from '../repositories/dailyTotals';
import { getEntryWatermark } from '../repositories/scheduleDays';
import type { ReadScope } from '../scope';

const RECENT_DAY_COUNT = 30;

/** What the app keeps in memory for a user. Its size does not depend on the number of entries. */
export interface WorkingSet extends ReadPlanResult {
  userId: string;
  /** The watermark to store the plan's day with. */
  watermark: EntryWatermark;
  streakBeforeToday: Streak;
  /** Over the 30 days before today. `null` if they have no timed entry. */
  recentAverageDurationSec: number | null;
}

export async function readWorkingSet(scope: ReadScope, today: LocalDate): Promise<WorkingSet> {
  const recentRange = getTrailingRange(addDays(today, -1), RECENT_DAY_COUNT);
  const [result, entryDateRuns, watermark, recentAverageDurationSec] = await Promise.all([
    readPlan(scope, today, today),
    listEntryDateRuns(scope, today),
    getEntryWatermark(scope, today),
    getAverageDurationSec(scope, recentRange),
  ]);
  return {
    ...result,
    userId: scope.userId,
    watermark,
    streakBeforeToday: computeStreak(entryDateRuns, result.plan.rules.pauses, today),
    recentAverageDurationSec,
  };
}
