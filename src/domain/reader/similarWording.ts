import { createRange } from '../createRange';
import type { MarkedPage } from '../memorizedPages';
import { parseVerseKey } from '../mushaf/verseKey';

const MAX_MATCH_COUNT = 5;

/** Half-open ranges of word indices, flattened as `[start, end, start, end, …]`. */
type WordRanges = number[];

/** A match as the generated index stores it. */
export type IndexedMatch = [
  verseKey: string,
  page: number,
  differing: WordRanges,
  comparedDiffering: WordRanges,
];

export interface SimilarVerse {
  verseKey: string;
  page: number;
  /** The indices of this verse's words that the compared verse lacks. */
  differingWordIndices: number[];
  /** The indices of the compared verse's words that this verse lacks. */
  comparedDifferingWordIndices: number[];
}

/** Returns the first of `matches`, which are ordered closest first, that the user has memorized. */
export function listMemorizedMatches(
  matches: readonly IndexedMatch[],
  markedPages: readonly MarkedPage[],
): SimilarVerse[] {
  const isMemorized = ([verseKey, page]: IndexedMatch) =>
    markedPages
      .find((markedPage) => markedPage.page === page)
      ?.surahNumbers.includes(parseVerseKey(verseKey).surahNumber);

  return matches
    .filter(isMemorized)
    .slice(0, MAX_MATCH_COUNT)
    .map(([verseKey, page, differing, comparedDiffering]) => ({
      verseKey,
      page,
      differingWordIndices: expandRanges(differing),
      comparedDifferingWordIndices: expandRanges(comparedDiffering),
    }));
}

function expandRanges([start, end, ...laterRanges]: WordRanges): number[] {
  if (start === undefined || end === undefined) return [];
  return [...createRange(start, end - 1), ...expandRanges(laterRanges)];
}
