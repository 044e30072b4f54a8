import { commitPlanChange } from './commit';
import { commitEntries } from './commitEntries';
import { deleteEntries, updateEntryRating } from '../../db/repositories/revisionEntries';
import { getEntryDate, type Rating, type RevisionEntry } from '../../domain/entries';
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
    await dispatch(commitEntries(entry.date, [entry]));
    return entry.id;
  };
}

export function deleteEntry(entryId: string): AppThunk<Promise<void>> {
  return commitPlanChange((scope) => deleteEntries(scope, [entryId]));
}

export function rerateEntry(entryId: string, rating: Rating): AppThunk<Promise<void>> {
  return commitPlanChange((scope) => updateEntryRating(scope, entryId, rating));
}
