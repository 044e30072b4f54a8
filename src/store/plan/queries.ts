import { type DayDetails, loadDayDetails } from './thunks';
import type { LocalDate } from '../../domain/dates';
import { queryApi } from '../queryApi';

export const { useGetRemainingPagesQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getRemainingPages: build.query<number[], LocalDate>({
      query: loadDayDetails,
      transformResponse: (details: DayDetails) => details.remainingPages,
      // The result seeds a selection, so it stays fixed while shown and is not cached afterwards.
      keepUnusedDataFor: 0,
    }),
  }),
});
