import { isVerseInRange, setRangeBound } from './verseRange';

const buildVerse = (verseKey: string) => ({ page: 600, verseKey });
const range = { first: buildVerse('100:9'), last: buildVerse('101:2') };

test.each([
  ['100:8', false],
  ['100:9', true],
  ['100:10', true],
  ['101:2', true],
  ['101:10', false],
])('isVerseInRange(%s, 100:9–101:2) is %s', (verseKey, expected) => {
  expect(isVerseInRange(buildVerse(verseKey), range)).toBe(expected);
});

test('setRangeBound keeps the other bound', () => {
  const last = buildVerse('101:5');

  expect(setRangeBound(range, 'last', last)).toEqual({ first: range.first, last });
});

test('setRangeBound moves the other bound instead of crossing it', () => {
  const verse = buildVerse('101:5');

  expect(setRangeBound(range, 'first', verse)).toEqual({ first: verse, last: verse });
});
