import { selectMemorizedPages } from './selectors';
import { loadDayDetails } from './thunks';
import type { LocalDate } from '../../domain/dates';
import { queryApi } from '../queryApi';
import type { AppThunk } from '../types';

/** Returns the unrevised pages of `date` that are still memorized. */
export function loadRemainingPages(date: LocalDate): AppThunk<Promise<number[]>> {
  return async (dispatch, getState) => {
    const { remainingPages } = await dispatch(loadDayDetails(date));
    const memorizedPages = new Set(selectMemorizedPages(getState()).map(({ page }) => page));
    return remainingPages.filter((page) => memorizedPages.has(page));
  };
}

export const { useGetRemainingPagesQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getRemainingPages: build.query<number[], LocalDate>({
      query: loadRemainingPages,
      // The result seeds a selection, so it stays fixed while shown and is not cached afterwards.
      keepUnusedDataFor: 0,
    }),
  }),
});
