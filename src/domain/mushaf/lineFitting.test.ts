import { getLineScale, getPageFontSize } from './lineFitting';

test('the width sets the font size on a tall screen', () => {
  expect(getPageFontSize({ width: 340, height: 700 }, 15)).toBe(20);
});

test('a short screen reduces the font size until a row is 1.6 em high', () => {
  expect(getPageFontSize({ width: 340, height: 360 }, 15)).toBe(15);
});

test('an opening page of 8 rows is 15.2 em wide, also on a short screen', () => {
  expect(getPageFontSize({ width: 380, height: 360 }, 8)).toBe(25);
});

test('a wide line is narrowed to leave 0.2 em between its words', () => {
  expect(getLineScale(18, 11)).toBeCloseTo(0.85);
});

test('a short line is widened by at most a fifth', () => {
  expect(getLineScale(9, 5)).toBe(1.2);
});
