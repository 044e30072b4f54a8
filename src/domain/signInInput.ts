import { normalizeTypedText } from './typedText';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Returns the address as the server stores it, or `null` if `text` is not an address. */
export function parseEmail(text: string): string | null {
  const email = normalizeTypedText(text).toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/**
 * Returns at most `CODE_LENGTH` ASCII digits from typed text or from a pasted sentence.
 * A complete code that is pasted after `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode = ''): string {
  const addedCode = extractDigits(
    text.startsWith(previousCode) ? text.slice(previousCode.length) : text,
  );
  return addedCode.length === CODE_LENGTH ? addedCode : extractDigits(text);
}

function extractDigits(text: string): string {
  const digitRuns: string[] = normalizeTypedText(text).match(/\d+/g) ?? [];
  const completeRun = digitRuns.find((digits) => digits.length === CODE_LENGTH);
  return completeRun ?? digitRuns.join('').slice(0, CODE_LENGTH);
}
