import { format } from 'date-fns/format';
import { ar as arabicDateLocale } from 'date-fns/locale/ar';
import { parseISO } from 'date-fns/parseISO';

import { isolateLtr } from './bidi';
import type { formats } from './en/formats';
import { i18n, isArabic, localizeNumber } from './i18n';
import { toArabicIndicDigits } from '../domain/digits';

type DatePattern = Exclude<keyof typeof formats.date, 'twelveHourTime'>;

let timePattern: 'time' | 'twelveHourTime' = 'time';

/** Sets the clock format of the `time` pattern. */
export function setUses24HourClock(uses24HourClock: boolean): void {
  timePattern = uses24HourClock ? 'time' : 'twelveHourTime';
}

/** Formats without a thousands separator. */
export function formatNumber(value: number): string {
  return localizeNumber(String(value));
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, pattern: DatePattern): string {
  return formatInstant(parseISO(date), pattern);
}

/** Formats epoch milliseconds or a `Date` in the device's time zone. */
export function formatInstant(instant: number | Date, pattern: DatePattern): string {
  const template = i18n.t(`formats.date.${pattern === 'time' ? timePattern : pattern}`);
  return isArabic()
    ? toArabicIndicDigits(format(instant, template, { locale: arabicDateLocale }))
    : format(instant, template);
}

/** Formats an `HH:mm` time. */
export function formatTimeOfDay(time: string): string {
  return formatInstant(parseISO(`2000-01-01T${time}`), 'time');
}

/** Formats as a stopwatch does: `1:52` or `1:04:09`. */
export function formatElapsedTime(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return parts
    .map((part, index) => formatNumber(part).padStart(index === 0 ? 1 : 2, formatNumber(0)))
    .join(':');
}

/** Formats with at most two units: `45 s`, `1 min 52 s` or `1 h 4 min`. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts: string[] = [];
  if (hours > 0) parts.push(i18n.t('formats.hours', { hours }));
  if (minutes > 0) parts.push(i18n.t('formats.minutes', { minutes }));
  if (hours === 0 && (seconds > 0 || minutes === 0)) {
    parts.push(i18n.t('formats.seconds', { seconds }));
  }
  return parts.join(i18n.t('formats.durationSeparator'));
}

/** Keeps an e-mail address or a package name in order, if it is shown in Arabic text. */
export function formatLatinText(text: string): string {
  return isArabic() ? isolateLtr(text) : text;
}

export function formatList(items: readonly string[]): string {
  return items.join(i18n.t('formats.listSeparator'));
}

/** Joins the facts of one line, such as `Page 590 · Juz 30`, and omits the falsy ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(i18n.t('formats.detailSeparator'));
}

function splitDuration(durationSec: number) {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}
