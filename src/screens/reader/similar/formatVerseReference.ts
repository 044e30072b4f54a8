import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import { i18n } from '../../../i18n/i18n';
import { formatSurahName } from '../../../i18n/surahNames';

/** Formats `2:255` as `Al-Baqarah 255`. */
export function formatVerseReference(verseKey: string): string {
  const { surahNumber, ayahNumber } = parseVerseKey(verseKey);
  return i18n.t('reader.similar.reference', { surah: formatSurahName(surahNumber), ayahNumber });
}
