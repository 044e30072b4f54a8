import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type DateRange, type LocalDate, toInstant, toLocalDate } from '../dates';

export const DAYS_PER_WEEK = 7;

export function getMonthRange(date: LocalDate): DateRange {
  return {
    firstDate: toLocalDate(startOfMonth(toInstant(date))),
    lastDate: toLocalDate(lastDayOfMonth(toInstant(date))),
  };
}

/**
 * Moves `date` by `monthCount` months, to the nearest date of that month within `bounds`.
 * Returns `null` if the month has none.
 */
export function shiftMonth(
  date: LocalDate,
  monthCount: number,
  bounds: DateRange,
): LocalDate | null {
  const shiftedDate = toLocalDate(addMonths(toInstant(date), monthCount));
  const month = getMonthRange(shiftedDate);
  if (month.lastDate < bounds.firstDate || month.firstDate > bounds.lastDate) return null;
  return clampDate(shiftedDate, bounds);
}

function clampDate(date: LocalDate, { firstDate, lastDate }: DateRange): LocalDate {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/** Returns the zero-based column of `date` in a week that starts on `firstWeekday` (0 is Sunday). */
export function getWeekColumn(date: LocalDate, firstWeekday: number): number {
  return (new Date(date).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
