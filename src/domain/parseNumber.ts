import { normalizeTypedText } from './typedText';

const LEADING_MINUS_SIGN = /^[-\u2010-\u2015\u2212]\s*/;
const DECIMAL_SEPARATOR = /[,\u060c\u066b]/;
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/**
 * Reads a decimal number as people type it, such as `69,6492`, `−0.1278` or `٥١٫٥٠٧٤`.
 * A comma is always the decimal separator. Returns `null` for empty or malformed `text`.
 */
export function parseNumber(text: string): number | null {
  const asciiText = normalizeTypedText(text)
    .replace(LEADING_MINUS_SIGN, '-')
    .replace(DECIMAL_SEPARATOR, '.');
  const value = Number(asciiText);
  return DECIMAL_NUMBER.test(asciiText) && Number.isFinite(value) ? value : null;
}
