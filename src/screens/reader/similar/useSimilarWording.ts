import type { SimilarVerse } from '../../../domain/reader/similarWording';
import { findSimilarVerses } from '../../../mushaf/similarVerses';
import { useAppSelector } from '../../../store/hooks';
import { selectMemorizedPages } from '../../../store/plan/selectors';

export interface MatchedVerse {
  verseKey: string;
  matches: SimilarVerse[];
}

/** Returns those of `verseKeys` that have a match in the user's memorized pages. */
export function useSimilarWording(verseKeys: readonly string[]): MatchedVerse[] {
  const memorizedPages = useAppSelector(selectMemorizedPages);
  return verseKeys
    .map((verseKey) => ({ verseKey, matches: findSimilarVerses(verseKey, memorizedPages) }))
    .filter(({ matches }) => matches.length > 0);
}
