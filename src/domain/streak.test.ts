import { computeStreak } from './streak';

const toMarchDate = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

const buildRun = (firstDay: number, lastDay: number) => ({
  firstDate: toMarchDate(firstDay),
  lastDate: toMarchDate(lastDay),
});

const buildPause = (startDay: number, resumeDay?: number) => ({
  startDate: toMarchDate(startDay),
  resumeDate: resumeDay ? toMarchDate(resumeDay) : null,
});

test('is 0 with no entries', () => {
  expect(computeStreak([], [], '2027-03-06')).toEqual({ current: 0, longest: 0 });
});

test('counts a run that ended yesterday', () => {
  expect(computeStreak([buildRun(1, 5)], [], '2027-03-06')).toEqual({ current: 5, longest: 5 });
});

test('resets after a day with no entry, and keeps the longest', () => {
  expect(computeStreak([buildRun(1, 5)], [], '2027-03-07')).toEqual({ current: 0, longest: 5 });
});

test('counts only the latest run as current', () => {
  const runs = [buildRun(1, 5), buildRun(7, 8)];
  expect(computeStreak(runs, [], '2027-03-09')).toEqual({ current: 2, longest: 5 });
});

test('holds during an open pause', () => {
  expect(computeStreak([buildRun(1, 5)], [buildPause(6)], '2027-03-20').current).toBe(5);
});

test('joins the runs on both sides of a pause', () => {
  const runs = [buildRun(1, 5), buildRun(10, 11)];
  expect(computeStreak(runs, [buildPause(6, 10)], '2027-03-12').current).toBe(7);
});

test('resets if an unpaused day before the pause has no entry', () => {
  const runs = [buildRun(1, 5), buildRun(10, 11)];
  expect(computeStreak(runs, [buildPause(7, 10)], '2027-03-12').current).toBe(2);
});

test('does not count entries on paused dates', () => {
  expect(computeStreak([buildRun(1, 5)], [buildPause(2, 4)], '2027-03-06').current).toBe(3);
});

test('subtracts a date once if two pauses cover it', () => {
  const pauses = [buildPause(2, 6), buildPause(3, 4), buildPause(5, 8)];
  expect(computeStreak([buildRun(1, 10)], pauses, '2027-03-11').current).toBe(4);
});
