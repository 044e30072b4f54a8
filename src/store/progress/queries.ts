import type { LocalDate } from '../../domain/dates';
import type { WeeklyReport } from '../../domain/progress/weeklyReport';
import { queryApi } from '../queryApi';
import {
  type Calendar,
  type Insights,
  loadCalendar,
  loadInsights,
  loadPageHistory,
  loadWeeklyReport,
  type PageHistory,
} from './thunks';

export const {
  useGetCalendarQuery,
  useGetInsightsQuery,
  useGetPageHistoryQuery,
  useGetWeeklyReportQuery,
} = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendar: build.query<Calendar, LocalDate>({
      query: loadCalendar,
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
