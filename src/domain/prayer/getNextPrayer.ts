import { getPrayerAfter, listSurroundingPrayers } from './timetable';
import type { PrayerOptions, PrayerTime } from './types';

/** Returns the first of the five prayers that is later than `now`. */
export function getNextPrayer({ now, ...options }: PrayerOptions & { now: Date }): PrayerTime {
  const instant = now.getTime();
  return getPrayerAfter(listSurroundingPrayers(instant, instant, options), instant);
}
