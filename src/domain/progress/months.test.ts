import { getMonthRange, getWeekColumn, shiftMonth } from './months';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

describe('shiftMonth', () => {
  const bounds = { firstDate: '2026-10-20', lastDate: '2027-04-08' };

  test('keeps the day of the month across a year', () => {
    expect(shiftMonth('2027-01-15', -1, bounds)).toBe('2026-12-15');
  });

  test('stops at the end of a shorter month', () => {
    expect(shiftMonth('2027-03-31', -1, bounds)).toBe('2027-02-28');
  });

  test.each([
    ['2026-11-05', -1, '2026-10-20'],
    ['2027-03-25', 1, '2027-04-08'],
  ])('clamps %s moved by %i to the bound %s', (date, monthCount, expectedDate) => {
    expect(shiftMonth(date, monthCount, bounds)).toBe(expectedDate);
  });

  test.each([
    ['2026-10-25', -1],
    ['2027-04-01', 1],
  ])('returns null if %s moved by %i is in a month outside the bounds', (date, monthCount) => {
    expect(shiftMonth(date, monthCount, bounds)).toBeNull();
  });
});

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 4],
  ['Saturday', 6, 6],
])('a Friday has its column in a week that starts on %s', (_name, firstWeekday, expected) => {
  expect(getWeekColumn('2027-01-01', firstWeekday)).toBe(expected);
});
