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

export const { useCalendarQuery, useInsightsQuery, usePageHistoryQuery, useWeeklyReportQuery } =
  queryApi.injectEndpoints({
    endpoints: (build) => ({
      calendar: build.query<Calendar, LocalDate>({
        query: loadCalendar,
        providesTags: ['UserData'],
      }),
      insights: build.query<Insights | null, void>({
        query: loadInsights,
        providesTags: ['UserData'],
      }),
      pageHistory: build.query<PageHistory, { page: number; limit: number }>({
        query: ({ page, limit }) => loadPageHistory(page, limit),
        providesTags: ['UserData'],
      }),
      weeklyReport: build.query<WeeklyReport, void>({
        query: loadWeeklyReport,
        providesTags: ['UserData'],
      }),
    }),
  });
