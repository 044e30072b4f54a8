import { commitEvent } from './commit';
import { entriesAdded, planChanged } from './events';
import { readWorkingSet } from '../../db/plan/readWorkingSet';
import { storeDay } from '../../db/plan/storeDay';
import { saveEntries } from '../../db/repositories/revisionEntries';
import { saveScheduleDay } from '../../db/repositories/scheduleDays';
import type { LocalDate } from '../../domain/dates';
import type { RevisionEntry } from '../../domain/entries';
import { getPlannedDay } from '../../domain/schedule/plan';
import type { AppThunk } from '../types';

/** Stores new `entries`, which must all be dated `date`, together with the day of `date`. */
export function commitEntries(date: LocalDate, entries: RevisionEntry[]): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      commitEvent(async (scope, today) => {
        const { userId, plan, isDayStored, watermark } = getState().plan;
        if (userId !== scope.userId || plan.date !== today || date !== today) {
          await storeDay(scope, date);
          await saveEntries(scope, entries);
          return planChanged(await readWorkingSet(scope, today));
        }
        // Today's entries affect nothing else in the working set, so it need not be read again.
        const day = getPlannedDay(plan);
        if (day && !isDayStored) await saveScheduleDay(scope, day, watermark);
        await saveEntries(scope, entries);
        return entriesAdded(entries);
      }),
    );
}
