import { toInstant } from './dates';
import { getEntryDate } from './entries';

const STARTED_AT = Date.parse('2027-03-01T23:58:00Z');

test('dates an entry by its start if it finishes within two hours', () => {
  expect(getEntryDate(STARTED_AT, toInstant('2027-03-02', '01:58'))).toBe('2027-03-01');
});

test('dates an entry by its finish after more than two hours', () => {
  expect(getEntryDate(STARTED_AT, toInstant('2027-03-02', '01:58') + 1)).toBe('2027-03-02');
});

test('dates an entry by its finish if the clock moved back', () => {
  expect(getEntryDate(STARTED_AT, toInstant('2027-02-28', '12:00'))).toBe('2027-02-28');
});

test('measures the two hours in elapsed time when the clocks go forward', () => {
  setTimeZone('Europe/London');
  const startedAt = toInstant('2027-03-27', '23:50');
  expect(getEntryDate(startedAt, toInstant('2027-03-28', '02:30'))).toBe('2027-03-27');
});
