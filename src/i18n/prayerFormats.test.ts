import {
  formatAdjustment,
  formatBearing,
  formatCoordinates,
  formatCountdown,
  formatHijriDate,
  formatPrayerTime,
} from './prayerFormats';
import { APIA, LONDON } from '../../test/fixtures/cities';

test.each([
  ['2027-01-08T12:49:00', 'in 1 h 4 min'],
  ['2027-01-08T13:11:30', 'in 42 min'],
  ['2027-01-08T13:52:59', 'in 1 min'],
])('the countdown to 13:53 at %s is %s', (now, expected) => {
  expect(formatCountdown(new Date('2027-01-08T13:53'), Date.parse(now))).toBe(expected);
});

test('an estimated time is marked as approximate', () => {
  const time = new Date('2027-01-08T13:53');
  expect(formatPrayerTime({ name: 'asr', time, isEstimate: true })).toBe('≈13:53');
});

test('a bearing that rounds to 360 is shown as 0°', () => {
  expect(formatBearing(359.7)).toBe('0°');
});

test.each([
  [LONDON, '51.51° N, 0.13° W'],
  [APIA, '13.83° S, 171.77° W'],
])('%j is shown as %s', (coordinates, expected) => {
  expect(formatCoordinates(coordinates)).toBe(expected);
});

test('the Hijri year has no thousands separator', () => {
  expect(formatHijriDate('2027-01-08')).toBe('30 Rajab 1448');
});

test('an adjustment shows its sign', () => {
  expect([5, -5, 0].map(formatAdjustment)).toEqual(['+5 min', '−5 min', '0 min']);
});
