import { i18n } from './i18n';
import { formatSurahName } from './surahNames';
import { parseVerseKey } from '../domain/mushaf/verseKey';

/** Formats `105:5` as `Al-Fil 5`. */
export function formatVerse(verseKey: string): string {
  const { surahNumber, ayahNumber } = parseVerseKey(verseKey);
  return i18n.t('reader.surahAyah', { surah: formatSurahName(surahNumber), ayahNumber });
}
