import type { DateRange, LocalDate } from '../../domain/dates';
import type { CalendarMonth } from '../../domain/progress/calendarMonth';
import type { VerseMistakes } from '../../domain/progress/entryTotals';
import type { WeeklyReport } from '../../domain/progress/weeklyReport';
import { type DayDetails, loadDayDetails } from '../plan/thunks';
import { queryApi } from '../queryApi';
import {
  type Insights,
  loadCalendarMonth,
  loadFrequentMistakes,
  loadInsights,
  loadPageHistory,
  loadWeeklyReport,
  type PageHistory,
} from './thunks';

export const {
  useGetCalendarMonthQuery,
  useGetDayDetailsQuery,
  useGetFrequentMistakesQuery,
  useGetInsightsQuery,
  useGetPageHistoryQuery,
  useGetWeeklyReportQuery,
} = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarMonth: build.query<CalendarMonth, DateRange>({
      query: loadCalendarMonth,
      providesTags: ['UserData'],
    }),
    getDayDetails: build.query<DayDetails, LocalDate>({
      query: loadDayDetails,
      providesTags: ['UserData'],
    }),
    getFrequentMistakes: build.query<VerseMistakes[], void>({
      query: loadFrequentMistakes,
      providesTags: ['UserData'],
    }),
    getInsights: build.query<Insights | null, void>({
      query: loadInsights,
      providesTags: ['UserData'],
    }),
    getPageHistory: build.query<PageHistory, { page: number; limit: number }>({
      query: ({ page, limit }) => loadPageHistory(page, limit),
      providesTags: ['UserData'],
    }),
    getWeeklyReport: build.query<WeeklyReport, void>({
      query: loadWeeklyReport,
      providesTags: ['UserData'],
    }),
  }),
});
