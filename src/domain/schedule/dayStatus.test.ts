import { getDayStatus } from './dayStatus';
import { buildEntry } from '../../../test/factories/buildEntry';
import { buildPlan } from '../../../test/factories/buildPlan';
import { buildScheduleDay } from '../../../test/factories/buildScheduleDay';

const SAME_DATE = '2027-03-01';
const NEXT_DATE = '2027-03-02';

test.each([
  { name: 'no entry yet', pages: [], today: SAME_DATE, expected: 'pending' },
  { name: 'only an extra page so far', pages: [600], today: SAME_DATE, expected: 'pending' },
  { name: 'some assigned pages', pages: [582], today: SAME_DATE, expected: 'partial' },
  { name: 'every assigned page', pages: [582, 583, 584, 585], today: SAME_DATE, expected: 'done' },
  { name: 'only an extra page at its end', pages: [600], today: NEXT_DATE, expected: 'partial' },
  { name: 'no entry at its end', pages: [], today: NEXT_DATE, expected: 'missed' },
])('a day with $name is $expected', ({ pages, today, expected }) => {
  const plan = buildPlan({ entries: pages.map((page) => buildEntry({ page })) });
  expect(getDayStatus(plan, today)).toBe(expected);
});

test('a day with no assigned page is done', () => {
  const plan = buildPlan({ latestDay: buildScheduleDay({ assignedPages: [] }) });
  expect(getDayStatus(plan, SAME_DATE)).toBe('done');
});

test('a day that ended with no entry stays missed after its pages are removed', () => {
  const plan = buildPlan({ latestDay: buildScheduleDay({ assignedPages: [] }) });
  expect(getDayStatus(plan, NEXT_DATE)).toBe('missed');
});
