import { filterPagesBetween, groupPageRanges, parsePageNumber } from './pageRanges';

test('groupPageRanges keeps the order of a day that wraps', () => {
  expect(groupPageRanges([603, 604, 582])).toEqual([
    { firstPage: 603, lastPage: 604 },
    { firstPage: 582, lastPage: 582 },
  ]);
});

test.each<[number, number]>([
  [2, 590],
  [590, 2],
])('filterPagesBetween includes the ends %i and %i', (firstEnd, secondEnd) => {
  expect(filterPagesBetween([1, 2, 582, 590, 591], [firstEnd, secondEnd])).toEqual([2, 582, 590]);
});

test.each(['590', ' 590 ', '0590', '٥٩٠', '۵۹۰', '\u200f٥٩٠\u200e\u00a0'])(
  'parsePageNumber reads "%s"',
  (text) => {
    expect(parsePageNumber(text)).toBe(590);
  },
);

test.each(['', '0', '605', '-5', '5.5', '1e2', '5 9', 'five'])(
  'parsePageNumber rejects "%s"',
  (text) => {
    expect(parsePageNumber(text)).toBeNull();
  },
);
