import { getHijriDate, isInRamadan } from './hijriDate';

test('8 January 2027 is 30 Rajab 1448', () => {
  expect(getHijriDate('2027-01-08')).toEqual({ year: 1448, month: 'rajab', day: 30 });
});

test('the result does not depend on the time zone', () => {
  setTimeZone('America/Los_Angeles');
  expect(getHijriDate('2027-01-08')?.day).toBe(30);
});

test.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
])('isInRamadan(%s) is %s', (date, expected) => {
  expect(isInRamadan(date)).toBe(expected);
});

test.each(['1924-08-01', '2077-11-16'])('converts %s, an end of the supported range', (date) => {
  expect(getHijriDate(date)).not.toBeNull();
});

test.each(['1924-07-31', '2077-11-17'])('returns null for %s, outside the range', (date) => {
  expect(getHijriDate(date)).toBeNull();
});
