import { CalculationMethod, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';

import { type LocalDate, toInstant, toLocalDate } from '../dates';
import { isInRamadan } from './hijriDate';
import { type PrayerOptions, type PrayerTime, TIMETABLE_NAMES } from './types';

/**
 * A date in the mean solar time of a longitude, which is how adhan reads a date.
 * Near the date line, as in Samoa, it differs from the civil date by a day.
 */
type SolarDate = LocalDate;

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;
const MS_PER_LONGITUDE_DEGREE = DAY_MS / 360;

const ADHAN_METHOD_NAMES = {
  MWL: 'MuslimWorldLeague',
  ISNA: 'NorthAmerica',
  Egypt: 'Egyptian',
  UmmAlQura: 'UmmAlQura',
  Karachi: 'Karachi',
} as const;

const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

/** The highest whole latitude at which each method gives ordered times on every date. */
export const SUBSTITUTE_LATITUDE = 64;

/** Keeps Isha before the next Fajr, which can be this much earlier than the day's own Fajr. */
const MAX_DAILY_FAJR_SHIFT_MS = 30 * MINUTE_MS;

export function getSolarDate(instant: number, lng: number): SolarDate {
  return new Date(instant + lng * MS_PER_LONGITUDE_DEGREE).toISOString().slice(0, 10);
}

/** Returns the six times of a day, with the user's adjustments. */
export function calculateSolarDay(solarDate: SolarDate, options: PrayerOptions): PrayerTime[] {
  const localTimes = calculateAdhanTimes(solarDate, options);
  // adhan's own polar resolutions leave Asr out of order while the sun stays near the horizon.
  const isEstimate = !areTimesOrdered(localTimes);
  const substituteOptions = { ...options, lat: Math.sign(options.lat) * SUBSTITUTE_LATITUDE };
  const times = isEstimate ? calculateAdhanTimes(solarDate, substituteOptions) : localTimes;

  return TIMETABLE_NAMES.map((name) => {
    const adjustmentMinutes = name === 'sunrise' ? 0 : (options.prayerAdjustments?.[name] ?? 0);
    const time = new Date((toEpochMinutes(times[name]) + adjustmentMinutes) * MINUTE_MS);
    return isEstimate ? { name, time, isEstimate } : { name, time };
  });
}

/** True if the high-latitude rule, and not the method's twilight angle, gives Fajr or Isha. */
export function isTwilightLimited(solarDate: SolarDate, options: PrayerOptions): boolean {
  const times = calculateAdhanTimes(solarDate, options);
  const angleTimes = calculateAdhanTimes(solarDate, options, HighLatitudeRule.MiddleOfTheNight);
  return times.fajr > angleTimes.fajr || times.isha < angleTimes.isha;
}

function calculateAdhanTimes(
  solarDate: SolarDate,
  { lat, lng, calcMethod, asrMadhab }: PrayerOptions,
  // `recommended` ignores southern latitudes.
  highLatitudeRule = HighLatitudeRule.recommended(new Coordinates(Math.abs(lat), lng)),
): PrayerTimes {
  const parameters = CalculationMethod[ADHAN_METHOD_NAMES[calcMethod]]();
  parameters.madhab = asrMadhab === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = highLatitudeRule;
  if (calcMethod === 'UmmAlQura' && isInRamadan(getCivilDate(solarDate, lng))) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  }
  const date = new Date(toInstant(solarDate, '12:00'));
  return new PrayerTimes(new Coordinates(lat, lng), date, parameters);
}

function getCivilDate(solarDate: SolarDate, lng: number): LocalDate {
  return toLocalDate(Date.parse(`${solarDate}T12:00:00Z`) - lng * MS_PER_LONGITUDE_DEGREE);
}

/** False also if a time is an invalid `Date`, as when the sun does not rise or set. */
function areTimesOrdered(times: PrayerTimes): boolean {
  const minutes = TIMETABLE_NAMES.map((name) => toEpochMinutes(times[name]));
  const isIncreasing = minutes.every((minute, index) => minute > (minutes[index - 1] ?? -Infinity));
  const earliestNextFajr = times.fajr.getTime() + DAY_MS - MAX_DAILY_FAJR_SHIFT_MS;
  return isIncreasing && times.isha.getTime() < earliestNextFajr;
}

/** adhan rounds the seconds of a time, but leaves its milliseconds. */
function toEpochMinutes(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS);
}
