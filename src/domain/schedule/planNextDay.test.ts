import { planNextDay, type PlanNextDayInput } from './planNextDay';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';
import { buildScheduleDay } from '../../../test/factories/buildScheduleDay';
import { createRange } from '../createRange';
import type { MemorizedPage } from '../memorizedPages';

/** Plans 2 March for juz 30 and a quota of 4. By default, 582–585 were revised on 1 March. */
function planSecondDay(overrides: Partial<PlanNextDayInput>) {
  return planNextDay({
    date: '2027-03-02',
    previousDay: buildScheduleDay(),
    revisedPages: [582, 583, 584, 585],
    memorizedPages: buildJuz30({}),
    cycleDays: 7,
    ...overrides,
  });
}

function buildJuz30(overridesByPage: Record<number, Partial<MemorizedPage>>) {
  const pages = buildMemorizedPages(createRange(582, 604));
  return pages.map((page) => ({ ...page, ...overridesByPage[page.page] }));
}

test('plans an empty day when no page is memorized', () => {
  expect(planSecondDay({ memorizedPages: [] }).assignedPages).toEqual([]);
});

test('rotates in ascending order, whatever the order of memorizedPages', () => {
  const day = planSecondDay({ memorizedPages: buildJuz30({}).reverse() });
  expect(day.assignedPages).toEqual([586, 587, 588, 589]);
});

test('omits a page that is queued from tomorrow', () => {
  const day = planSecondDay({
    memorizedPages: buildJuz30({ 586: { queueStartDate: '2027-03-03' } }),
  });
  expect(day.assignedPages).toEqual([587, 588, 589, 590]);
});

test('assigns a page whose queueStartDate is later than tomorrow', () => {
  const day = planSecondDay({
    memorizedPages: buildJuz30({ 586: { queueStartDate: '2031-01-01' } }),
  });
  expect(day.assignedPages).toEqual([586, 587, 588, 589]);
});

test('defers the unrevised pages beyond twice the quota, ahead of those already deferred', () => {
  const previousDay = buildScheduleDay({ deferredPages: [590] });
  expect(planSecondDay({ previousDay, revisedPages: [], cycleDays: 23 })).toMatchObject({
    assignedPages: [582, 583],
    deferredPages: [584, 585, 590],
  });
});

test('assigns deferred pages before the rotation', () => {
  const day = planSecondDay({ previousDay: buildScheduleDay({ deferredPages: [600, 601] }) });
  expect(day).toMatchObject({ assignedPages: [600, 601, 586, 587], deferredPages: [] });
});

test('drops a revised page from deferredPages without skipping its next turn', () => {
  const day = planSecondDay({
    previousDay: buildScheduleDay({ deferredPages: [600] }),
    revisedPages: [582, 583, 584, 585, 600],
  });
  expect(day).toMatchObject({
    assignedPages: [586, 587, 588, 589],
    deferredPages: [],
    pagesToSkip: [],
  });
});

test('does not skip a page that was revised before it was queued', () => {
  const day = planSecondDay({
    revisedPages: [582, 583, 584, 585, 586],
    memorizedPages: buildJuz30({ 586: { queueStartDate: '2027-03-02' } }),
  });
  expect(day.assignedPages).toEqual([586, 587, 588, 589]);
});

test.each([
  { lastRevisedDate: '2027-02-23', expectedPages: [587, 588, 589, 590] },
  { lastRevisedDate: '2027-02-22', expectedPages: [586, 587, 588, 589] },
])('skips a page for at most a cycle: $lastRevisedDate', ({ lastRevisedDate, expectedPages }) => {
  const day = planSecondDay({
    previousDay: buildScheduleDay({ pagesToSkip: [586] }),
    memorizedPages: buildJuz30({ 586: { lastRevisedDate } }),
  });
  expect(day.assignedPages).toEqual(expectedPages);
});

test('orders weak pages by age, then by page number', () => {
  const memorizedPages = buildJuz30({
    600: { strength: 'weak', lastRevisedDate: '2027-02-27' },
    601: { strength: 'weak', lastRevisedDate: '2027-02-27' },
    602: { strength: 'weak', lastRevisedDate: '2027-02-26' },
  });
  expect(planSecondDay({ memorizedPages }).assignedPages).toEqual([602, 600, 601, 586]);
});
