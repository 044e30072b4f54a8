import { toAsciiDigits } from './digits';

// Zero-width characters and direction marks, which text copied from Arabic often contains.
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Removes invisible characters and outer spaces, and converts digits to ASCII. */
export function normalizeTypedText(text: string): string {
  return toAsciiDigits(removeInvisibleCharacters(text)).trim();
}
