import type { MarkedPage } from '../domain/memorizedPages';
import {
  type IndexedMatch,
  listMemorizedMatches,
  type SimilarVerse,
} from '../domain/reader/similarWording';

/** Returns the ayahs in `markedPages` whose wording is closest to that of `verseKey`. */
export function findSimilarVerses(
  verseKey: string,
  markedPages: readonly MarkedPage[],
): SimilarVerse[] {
  // Metro evaluates the index on this first use, not when the reader opens.
  const index: Record<string, IndexedMatch[]> = require('./generated/similar-verses.json');
  return listMemorizedMatches(index[verseKey] ?? [], markedPages);
}
