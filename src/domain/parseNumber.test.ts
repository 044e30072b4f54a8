import fc from 'fast-check';

import { toArabicIndicDigits } from './digits';
import { parseNumber } from './parseNumber';

test.each([
  ['a decimal point', '51.5074', 51.5074],
  ['a decimal comma', '69,6492', 69.6492],
  ['the minus sign U+2212', '−0.1278', -0.1278],
  ['an en dash followed by a space', '– 0.1278', -0.1278],
  ['Arabic-Indic digits', '٥١٫٥٠٧٤', 51.5074],
  ['Persian digits', '۳۵٫۶۹', 35.69],
  ['an Arabic comma', '٥١،٥', 51.5],
  ['bidirectional marks', '\u061c-٠٫١٢\u200f', -0.12],
  ['a zero-width non-joiner', '۳۵\u200c', 35],
  ['a plus sign and outer spaces', ' +7 ', 7],
  ['a missing integer part', '.5', 0.5],
  ['zero', '0', 0],
])('reads %s', (_description, text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '  ', '-', '.', '12abc', '1.2.3', '1,234.5', '1 2', '1e3', '0x10', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('returns null for a number that overflows', () => {
  expect(parseNumber('9'.repeat(400))).toBeNull();
});

test('reads the same value from Arabic and ASCII notation', () => {
  const property = fc.property(fc.integer({ min: -1_800_000, max: 1_800_000 }), (scaledValue) => {
    const value = scaledValue / 10_000;
    expect(parseNumber(toArabicIndicDigits(String(value)).replace('.', '٫'))).toBe(value);
  });
  fc.assert(property, { seed: 1 });
});
