import {
  createSelection,
  getSelectionState,
  listSelectedPortions,
  togglePortions,
} from './selection';
import { getPagePortion, getSurahPortions } from '../../mushaf/pageIndex';

const emptySelection = createSelection([]);

test('marking al-Ikhlas marks page 604 without its two other surahs', () => {
  const selection = togglePortions(emptySelection, getSurahPortions(112));
  expect(listSelectedPortions(selection)).toEqual([{ page: 604, surahNumbers: [112] }]);
});

test('a page with one of its surahs marked has the state "some"', () => {
  const selection = createSelection(getSurahPortions(112));
  expect(getSelectionState(selection, [getPagePortion(604)])).toBe('some');
});

test('toggling a partly marked page marks all of its surahs', () => {
  const selection = togglePortions(createSelection(getSurahPortions(113)), [getPagePortion(604)]);
  expect(selection.get(604)).toEqual([112, 113, 114]);
});

test('unmarking a surah keeps the other surahs of a shared page', () => {
  const selection = togglePortions(createSelection([getPagePortion(604)]), getSurahPortions(113));
  expect(selection.get(604)).toEqual([112, 114]);
});

test('unmarking the last surah of a page removes the page', () => {
  const selection = togglePortions(createSelection(getSurahPortions(112)), getSurahPortions(112));
  expect(selection.size).toBe(0);
});

test('portions are listed in page order', () => {
  const selection = createSelection([600, 3, 41].map(getPagePortion));
  expect(listSelectedPortions(selection).map(({ page }) => page)).toEqual([3, 41, 600]);
});
