import { formatInstant, formatList } from '../../i18n/format';

/** Formats as `8 Jan 2027, 13:11`. */
export function formatRecordedAt(createdAt: number): string {
  return formatList([formatInstant(createdAt, 'dayMonthYear'), formatInstant(createdAt, 'time')]);
}
