import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  listDates,
  toInstant,
  toLocalDate,
} from './dates';

const HOUR_MS = 3_600_000;

test.each([
  ['Asia/Tokyo', '2027-03-02'],
  ['Pacific/Honolulu', '2027-03-01'],
])('toLocalDate follows the time zone %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toLocalDate(Date.parse('2027-03-02T01:00:00Z'))).toBe(expected);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

describe.each([
  { date: '2027-03-28', nextDate: '2027-03-29', hourCount: 23 },
  { date: '2027-10-31', nextDate: '2027-11-01', hourCount: 25 },
])('the $hourCount-hour day in Europe/London', ({ date, nextDate, hourCount }) => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('has that length between its local midnights', () => {
    expect(toInstant(nextDate) - toInstant(date)).toBe(hourCount * HOUR_MS);
  });

  test('is one calendar day', () => {
    expect(addDays(date, 1)).toBe(nextDate);
    expect(countDaysBetween(date, nextDate)).toBe(1);
  });
});

test('a trailing range includes its last date', () => {
  expect(listDates(getTrailingRange('2027-03-01', 2))).toEqual(['2027-02-28', '2027-03-01']);
});

test('a range that ends before it starts has no dates', () => {
  expect(listDates({ firstDate: '2027-03-05', lastDate: '2027-03-01' })).toEqual([]);
});
