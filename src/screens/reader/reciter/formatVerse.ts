import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import type { PageVerse } from '../../../domain/reciter/queue';
import { i18n } from '../../../i18n/i18n';
import { formatSurahName } from '../../../i18n/surahNames';

/** Formats as `Al-Fil 5`. */
export function formatVerse({ verseKey }: PageVerse): string {
  const { surahNumber, ayahNumber } = parseVerseKey(verseKey);
  return i18n.t('reciter.surahAyah', { surah: formatSurahName(surahNumber), ayah: ayahNumber });
}
