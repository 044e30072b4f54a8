import { listPageEntries } from '../../db/repositories/revisionEntries';
import type { Mistake } from '../../domain/entries';
import { PAST_MISTAKE_ENTRY_COUNT } from '../../domain/reader/selfTest';
import { selectTodayDate } from '../plan/selectors';
import { queryApi } from '../queryApi';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

/** Returns the words that were marked in the latest entries of `page`. */
export function loadPastMistakes(page: number): AppThunk<Promise<Mistake[]>> {
  return async (dispatch, getState) => {
    const query = { page, lastDate: selectTodayDate(getState()), limit: PAST_MISTAKE_ENTRY_COUNT };
    const entries = await dispatch(readUserData((scope) => listPageEntries(scope, query)));
    return entries.flatMap((entry) => entry.mistakes);
  };
}

export const { usePastMistakesQuery, usePrefetch } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    pastMistakes: build.query<Mistake[], number>({
      query: loadPastMistakes,
      providesTags: ['UserData'],
    }),
  }),
});
