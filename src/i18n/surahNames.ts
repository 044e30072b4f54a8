import { formatList } from './format';
import { isArabic } from './i18n';
import { getSurah } from '../mushaf/pageIndex';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const ARABIC_DIACRITICS = /[\u064b-\u0653\u0670]/g;

/** Returns the name in the interface language, without diacritics. */
export function formatSurahName(surahNumber: number): string {
  if (isArabic()) return formatArabicSurahName(surahNumber);
  return getSurah(surahNumber).name.normalize('NFD').replace(LATIN_DIACRITICS, '');
}

/** Returns the Arabic name that a row shows beside a Latin one, or `undefined` in Arabic. */
export function formatSecondarySurahName(surahNumber: number): string | undefined {
  return isArabic() ? undefined : formatArabicSurahName(surahNumber);
}

export function formatSurahNames(surahNumbers: readonly number[]): string {
  return formatList(surahNumbers.map(formatSurahName));
}

function formatArabicSurahName(surahNumber: number): string {
  // The Mushaf's headings are in the genitive, which writes a final hamza below its alif.
  return getSurah(surahNumber).arabicName.replace(ARABIC_DIACRITICS, '').replace(/إ$/, 'أ');
}
