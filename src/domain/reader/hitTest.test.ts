import { findNearestTarget } from './hitTest';

// Two rows that are 32 points apart, with boxes that are 40 points high and therefore overlap.
const TARGETS = [
  { name: 'top left', frame: { x: 0, y: 0, width: 40, height: 40 } },
  { name: 'top right', frame: { x: 60, y: 0, width: 40, height: 40 } },
  { name: 'bottom', frame: { x: 0, y: 32, width: 55, height: 40 } },
  { name: 'bottom placeholder', frame: { x: 60, y: 51, width: 40, height: 2 } },
];

function findName(x: number, y: number) {
  return findNearestTarget(TARGETS, { x, y }, 44)?.name;
}

test('a touch inside a word selects it', () => {
  expect(findName(70, 10)).toBe('top right');
});

test('a touch where the boxes of two rows overlap selects the nearer row', () => {
  expect([findName(20, 33), findName(20, 39)]).toEqual(['top left', 'bottom']);
});

test('a touch in a gap selects the nearest word of its own row', () => {
  expect(findName(52, 33)).toBe('top right');
});

test("a placeholder can be touched over its row's whole height", () => {
  expect(findName(80, 39)).toBe('bottom placeholder');
});

test.each([
  ['below', 20, 120],
  ['beside', 160, 20],
])('a touch far %s the text selects nothing', (_side, x, y) => {
  expect(findName(x, y)).toBeUndefined();
});
