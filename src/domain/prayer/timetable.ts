import { addDays, listDates, type LocalDate, toInstant } from '../dates';
import { calculateSolarDay, getSolarDate, isTwilightLimited } from './solarDay';
import type { PrayerOptions, PrayerTime } from './types';

interface Timetable {
  /** From Fajr to Isha. At a high latitude, the last ones can fall after midnight. */
  times: PrayerTime[];
  /** What replaced the method's own definition of some times, if anything. */
  substitution: 'latitude' | 'twilight' | null;
}

/** Returns the day whose noon falls on `date` in the device's time zone. */
export function getTimetable(date: LocalDate, options: PrayerOptions): Timetable {
  const solarDate = getSolarDate(toInstant(date, '12:00'), options.lng);
  const times = calculateSolarDay(solarDate, options);
  if (times.some(({ isEstimate }) => isEstimate)) return { times, substitution: 'latitude' };
  return { times, substitution: isTwilightLimited(solarDate, options) ? 'twilight' : null };
}

/** Returns, in order of time, the prayers from the day before `start` to the day after `end`. */
export function listSurroundingPrayers(
  start: number,
  end: number,
  options: PrayerOptions,
): PrayerTime[] {
  const firstDate = addDays(getSolarDate(start, options.lng), -1);
  const lastDate = addDays(getSolarDate(end, options.lng), 1);
  return listDates({ firstDate, lastDate })
    .flatMap((solarDate) => calculateSolarDay(solarDate, options))
    .filter(({ name }) => name !== 'sunrise')
    .sort(compareTimes);
}

/** Returns the first of the ordered `prayers` that is later than `instant`. */
export function getPrayerAfter(prayers: PrayerTime[], instant: number): PrayerTime {
  const prayer = prayers.find(({ time }) => time.getTime() > instant);
  if (!prayer) throw new RangeError(`prayers has no time after instant ${instant}`);
  return prayer;
}

export function isSamePrayer(first: PrayerTime, second: PrayerTime): boolean {
  return first.name === second.name && compareTimes(first, second) === 0;
}

/** Returns `times` in order of time, with `prayer` added if it is missing. */
export function includePrayer(times: PrayerTime[], prayer: PrayerTime): PrayerTime[] {
  return [...times.filter((time) => !isSamePrayer(time, prayer)), prayer].sort(compareTimes);
}

function compareTimes(first: PrayerTime, second: PrayerTime): number {
  return first.time.getTime() - second.time.getTime();
}
