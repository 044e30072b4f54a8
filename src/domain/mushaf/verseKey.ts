/** Splits a key such as `2:255`. */
export function parseVerseKey(verseKey: string): { surahNumber: number; ayahNumber: number } {
  const [surah, ayah] = verseKey.split(':');
  return { surahNumber: Number(surah), ayahNumber: Number(ayah) };
}

/** Orders verses as the Mushaf does. */
export function compareVerses(first: { verseKey: string }, second: { verseKey: string }): number {
  const firstVerse = parseVerseKey(first.verseKey);
  const secondVerse = parseVerseKey(second.verseKey);
  return (
    firstVerse.surahNumber - secondVerse.surahNumber ||
    firstVerse.ayahNumber - secondVerse.ayahNumber
  );
}
