import fc from 'fast-check';

import type { ScheduleDay } from './types';
import { simulateSchedule } from '../../../test/simulateSchedule';
import { type PageRating, RATINGS } from '../entries';

fc.configureGlobal({ seed: 20270301, numRuns: 150 });

const DAY_COUNT = 60;

const dayBehaviors = fc.record({
  ratings: fc.array(fc.constantFrom(...RATINGS), { minLength: 1, maxLength: 4 }),
  extraPageIndexes: fc.array(fc.nat(), { maxLength: 8 }),
  unrevisedCount: fc.nat(6),
});

const users = fc.record({
  pages: fc.uniqueArray(fc.integer({ min: 1, max: 604 }), {
    minLength: 1,
    maxLength: 50,
    size: 'max',
  }),
  cycleDays: fc.integer({ min: 1, max: 10 }),
  // The behaviors repeat, so that a short list is a habit, such as rating every page Weak.
  behaviors: fc.array(dayBehaviors, { minLength: 1 }),
});

type User = typeof users extends fc.Arbitrary<infer Value> ? Value : never;

function listRevisions(user: User, day: ScheduleDay, dayIndex: number, finishesDay: boolean) {
  const behavior = user.behaviors[dayIndex % user.behaviors.length]!;
  const assignedPages = day.assignedPages.slice(finishesDay ? 0 : behavior.unrevisedCount);
  const extraPages = behavior.extraPageIndexes.map(
    (index) => user.pages[index % user.pages.length]!,
  );
  return [...new Set([...assignedPages, ...extraPages])].map((page): PageRating => ({
    page,
    rating: behavior.ratings[page % behavior.ratings.length]!,
  }));
}

function simulateUser(user: User, reviseDay: (day: ScheduleDay, dayIndex: number) => PageRating[]) {
  return simulateSchedule({ ...user, dayCount: DAY_COUNT, reviseDay });
}

/** Returns the most consecutive days on which any one of `pages` was not revised. */
function getLongestGap(pages: number[], revisedPagesByDay: number[][]): number {
  const gaps = pages.flatMap((page) => {
    let gap = 0;
    return revisedPagesByDay.map(
      (revisedPages) => (gap = revisedPages.includes(page) ? 0 : gap + 1),
    );
  });
  return Math.max(...gaps);
}

function assertForEveryDay(predicate: (day: ScheduleDay, user: User) => boolean) {
  fc.assert(
    fc.property(users, (user) => {
      const days = simulateUser(user, (day, index) => listRevisions(user, day, index, false));
      expect(days.filter((day) => !predicate(day, user))).toEqual([]);
    }),
  );
}

test('a day has only memorized pages', () => {
  assertForEveryDay((day, { pages }) => day.assignedPages.every((page) => pages.includes(page)));
});

test('a day has no page twice', () => {
  assertForEveryDay(({ assignedPages }) => new Set(assignedPages).size === assignedPages.length);
});

test('a day has at most twice the quota', () => {
  assertForEveryDay(
    (day, { pages, cycleDays }) =>
      day.assignedPages.length <= 2 * Math.ceil(pages.length / cycleDays),
  );
});

test('finishing every day, with no weak or extra page, covers every page in any cycle', () => {
  fc.assert(
    fc.property(users, (user) => {
      const days = simulateUser(user, (day) =>
        day.assignedPages.map((page) => ({ page, rating: 'okay' })),
      );
      const revisedPagesByDay = days.map((day) => day.assignedPages);
      expect(getLongestGap(user.pages, revisedPagesByDay)).toBeLessThan(user.cycleDays);
    }),
  );
});

test('finishing every day covers every page in four cycles, whatever the ratings and extras', () => {
  fc.assert(
    fc.property(users, (user) => {
      const reviseDay = (day: ScheduleDay, index: number) => listRevisions(user, day, index, true);
      const revisedPagesByDay = simulateUser(user, reviseDay).map((day, index) =>
        reviseDay(day, index).map(({ page }) => page),
      );
      expect(getLongestGap(user.pages, revisedPagesByDay)).toBeLessThan(4 * user.cycleDays);
    }),
  );
});

test('the order in which pages are revised does not change the next day', () => {
  fc.assert(
    fc.property(users, (user) => {
      const reviseDay = (day: ScheduleDay, index: number) => listRevisions(user, day, index, false);
      const reversedDays = simulateUser(user, (day, index) => reviseDay(day, index).reverse());
      expect(reversedDays).toEqual(simulateUser(user, reviseDay));
    }),
  );
});
