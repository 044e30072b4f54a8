import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date as `YYYY-MM-DD`. Dates compare and sort correctly as strings. */
export type LocalDate = string;

/** A time of day as `HH:mm`. */
export type LocalTime = string;

/** A range of dates that includes both ends. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

// `Date.parse` reads a date without a time as UTC, where every day has this length.
const UTC_DAY_MS = 86_400_000;

/** Returns the date of `instant` (epoch milliseconds or a `Date`) in the device's time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the epoch milliseconds of `time` on `date` in the device's time zone. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): number {
  return new Date(`${date}T${time}:00`).getTime();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * UTC_DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for equal dates, and a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / UTC_DAY_MS;
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Returns the range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}
