/**
 * Starts a string that has no Arabic letter. Android takes a paragraph's direction from its first
 * letter, and lays out a paragraph without one from left to right.
 */
export const RTL_MARK = '\u200f';

/** Keeps the digits and punctuation of Latin `text` in order inside an Arabic sentence. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}
