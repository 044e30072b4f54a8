import {
  selectIsPlanLoaded,
  selectMemorizedPages,
  selectProjectedDays,
  selectRecentAverageDurationSec,
  selectStreak,
  selectTodayCards,
  selectTodayProgress,
} from './selectors';
import { loadDayDetails, loadPlan } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { createRange } from '../../domain/createRange';
import { userChanged } from '../session/slice';

describe('loadPlan', () => {
  test('writes nothing', async () => {
    const { services, advanceDays } = await createPlanDriver();
    const connection = await services.openSqlConnection();
    const countChanges = () => connection.query('select total_changes()', []);
    const expected = await countChanges();
    await advanceDays(3);
    expect(await countChanges()).toEqual(expected);
  });

  test('lists the carried pages of a partial day first', async () => {
    const { select, revisePages, advanceDays } = await createPlanDriver();
    await revisePages([582, 583]);
    await advanceDays(1);
    expect(select(selectTodayCards).map(({ page, status }) => `${page} ${status.kind}`)).toEqual([
      '584 carried',
      '585 carried',
      '586 due',
      '587 due',
      '588 due',
      '589 due',
    ]);
  });

  test('assigns twice the quota after a year away', async () => {
    const { advanceDays, getAssignedPages } = await createPlanDriver();
    await advanceDays(365);
    expect(getAssignedPages()).toEqual(createRange(582, 589));
  });

  test('lists a weak page first after three days, with its age', async () => {
    const { select, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await revisePages([604], 'weak');
    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      await revisePages(getAssignedPages()!);
      await advanceDays(1);
    }
    expect(select(selectTodayCards)[0]).toMatchObject({
      page: 604,
      status: { kind: 'weak', ageDays: 3 },
    });
  });

  test('restarts the streak after a missed day, and keeps the longest', async () => {
    const { select, revisePage, advanceDays } = await createPlanDriver();
    for (const dayCount of [0, 1, 1, 1, 1, 2]) {
      await advanceDays(dayCount);
      await revisePage(582);
    }
    expect(select(selectStreak)).toEqual({ current: 1, longest: 5 });
  });

  test('averages the durations of the last 30 days', async () => {
    const { select, revisePage, advanceDays } = await createPlanDriver();
    await revisePage(582, { durationSec: 600 });
    await advanceDays(1);
    await revisePage(583, { durationSec: 80 });
    await advanceDays(30);
    expect(select(selectRecentAverageDurationSec)).toBe(80);
  });

  test('gives the day that was projected for that date', async () => {
    const { select, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await revisePages([582, 583, 584, 587]);
    const projectedPages = select(selectProjectedDays)[2]?.assignedPages;
    await advanceDays(2);
    expect(projectedPages).toEqual([585, 586, 588, 589, 590, 591, 592, 593]);
    expect(getAssignedPages()).toEqual(projectedPages);
  });

  test('discards a plan that finishes loading after its user has left', async () => {
    const { dispatch, select } = await createPlanDriver();
    const pendingLoad = dispatch(loadPlan());
    dispatch(userChanged(null));
    await Promise.all([pendingLoad, dispatch(loadPlan())]);
    expect(select(selectIsPlanLoaded)).toBe(false);
    expect(select(selectMemorizedPages)).toEqual([]);
  });
});

describe('when the clock moves back', () => {
  async function reviseOnLaterDate() {
    const driver = await createPlanDriver();
    await driver.advanceDays(3);
    await driver.revisePage(582);
    await driver.advanceDays(-3);
    return driver;
  }

  test('later days and entries are ignored', async () => {
    const { select } = await reviseOnLaterDate();
    expect(select(selectTodayProgress)).toEqual({ doneCount: 0, assignedCount: 4 });
    expect(select(selectMemorizedPages)[0]?.strength).toBe('new');
    expect(select(selectStreak).longest).toBe(0);
  });

  test('later days and entries return on their date', async () => {
    const { select, advanceDays } = await reviseOnLaterDate();
    await advanceDays(3);
    expect(select(selectTodayProgress)).toEqual({ doneCount: 1, assignedCount: 8 });
  });

  test('pages saved under a wrong clock are still assigned', async () => {
    const { advanceDays, getAssignedPages } = await createPlanDriver();
    await advanceDays(-400);
    expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
  });
});

test.each([
  ['2027-02-28', 'unplanned'],
  ['2027-03-01', 'done'],
  ['2027-03-02', 'missed'],
  ['2027-03-03', 'pending'],
  ['2027-03-04', 'unplanned'],
])('loadDayDetails on 3 March reports %s as %s', async (date, status) => {
  const { dispatch, revisePages, advanceDays } = await createPlanDriver();
  await revisePages([582, 583, 584, 585]);
  await advanceDays(2);
  expect(await dispatch(loadDayDetails(date))).toMatchObject({ date, status });
});
