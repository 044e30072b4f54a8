import { gregorianToHijri } from '@tabby_ai/hijri-converter';

import type { DateRange, LocalDate } from '../dates';

const HIJRI_MONTHS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlThani',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhuAlQadah',
  'dhuAlHijjah',
] as const;

export interface HijriDate {
  year: number;
  month: (typeof HIJRI_MONTHS)[number];
  day: number;
}

/** The dates that the converter's Umm al-Qura tables cover. */
const SUPPORTED_RANGE: DateRange = { firstDate: '1924-08-01', lastDate: '2077-11-16' };

/** Returns `date` in the Umm al-Qura calendar, or `null` outside the supported range. */
export function getHijriDate(date: LocalDate): HijriDate | null {
  if (date < SUPPORTED_RANGE.firstDate || date > SUPPORTED_RANGE.lastDate) return null;
  const utcDate = new Date(date);
  const hijriDate = gregorianToHijri({
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
  });
  const month = HIJRI_MONTHS[hijriDate.month - 1];
  return month ? { ...hijriDate, month } : null;
}

export function isInRamadan(date: LocalDate): boolean {
  return getHijriDate(date)?.month === 'ramadan';
}
