import { simulateUser, type Simulation } from '../../../test/simulateUser';

// The month is March 2027, in which London's clocks go forward.
describe.each([2, 3])('in a month of random actions with seed %i', (seed) => {
  let days: Simulation['days'];
  let calendar: Simulation['calendar'];

  beforeAll(async () => {
    setTimeZone('Europe/London');
    ({ days, calendar } = await simulateUser({ seed, dayCount: 31 }));
  });

  test('only resuming adds to the pages that are left today', () => {
    const addingActions = days
      .flatMap(({ actions }) => actions)
      .filter(({ name }) => name !== 'resumePlan' && name !== 'togglePause')
      .filter(({ addedPageCount }) => addedPageCount > 0);
    expect(addingActions).toEqual([]);
  });

  test('each day starts with the pages that were projected for its reminder', () => {
    expect(days.slice(1).map((day) => day.initialPages)).toEqual(
      days.slice(0, -1).map((day) => day.tomorrowPages),
    );
  });

  test('a day with a revised page keeps its status at midnight', () => {
    const startedDays = days.filter((day) => day.entries.length > 0 && day.status !== 'pending');
    expect(startedDays.map((day) => day.statusAfterMidnight)).toEqual(
      startedDays.map((day) => day.status),
    );
  });

  test('a day keeps its status once it can no longer be logged', () => {
    expect(calendar.slice(0, -1).map((day) => day.status)).toEqual(
      days.slice(1).map((day) => day.yesterdayStatus),
    );
  });

  test("the streak counts the calendar's unpaused days since the last missed one", () => {
    let previousStreak = 0;
    const expectedStreaks = calendar.map(({ status }, index) => {
      if (status === 'paused') return previousStreak;
      const streak = previousStreak + Math.sign(days[index]!.entries.length);
      previousStreak = status === 'missed' ? 0 : previousStreak + 1;
      return streak;
    });
    expect(days.map((day) => day.streak)).toEqual(expectedStreaks);
  });
});
