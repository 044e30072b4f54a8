import type { Direction } from '../language';

// Hebrew, Arabic and their neighbours, without Arabic digits and punctuation.
const RTL_LETTER =
  /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d5\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// Latin, Greek, Cyrillic, and the scripts of South and East Asia.
const LTR_LETTER = /[A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]/;

const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

/**
 * Returns the direction of most words in `text`, or `null` if it has no letter.
 * The first letter would mislead: an English reply often opens with an Arabic greeting.
 */
export function detectTextDirection(text: string): Direction | null {
  const directions = listWordDirections(text);
  const rtlWordCount = directions.filter((direction) => direction === 'rtl').length;
  const ltrWordCount = directions.length - rtlWordCount;
  if (rtlWordCount === ltrWordCount) return directions[0] ?? null;
  return rtlWordCount > ltrWordCount ? 'rtl' : 'ltr';
}

/**
 * Puts an invisible mark before each line whose first word runs against `direction`.
 * Android has no `writingDirection`, and orders each line's words by its first letter.
 */
export function addDirectionMarks(text: string, direction: Direction): string {
  return text.replace(/.+/g, (line) => {
    const [firstDirection = direction] = listWordDirections(line);
    return firstDirection === direction ? line : DIRECTION_MARKS[direction] + line;
  });
}

function listWordDirections(text: string): Direction[] {
  return text.split(/\s+/).flatMap((word) => {
    if (RTL_LETTER.test(word)) return 'rtl';
    return LTR_LETTER.test(word) ? 'ltr' : [];
  });
}
