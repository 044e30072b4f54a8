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

export function isTokenHidden(selfTest: SelfTest, token: Token, options: CueOptions): boolean {
  if (!selfTest.isTextHidden || token.kind === 'marker' || !token.isMemorized) return false;
  if (options.showsFirstWords && token.wordIndex === 0) return false;
  return token.pageWordIndex >= selfTest.revealedCount;
}

/** The result hides the same `tokens`, but its values change only if one of them is revealed. */
export function narrowSelfTest(selfTest: SelfTest, tokens: readonly Token[]): SelfTest {
  const lastRevealedToken = tokens
    .filter((token) => token.pageWordIndex < selfTest.revealedCount)
    .at(-1);
  return {
    ...selfTest,
    revealedCount: lastRevealedToken ? lastRevealedToken.pageWordIndex + 1 : 0,
  };
}

export function toggleText(selfTest: SelfTest): SelfTest {
  return { ...selfTest, isTextHidden: !selfTest.isTextHidden, revealedCount: 0 };
}

function revealThrough(selfTest: SelfTest, token: Token): SelfTest {
  return { ...selfTest, revealedCount: Math.max(selfTest.revealedCount, token.pageWordIndex + 1) };
}

/** Reveals the next hidden word of `words`, and all up to `tappedToken` if that is a marker. */
export function revealOnTap(
  selfTest: SelfTest,
  words: Token[],
  tappedToken: Token | undefined,
  options: CueOptions,
): SelfTest {
  const nextWord = words.find((word) => isTokenHidden(selfTest, word, options));
  if (!nextWord) return selfTest;
  const isMarkerAhead =
    tappedToken?.kind === 'marker' &&
    tappedToken.isMemorized &&
    tappedToken.pageWordIndex > nextWord.pageWordIndex;
  return revealThrough(selfTest, isMarkerAhead ? tappedToken : nextWord);
}

/** Marks or unmarks `word`. A hidden word is revealed, since the user could not recall it. */
export function toggleMistake(selfTest: SelfTest, word: Token): SelfTest {
  const mistakes = isMarked(selfTest.mistakes, word)
    ? selfTest.mistakes.filter((mistake) => !isSameWord(mistake, word))
    : [...selfTest.mistakes, { verseKey: word.verseKey, wordIndex: word.wordIndex }];
  return { ...revealThrough(selfTest, word), mistakes };
}

export function isMarked(mistakes: readonly Mistake[], token: Token): boolean {
  return token.kind === 'word' && mistakes.some((mistake) => isSameWord(mistake, token));
}

function isSameWord(mistake: Mistake, word: Token): boolean {
  return mistake.verseKey === word.verseKey && mistake.wordIndex === word.wordIndex;
}
