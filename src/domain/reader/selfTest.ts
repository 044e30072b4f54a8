import type { Mistake } from '../entries';
import type { Token } from './tokens';

export interface SelfTest {
  isTextHidden: boolean;
  /** How many words, from the start of the page, have been revealed since the text was hidden. */
  revealedCount: number;
  mistakes: Mistake[];
}

interface CueOptions {
  showsFirstWords: boolean;
}

export const INITIAL_SELF_TEST: SelfTest = { isTextHidden: false, revealedCount: 0, mistakes: [] };

/** A word shows a faint mark if one of this many latest entries of its page has it as a mistake. */
export const PAST_MISTAKE_ENTRY_COUNT = 3;

export function isTokenHidden(test: SelfTest, token: Token, options: CueOptions): boolean {
  if (!test.isTextHidden || token.kind === 'marker' || !token.isMemorized) return false;
  if (options.showsFirstWords && token.wordIndex === 0) return false;
  return token.pageWordIndex >= test.revealedCount;
}

export function toggleText(test: SelfTest): SelfTest {
  return { ...test, isTextHidden: !test.isTextHidden, revealedCount: 0 };
}

function revealThrough(test: SelfTest, token: Token): SelfTest {
  return { ...test, revealedCount: Math.max(test.revealedCount, token.pageWordIndex + 1) };
}

/** Reveals the next hidden word of `words`, and all up to `tappedToken` if that is a marker. */
export function revealOnTap(
  test: SelfTest,
  words: Token[],
  tappedToken: Token | undefined,
  options: CueOptions,
): SelfTest {
  const nextWord = words.find((word) => isTokenHidden(test, word, options));
  if (!nextWord) return test;
  const isMarkerAhead =
    tappedToken?.kind === 'marker' &&
    tappedToken.isMemorized &&
    tappedToken.pageWordIndex > nextWord.pageWordIndex;
  return revealThrough(test, isMarkerAhead ? tappedToken : nextWord);
}

/** Marks or unmarks `word`. A hidden word is revealed, since the user could not recall it. */
export function toggleMistake(test: SelfTest, word: Token): SelfTest {
  const mistakes = isMarked(test.mistakes, word)
    ? test.mistakes.filter((mistake) => !isSameWord(mistake, word))
    : [...test.mistakes, { verseKey: word.verseKey, wordIndex: word.wordIndex }];
  return { ...revealThrough(test, word), mistakes };
}

export function isMarked(mistakes: readonly Mistake[], token: Token): boolean {
  return token.kind === 'word' && mistakes.some((mistake) => isSameWord(mistake, token));
}

function isSameWord(mistake: Mistake, word: Token): boolean {
  return mistake.verseKey === word.verseKey && mistake.wordIndex === word.wordIndex;
}
