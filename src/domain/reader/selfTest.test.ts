import {
  INITIAL_SELF_TEST,
  isMarked,
  isTokenHidden,
  narrowSelfTest,
  revealOnTap,
  type SelfTest,
  toggleMistake,
  toggleText,
} from './selfTest';
import type { Token } from './tokens';
import { getBundledPage } from '../../mushaf/bundledPages';
import { buildPageLayout } from '../../mushaf/pageLayout';

// Al-Falaq alone, between two unmarked surahs. Its first two ayahs have four words each.
const { rows, words } = buildPageLayout(getBundledPage(604), [113]);
const tokens = rows.flatMap((row) => (row.kind === 'text' ? row.tokens : []));

const HIDDEN_TEST = toggleText(INITIAL_SELF_TEST);
const NO_CUES = { showsFirstWords: false };
const FIRST_WORD_CUES = { showsFirstWords: true };

function getToken(id: string) {
  return tokens.find((token) => token.id === id)!;
}

function tapPage(selfTest: SelfTest, token?: Token, options = NO_CUES) {
  return revealOnTap(selfTest, words, token, options);
}

function listShownIds(selfTest: SelfTest, options = NO_CUES) {
  return words
    .filter((word) => word.isMemorized && !isTokenHidden(selfTest, word, options))
    .map((word) => word.id);
}

describe('hiding', () => {
  test('hides every memorized word', () => {
    expect(listShownIds(HIDDEN_TEST)).toEqual([]);
  });

  test('keeps the ayah markers', () => {
    expect(isTokenHidden(HIDDEN_TEST, getToken('marker-113:1'), NO_CUES)).toBe(false);
  });

  test('keeps a surah that is not memorized', () => {
    expect(isTokenHidden(HIDDEN_TEST, getToken('word-114:1-1'), NO_CUES)).toBe(false);
  });

  test('keeps the first word of each ayah if that option is on', () => {
    expect(listShownIds(HIDDEN_TEST, FIRST_WORD_CUES)).toEqual(
      [1, 2, 3, 4, 5].map((ayahNumber) => `word-113:${ayahNumber}-0`),
    );
  });

  test('starts from the first word each time', () => {
    expect(listShownIds(toggleText(toggleText(tapPage(HIDDEN_TEST))))).toEqual([]);
  });
});

describe('a tap', () => {
  test('reveals the next memorized word, whichever word is tapped', () => {
    expect(listShownIds(tapPage(HIDDEN_TEST, getToken('word-113:4-2')))).toEqual(['word-113:1-0']);
  });

  test('skips a first word that is already shown', () => {
    const selfTest = tapPage(HIDDEN_TEST, undefined, FIRST_WORD_CUES);

    expect(listShownIds(selfTest, FIRST_WORD_CUES)).toContain('word-113:1-1');
  });

  test('on a marker reveals through its ayah', () => {
    expect(listShownIds(tapPage(HIDDEN_TEST, getToken('marker-113:2')))).toHaveLength(8);
  });

  test('on the marker of a revealed ayah reveals the next word', () => {
    const selfTest = tapPage(HIDDEN_TEST, getToken('marker-113:2'));

    expect(listShownIds(tapPage(selfTest, getToken('marker-113:1')))).toHaveLength(9);
  });

  test('on a marker outside the memorized surahs reveals only the next word', () => {
    expect(listShownIds(tapPage(HIDDEN_TEST, getToken('marker-114:1')))).toHaveLength(1);
  });

  test('changes nothing once every word is revealed', () => {
    const selfTest = tapPage(HIDDEN_TEST, getToken('marker-113:5'));

    expect(tapPage(selfTest)).toBe(selfTest);
  });
});

describe('a mistake', () => {
  const lastWordOfAyah = getToken('word-113:2-3');

  test('is stored as a verse key and a word index', () => {
    expect(toggleMistake(INITIAL_SELF_TEST, lastWordOfAyah).mistakes).toEqual([
      { verseKey: '113:2', wordIndex: 3 },
    ]);
  });

  test('is removed by a second toggle', () => {
    const selfTest = toggleMistake(INITIAL_SELF_TEST, lastWordOfAyah);

    expect(toggleMistake(selfTest, lastWordOfAyah).mistakes).toEqual([]);
  });

  test('on a hidden word reveals through that word', () => {
    expect(listShownIds(toggleMistake(HIDDEN_TEST, lastWordOfAyah)).at(-1)).toBe('word-113:2-3');
  });

  test('on the last word of an ayah does not mark its marker', () => {
    const { mistakes } = toggleMistake(INITIAL_SELF_TEST, lastWordOfAyah);

    expect(isMarked(mistakes, getToken('marker-113:2'))).toBe(false);
  });

  test('remains when the text is hidden', () => {
    expect(toggleText(toggleMistake(INITIAL_SELF_TEST, lastWordOfAyah)).mistakes).toHaveLength(1);
  });
});

describe('a test narrowed to one ayah', () => {
  const ayahWords = words.filter((word) => word.verseKey === '113:2');
  const selfTests = words.map((_word, revealedCount) => ({ ...HIDDEN_TEST, revealedCount }));
  const narrowedTests = selfTests.map((selfTest) => narrowSelfTest(selfTest, ayahWords));

  test('hides the same words of it', () => {
    const listHiddenWords = (selfTest: SelfTest) =>
      ayahWords.filter((word) => isTokenHidden(selfTest, word, NO_CUES));

    expect(narrowedTests.map(listHiddenWords)).toEqual(selfTests.map(listHiddenWords));
  });

  test('changes only for its four words', () => {
    expect(new Set(narrowedTests.map(({ revealedCount }) => revealedCount)).size).toBe(1 + 4);
  });
});
