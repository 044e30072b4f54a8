/** Splits a key such as `2:255`. */
export function parseVerseKey(verseKey: string): { surahNumber: number; ayahNumber: number } {
  const [surah, ayah] = verseKey.split(':');
  return { surahNumber: Number(surah), ayahNumber: Number(ayah) };
}
