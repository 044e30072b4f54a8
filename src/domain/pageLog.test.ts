import { cycleException, listPageRatings, togglePages } from './pageLog';

test('toggling a partly selected group selects all of it, in ascending order', () => {
  expect(togglePages([600, 583], [582, 583])).toEqual([582, 583, 600]);
});

test('toggling a fully selected group deselects only that group', () => {
  expect(togglePages([582, 583, 600], [582, 583])).toEqual([600]);
});

test.each([
  [undefined, 'weak'],
  ['weak', 'okay'],
  ['okay', 'strong'],
  ['strong', undefined],
] as const)('an exception cycles from %s to %s', (rating, expected) => {
  expect(cycleException({ 582: rating }, 582)[582]).toBe(expected);
});

test('a page takes the common rating unless it has an exception', () => {
  expect(listPageRatings([582, 583], 'strong', { 583: 'weak' })).toEqual([
    { page: 582, rating: 'strong' },
    { page: 583, rating: 'weak' },
  ]);
});
