import { selectPageAfter } from './selectors';
import { selectReaderOptions } from './slice';
import { type FinishedRevision, finishRevision } from '../plan/entryThunks';
import type { AppThunk } from '../types';

interface SavedRevision {
  entryId: string;
  /** The page that the reader continues with, or null if it closes. */
  nextPage: number | null;
}

export function saveRevision(revision: FinishedRevision): AppThunk<Promise<SavedRevision>> {
  return async (dispatch, getState, { services }) => {
    const entryId = await dispatch(finishRevision(revision));
    services.haptics.playSuccess();
    const { opensNextPage } = selectReaderOptions(getState());
    return { entryId, nextPage: opensNextPage ? selectPageAfter(getState(), revision.page) : null };
  };
}
