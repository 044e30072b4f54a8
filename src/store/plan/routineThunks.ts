import { commitPlanChange } from './commit';
import { commitEntries } from './commitEntries';
import { storeDay } from '../../db/plan/storeDay';
import { endPauses, startPause } from '../../db/repositories/pauses';
import { deleteEntries, listEntries } from '../../db/repositories/revisionEntries';
import { saveSettings } from '../../db/repositories/settings';
import { addDays, type LocalDate } from '../../domain/dates';
import type { PageRating, RevisionEntry } from '../../domain/entries';
import { fitDayToCycle, lightenDay } from '../../domain/schedule/plan';
import type { AppThunk } from '../types';

/** Saves untimed entries for pages that were revised without the reader. Returns their IDs. */
export function logRevisions(date: LocalDate, ratings: PageRating[]): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { services }) => {
    const startedAt = services.clock.now();
    const entries = ratings.map(({ page, rating }): RevisionEntry => ({
      id: services.createId(),
      page,
      date,
      startedAt,
      durationSec: 0,
      rating,
      recordingId: null,
      mistakes: [],
    }));
    await dispatch(commitEntries(date, entries));
    return entries.map(({ id }) => id);
  };
}

export function undoLoggedRevisions(entryIds: string[]): AppThunk<Promise<void>> {
  return commitPlanChange((scope) => deleteEntries(scope, entryIds));
}

export function lightenToday(): AppThunk<Promise<void>> {
  return commitPlanChange((scope, today) => storeDay(scope, today, lightenDay));
}

/** Pauses from today, or from tomorrow if today has an entry, so that today still counts. */
export function pausePlan(): AppThunk<Promise<void>> {
  return commitPlanChange(async (scope, today) => {
    const todayEntries = await listEntries(scope, { firstDate: today, lastDate: today });
    await startPause(scope, todayEntries.length > 0 ? addDays(today, 1) : today);
  });
}

export function resumePlan(): AppThunk<Promise<void>> {
  return commitPlanChange(async (scope, today) => {
    await endPauses(scope, today);
    // Today may have been stored before the pause, and the cycle changed during it.
    await storeDay(scope, today, (day, plan) => fitDayToCycle(day, plan, plan.rules.cycleDays));
  });
}

/** Restarts the rotation at `page` tomorrow. `null` cancels a restart that has not happened yet. */
export function continueFromPage(page: number | null): AppThunk<Promise<void>> {
  return commitPlanChange(async (scope, today) => {
    await storeDay(scope, today);
    const continueFrom = page === null ? null : { page, date: addDays(today, 1) };
    await saveSettings(scope, { continueFrom });
  });
}
