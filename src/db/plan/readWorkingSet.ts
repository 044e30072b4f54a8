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
  const result = await readPlan(scope, today, today);
  const entryDateRuns = await listEntryDateRuns(scope, today);
  const recentRange = getTrailingRange(addDays(today, -1), RECENT_DAY_COUNT);
  return {
    ...result,
    userId: scope.userId,
    watermark: await getEntryWatermark(scope, today),
    streakBeforeToday: computeStreak(entryDateRuns, result.plan.rules.pauses, today),
    recentAverageDurationSec: await getAverageDurationSec(scope, recentRange),
  };
}
