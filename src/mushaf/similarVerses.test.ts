import { getPagePortion, getSurahPortions } from './pageIndex';
import { findSimilarVerses } from './similarVerses';
import { createRange } from '../domain/createRange';
import type { MarkedPage } from '../domain/memorizedPages';
import { getJuzPages } from '../domain/mushaf/juz';

const JUZ_30 = getJuzPages(30).map(getPagePortion);

function listMatchKeys(verseKey: string, markedPages: MarkedPage[]) {
  return findSimilarVerses(verseKey, markedPages).map((match) => match.verseKey);
}

test('only memorized matches are listed, closest first', () => {
  expect(listMatchKeys('84:25', JUZ_30)).toEqual(['95:6', '103:3', '85:11']);
});

test('a match in an unmarked surah of a marked page is left out', () => {
  expect(listMatchKeys('84:25', getSurahPortions(103))).toEqual(['103:3']);
  expect(listMatchKeys('84:25', getSurahPortions(105))).toEqual([]);
});

test('at most five matches are listed', () => {
  expect(listMatchKeys('85:11', createRange(1, 604).map(getPagePortion))).toHaveLength(5);
});

test('a match gives the differing words of both ayahs', () => {
  expect(findSimilarVerses('98:1', JUZ_30)).toEqual([
    {
      verseKey: '98:6',
      page: 599,
      differingWordIndices: [0, 7, 8, 9, 10, 11, 12, 13, 14, 15],
      comparedDifferingWordIndices: [0, 1, 8, 9, 10, 11],
    },
  ]);
});

test('an identical ayah has no differing words', () => {
  expect(findSimilarVerses('109:3', JUZ_30)).toMatchObject([
    { verseKey: '109:5', differingWordIndices: [], comparedDifferingWordIndices: [] },
  ]);
});

test('an ayah that is not in the index has no matches', () => {
  expect(listMatchKeys('112:1', JUZ_30)).toEqual([]);
});
