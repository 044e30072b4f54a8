import { countExcessCharacters, isValidQuestion } from './messages';

test.each([
  ['an empty draft', '', false],
  ['a blank draft', ' \n', false],
  ['a draft of only a direction mark', '\u200f ', false],
  ['2,000 characters inside white space', ` ${'a'.repeat(2000)}\n`, true],
  ['2,000 emoji', '🙂'.repeat(2000), true],
  ['2,001 characters', 'a'.repeat(2001), false],
])('the validity of %s', (_name, draft, isValid) => {
  expect(isValidQuestion(draft)).toBe(isValid);
});

test('the excess counts the characters beyond 2,000', () => {
  expect(countExcessCharacters('a'.repeat(2012))).toBe(12);
});
