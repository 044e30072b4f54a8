import { formatList } from './format';
import { getSurah } from '../mushaf/pageIndex';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const ARABIC_DIACRITICS = /[\u064b-\u0653\u0670]/g;

/** Returns the name in the interface language, without diacritics. */
export function formatSurahName(surahNumber: number): string {
  return getSurah(surahNumber).name.normalize('NFD').replace(LATIN_DIACRITICS, '');
}

export function formatArabicSurahName(surahNumber: number): string {
  return getSurah(surahNumber).arabicName.replace(ARABIC_DIACRITICS, '');
}

export function formatSurahNames(surahNumbers: readonly number[]): string {
  return formatList(surahNumbers.map(formatSurahName));
}
