import type { PageVerse, VerseRange } from './queue';
import { compareVerses } from '../mushaf/verseKey';

export function isVerseInRange(verse: PageVerse, { first, last }: VerseRange): boolean {
  return compareVerses(first, verse) <= 0 && compareVerses(verse, last) <= 0;
}

/** Sets one bound of `range`. The other bound follows it if they would cross. */
export function setRangeBound(
  range: VerseRange,
  bound: keyof VerseRange,
  verse: PageVerse,
): VerseRange {
  const changed = { ...range, [bound]: verse };
  return compareVerses(changed.first, changed.last) <= 0 ? changed : { first: verse, last: verse };
}
