import { formatDate, formatDuration, formatElapsedTime, joinDetails } from './format';
import { i18n } from './i18n';

test.each(['Pacific/Honolulu', 'Asia/Tokyo'])('formatDate keeps the date in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(formatDate('2027-01-08', 'weekdayDayMonth')).toBe('Friday, 8 January');
});

test.each([
  [0, '0:00'],
  [112.9, '1:52'],
  [3849, '1:04:09'],
  [-3, '0:00'],
])('formatElapsedTime(%d) is %s', (durationSec, expected) => {
  expect(formatElapsedTime(durationSec)).toBe(expected);
});

test.each([
  [0, '0 s'],
  [45, '45 s'],
  [112, '1 min 52 s'],
  [120, '2 min'],
  [3600, '1 h'],
  [3849, '1 h 4 min'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('joinDetails omits falsy details', () => {
  expect(joinDetails('Page 590', false, undefined, 'Juz 30')).toBe('Page 590 · Juz 30');
});

test.each([
  [999, '999 pages'],
  [1000, '1,000 pages'],
])('the count %d is interpolated as %s', (count, expected) => {
  expect(i18n.t('common.pageCount', { count })).toBe(expected);
});
