import type { MushafPage } from './bundledPages';
import { toArabicIndicDigits } from '../domain/digits';
import { getLineScale } from '../domain/mushaf/lineFitting';
import { parseVerseKey } from '../domain/mushaf/verseKey';
import type { Token } from '../domain/reader/tokens';

/** The font draws this sign and the digits after it as one ornament. */
const END_OF_AYAH_SIGN = '\u06DD';

export interface HeadingRow {
  kind: 'banner' | 'basmala';
  surahNumber: number;
  text: string;
  isMemorized: boolean;
}

interface TextRow {
  kind: 'text';
  tokens: Token[];
  isCentered: boolean;
  /** The horizontal scale that fits the line to the text width. */
  scale: number;
}

export type PageRow = HeadingRow | TextRow;

export interface PageLayout {
  rows: PageRow[];
  words: Token[];
  memorizedVerseKeys: string[];
}

/** Returns the printed rows of a page, of which the user knows the surahs in `surahNumbers`. */
export function buildPageLayout(
  { verses, lines }: MushafPage,
  surahNumbers: readonly number[],
): PageLayout {
  const memorizedVerseKeys = verses
    .map((verse) => verse.verseKey)
    .filter((verseKey) => surahNumbers.includes(parseVerseKey(verseKey).surahNumber));
  const words = listWords(verses, memorizedVerseKeys);

  const rows = lines.map((line): PageRow => {
    if (line.kind !== 'text') {
      const text = line.kind === 'banner' ? line.title : line.text;
      const isMemorized = surahNumbers.includes(line.surah);
      return { kind: line.kind, surahNumber: line.surah, text, isMemorized };
    }
    const tokens = words.slice(line.start, line.end).flatMap((word) => {
      const isLastOfVerse = words[word.pageWordIndex + 1]?.verseKey !== word.verseKey;
      return isLastOfVerse ? [word, createMarker(word)] : [word];
    });
    const scale = line.isCentered ? 1 : getLineScale(line.widthEm, tokens.length);
    return { kind: 'text', tokens, isCentered: line.isCentered, scale };
  });

  return { rows, words, memorizedVerseKeys };
}

/** Joins each run of text rows into one paragraph, for text that wraps freely. */
export function joinTextRows(rows: PageRow[]): PageRow[] {
  const joinedRows: PageRow[] = [];
  for (const row of rows) {
    const previousRow = joinedRows.at(-1);
    if (row.kind !== 'text') joinedRows.push(row);
    else if (previousRow?.kind === 'text') previousRow.tokens.push(...row.tokens);
    else joinedRows.push({ ...row, tokens: [...row.tokens] });
  }
  return joinedRows;
}

function listWords(verses: MushafPage['verses'], memorizedVerseKeys: string[]): Token[] {
  const words: Token[] = [];
  for (const { verseKey, text: verseText } of verses) {
    const isMemorized = memorizedVerseKeys.includes(verseKey);
    verseText.split(' ').forEach((text, wordIndex) => {
      const id = `word-${verseKey}-${wordIndex}`;
      const pageWordIndex = words.length;
      words.push({ kind: 'word', id, text, verseKey, wordIndex, pageWordIndex, isMemorized });
    });
  }
  return words;
}

function createMarker(lastWord: Token): Token {
  const { ayahNumber } = parseVerseKey(lastWord.verseKey);
  return {
    ...lastWord,
    kind: 'marker',
    id: `marker-${lastWord.verseKey}`,
    text: END_OF_AYAH_SIGN + toArabicIndicDigits(String(ayahNumber)),
  };
}
