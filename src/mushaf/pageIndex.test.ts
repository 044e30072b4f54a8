import { getPagePortion, getSurah, getSurahPortions } from './pageIndex';
import { createRange } from '../domain/createRange';

test('54 pages hold more than one surah', () => {
  const portions = createRange(1, 604).map(getPagePortion);
  expect(portions.filter(({ surahNumbers }) => surahNumbers.length > 1)).toHaveLength(54);
});

test('al-Kahf spans pages 293 to 304', () => {
  expect(getSurahPortions(18).map(({ page }) => page)).toEqual(createRange(293, 304));
});

test('getSurah rejects a number outside 1 to 114', () => {
  expect(() => getSurah(115)).toThrow('surahNumber must be from 1 to 114, got 115');
});
