import type { AsrMadhab, CalcMethod, PrayerAdjustments } from '../settings';
import type { Coordinates } from './coordinates';

export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

/** A day's timetable also lists sunrise, which ends the time of Fajr. */
export const TIMETABLE_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimetableName = (typeof TIMETABLE_NAMES)[number];

export const MAX_ADJUSTMENT_MINUTES = 60;

export interface PrayerTime {
  name: TimetableName;
  time: Date;
  /** Set if `time` was calculated at a substitute latitude. */
  isEstimate?: true;
}

export interface PrayerOptions extends Coordinates {
  calcMethod: CalcMethod;
  asrMadhab: AsrMadhab;
  prayerAdjustments?: PrayerAdjustments;
}
