import { suggestCycleDays } from './suggestCycleDays';

test('suggests nothing at 40 pages a day', () => {
  expect(suggestCycleDays(280, 7)).toBeNull();
});

test('suggests a longer cycle at 41 pages a day', () => {
  expect(suggestCycleDays(281, 7)).toBe(14);
});

test('suggests 30 days for all 604 pages', () => {
  expect(suggestCycleDays(604, 7)).toBe(30);
});
