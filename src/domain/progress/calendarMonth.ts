import { type DateRange, listDates, type LocalDate } from '../dates';
import { type ActivityLevel, getActivityLevel, type PageCountsByDate } from './activity';
import { isPausedOn, type Pause } from '../schedule/pauses';

export interface CalendarDay {
  date: LocalDate;
  dayOfMonth: number;
  pageCount: number;
  level: ActivityLevel;
  /** A day outside the bounds has no pages and is not paused. */
  isInBounds: boolean;
  isPaused: boolean;
  isToday: boolean;
}

export interface CalendarMonth {
  firstDate: LocalDate;
  days: CalendarDay[];
  /** From the user's first day to today. */
  bounds: DateRange;
}

interface MonthHistory {
  range: DateRange;
  bounds: DateRange;
  pageCounts: PageCountsByDate;
  pauses: Pause[];
}

export function buildCalendarMonth(history: MonthHistory): CalendarMonth {
  const { range, bounds, pageCounts, pauses } = history;
  const days = listDates(range).map((date, index) => {
    const isInBounds = date >= bounds.firstDate && date <= bounds.lastDate;
    const pageCount = isInBounds ? (pageCounts[date] ?? 0) : 0;
    return {
      date,
      dayOfMonth: index + 1,
      pageCount,
      level: getActivityLevel(pageCount),
      isInBounds,
      isPaused: isInBounds && isPausedOn(pauses, date),
      isToday: date === bounds.lastDate,
    };
  });
  return { firstDate: range.firstDate, days, bounds };
}
