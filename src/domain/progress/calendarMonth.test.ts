import { buildCalendarMonth } from './calendarMonth';

const history = {
  range: { firstDate: '2027-03-01', lastDate: '2027-03-31' },
  bounds: { firstDate: '2027-03-02', lastDate: '2027-03-10' },
  pageCounts: {},
  pauses: [],
};

test.each([
  ['on the day before its resume date', '2027-03-09', [7, 8]],
  ['today if it has no resume date', null, [7, 8, 9, 10]],
])('a pause ends %s', (_name, resumeDate, expectedDays) => {
  const pauses = [{ startDate: '2027-03-07', resumeDate }];

  const { days } = buildCalendarMonth({ ...history, pauses });

  expect(days.filter((day) => day.isPaused).map((day) => day.dayOfMonth)).toEqual(expectedDays);
});

test('entries dated after today colour no day', () => {
  const pageCounts = { '2027-03-10': 5, '2027-03-11': 5 };

  const { days } = buildCalendarMonth({ ...history, pageCounts });

  expect(days.filter((day) => day.level !== 'none')).toMatchObject([{ date: '2027-03-10' }]);
});
