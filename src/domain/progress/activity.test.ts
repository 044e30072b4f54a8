import { getActivityLevel, listDailyPageCounts } from './activity';

test.each([
  [0, 'none'],
  [1, 'low'],
  [4, 'low'],
  [5, 'medium'],
  [9, 'medium'],
  [10, 'high'],
  [604, 'high'],
])('a day with %i pages has the level %s', (pageCount, expectedLevel) => {
  expect(getActivityLevel(pageCount)).toBe(expectedLevel);
});

test('a date without entries has a count of 0', () => {
  const range = { firstDate: '2027-02-28', lastDate: '2027-03-01' };

  expect(listDailyPageCounts({ '2027-03-01': 4 }, range)).toEqual([
    { date: '2027-02-28', pageCount: 0 },
    { date: '2027-03-01', pageCount: 4 },
  ]);
});
