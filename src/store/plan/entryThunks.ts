import { commitEvent, commitPlanChange } from './commit';
import { planChanged, revisionFinished } from './events';
import { readWorkingSet } from '../../db/plan/readWorkingSet';
import { storeDay } from '../../db/plan/storeDay';
import {
  deleteEntries,
  saveEntries,
  updateEntryRating,
} from '../../db/repositories/revisionEntries';
import { saveScheduleDay } from '../../db/repositories/scheduleDays';
import { getEntryDate, type Rating, type RevisionEntry } from '../../domain/entries';
import { getPlannedDay } from '../../domain/schedule/plan';
import type { AppThunk } from '../types';

export type FinishedRevision = Omit<RevisionEntry, 'id' | 'date'>;

/** Saves an entry for a page that was revised in the reader, and returns the entry's ID. */
export function finishRevision(revision: FinishedRevision): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const entry: RevisionEntry = {
      ...revision,
      id: services.createId(),
      date: getEntryDate(revision.startedAt, services.clock.now()),
      durationSec: Math.max(0, Math.round(revision.durationSec)),
    };

    await dispatch(
      commitEvent(async (scope, today) => {
        const { userId, plan, isDayStored, watermark } = getState().plan;
        if (userId !== scope.userId || plan.date !== today || entry.date !== today) {
          await storeDay(scope, entry.date);
          await saveEntries(scope, [entry]);
          return planChanged(await readWorkingSet(scope, today));
        }
        // Today's entries affect nothing else in the working set, so it need not be read again.
        const day = getPlannedDay(plan);
        if (day && !isDayStored) await saveScheduleDay(scope, day, watermark);
        await saveEntries(scope, [entry]);
        return revisionFinished(entry);
      }),
    );
    return entry.id;
  };
}

export function deleteEntry(entryId: string): AppThunk<Promise<void>> {
  return commitPlanChange((scope) => deleteEntries(scope, [entryId]));
}

export function rerateEntry(entryId: string, rating: Rating): AppThunk<Promise<void>> {
  return commitPlanChange((scope) => updateEntryRating(scope, entryId, rating));
}
