import { createRange } from '../createRange';
import { getJuzPages, getPageJuz } from './juz';

test.each([
  [1, 1, 21],
  [2, 22, 41],
  [29, 562, 581],
  [30, 582, 604],
])('juz %d has pages %d to %d', (juz, firstPage, lastPage) => {
  expect(getJuzPages(juz)).toEqual(createRange(firstPage, lastPage));
});

test('the 30 juz hold every page once', () => {
  expect(createRange(1, 30).flatMap(getJuzPages)).toEqual(createRange(1, 604));
});

test('getPageJuz returns the juz that lists the page', () => {
  for (const page of createRange(1, 604)) {
    expect(getJuzPages(getPageJuz(page))).toContain(page);
  }
});
