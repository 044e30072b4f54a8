import { formatDuration, formatInstant, formatList, formatNumber } from './format';
import { i18n } from './i18n';
import type { LocalDate } from '../domain/dates';
import type { Coordinates } from '../domain/prayer/coordinates';
import { getHijriDate } from '../domain/prayer/hijriDate';
import type { PrayerTime } from '../domain/prayer/types';

const MINUTE_MS = 60_000;

/** Returns `13:53`, or `≈13:53` for an estimate. */
export function formatPrayerTime({ time, isEstimate }: PrayerTime): string {
  const timeText = formatInstant(time, 'time');
  return isEstimate ? i18n.t('prayer.estimatedTime', { time: timeText }) : timeText;
}

/** Returns `in 1 h 4 min`. A part of a minute counts as a whole one. */
export function formatCountdown(time: Date, now: number): string {
  const minuteCount = Math.ceil((time.getTime() - now) / MINUTE_MS);
  return i18n.t('prayer.countdown', { duration: formatDuration(minuteCount * 60) });
}

/** Returns whole degrees, from `0°` to `359°`. */
export function formatBearing(bearing: number): string {
  return i18n.t('prayer.degrees', { degrees: Math.round(bearing) % 360 });
}

/** Returns `51.51° N, 0.13° W`. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const toOptions = (degrees: number) => ({ degrees: Number(Math.abs(degrees).toFixed(2)) });
  return formatList([
    i18n.t(`prayer.coordinate.${lat < 0 ? 'south' : 'north'}`, toOptions(lat)),
    i18n.t(`prayer.coordinate.${lng < 0 ? 'west' : 'east'}`, toOptions(lng)),
  ]);
}

/** Returns `30 Rajab 1448`, or `null` if `date` has no Hijri date. */
export function formatHijriDate(date: LocalDate): string | null {
  const hijriDate = getHijriDate(date);
  if (!hijriDate) return null;
  return i18n.t('prayer.hijriDate', {
    day: hijriDate.day,
    month: i18n.t(`prayer.hijriMonths.${hijriDate.month}`),
    // The catalogue's number format would add a thousands separator.
    year: formatNumber(hijriDate.year),
  });
}

/** Returns `+5 min`, `−5 min` or `0 min`. */
export function formatAdjustment(minutes: number): string {
  if (minutes > 0) return i18n.t('prayer.adjustments.positiveMinutes', { minutes });
  if (minutes < 0) return i18n.t('prayer.adjustments.negativeMinutes', { minutes: -minutes });
  return i18n.t('formats.minutes', { minutes });
}
