import { surahs } from './pageIndex';
import { searchSurahs } from './searchSurahs';

test.each([
  ['yasin', 36],
  ['Yaseen', 36],
  ['ya sin', 36],
  ['يس', 36],
  ['36', 36],
  ['٣٦', 36],
  ['۳۶', 36],
  ['tawba', 9],
  ['imran', 3],
  ['Aal-e-Imran', 3],
  ['surah mulk', 67],
  ['  SURAT AL MULK ', 67],
  ['surah 11', 11],
  ['الانعام', 6],
  ['بقره', 2],
  ['سورة الكهف', 18],
  ['آل عمران', 3],
  ['الکہف', 18],
  ['سورۃ البقرۃ', 2],
  ['alkahf', 18],
  ["al-ma'idah", 5],
  ['al-layl', 92],
  ['kawthar', 108],
  ['al rahman', 55],
  ['yousuf', 12],
])('%p finds only surah %d', (query, expectedSurah) => {
  expect(searchSurahs(query)).toEqual([expectedSurah]);
});

test.each(['name', 'arabicName'] as const)('every surah is first for its own %s', (field) => {
  const firstResults = surahs.map((surah) => searchSurahs(surah[field])[0]);
  expect(firstResults).toEqual(surahs.map((surah) => surah.number));
});

test('an exact match precedes partial matches', () => {
  expect(searchSurahs('nas')).toEqual([114, 110]);
});

test('a blank query matches every surah', () => {
  expect(searchSurahs('  ')).toHaveLength(114);
});

test.each(['xyz', '115', '0', 'Ясин', '?'])('%p matches nothing', (query) => {
  expect(searchSurahs(query)).toEqual([]);
});
