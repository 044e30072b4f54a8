import {
  formatDate,
  formatDuration,
  formatElapsedTime,
  formatLatinText,
  formatTimeOfDay,
  setUses24HourClock,
} from './format';
import { formatByteSize } from './formatByteSize';
import { formatPageRanges } from './formatPageRanges';
import { activateLanguage, i18n } from './i18n';
import { formatHijriDate } from './prayerFormats';
import { formatSecondarySurahName, formatSurahNames } from './surahNames';

beforeAll(() => activateLanguage('ar'));

test.each([
  [0, 'لا صفحات'],
  [1, 'صفحة واحدة'],
  [2, 'صفحتان'],
  [10, '١٠ صفحات'],
  [23, '٢٣ صفحة'],
  [100, '١٠٠ صفحة'],
  [604, '٦٠٤ صفحات'],
  [1200, '١٬٢٠٠ صفحة'],
])('a count of %d pages is %s', (count, expected) => {
  expect(i18n.t('common.pageCount', { count })).toBe(expected);
});

test('a fraction has the Arabic decimal separator', () => {
  expect(formatByteSize(12_440_000)).toBe('١٢٫٤ ميغابايت');
});

test('a date has Arabic names and digits', () => {
  expect(formatDate('2027-01-08', 'weekdayDayMonth')).toBe('الجمعة، ٨ يناير');
});

test('the Hijri year has no thousands separator', () => {
  expect(formatHijriDate('2027-01-08')).toBe('٣٠ رجب ١٤٤٨ هـ');
});

test.each([
  [true, '١٨:٠٥'],
  [false, '٦:٠٥\u00a0م'],
])('18:05 with uses24HourClock %s is %s', (uses24HourClock, expected) => {
  setUses24HourClock(uses24HourClock);
  expect(formatTimeOfDay('18:05')).toBe(expected);
});

test('a stopwatch pads with the Arabic-Indic zero', () => {
  expect(formatElapsedTime(3849)).toBe('١:٠٤:٠٩');
});

test('the units of a duration are joined by a conjunction', () => {
  expect(formatDuration(112)).toBe('١ د و ٥٢ ث');
});

test('page ranges have Arabic digits and commas', () => {
  expect(formatPageRanges([602, 603, 604, 582])).toBe('٦٠٢–٦٠٤، ٥٨٢');
});

test('Latin text is isolated from the direction of its paragraph', () => {
  expect(formatLatinText('786@example.com')).toBe('\u2066786@example.com\u2069');
});

test('surah names have their standalone spelling', () => {
  expect(formatSurahNames([3, 34, 78])).toBe('آل عمران، سبأ، النبأ');
});

test('a surah has no second name beside its Arabic one', () => {
  expect(formatSecondarySurahName(78)).toBeUndefined();
});
