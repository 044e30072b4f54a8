import {
  selectMemorizedPage,
  selectNextPage,
  selectStreak,
  selectTodayCards,
  selectTodayEntries,
  selectTodayProgress,
} from './selectors';
import { deleteEntry, loadDayDetails, loadPlan, rerateEntry } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { scheduleDays } from '../../db/schema';
import type { RootState } from '../types';

const selectPage582 = (state: RootState) => selectMemorizedPage(state, 582);
const selectWorkingSet = ({ plan: { historyVersion, ...workingSet } }: RootState) => workingSet;

describe('finishRevision', () => {
  test('stores the entry under the returned ID, with a whole durationSec', async () => {
    const { dispatch, select, revisePage } = await createPlanDriver();
    const details = { recordingId: 'recording', mistakes: [{ verseKey: '78:2', wordIndex: 1 }] };
    const id = await revisePage(582, { ...details, durationSec: 61.6 });
    await dispatch(loadPlan());
    expect(select(selectTodayEntries)).toMatchObject([
      { id, page: 582, durationSec: 62, ...details },
    ]);
  });

  test('moves on to the first page that is not revised', async () => {
    const { select, revisePages } = await createPlanDriver();
    await revisePages([582, 584]);
    expect(select(selectNextPage)).toBe(583);
  });

  test('leaves the store equal to a reload', async () => {
    const { dispatch, select, revisePage, advanceDays } = await createPlanDriver();
    await revisePage(582);
    await advanceDays(1);
    await Promise.all([revisePage(583), dispatch(loadPlan()), revisePage(600, { rating: 'weak' })]);
    const workingSet = select(selectWorkingSet);

    await dispatch(loadPlan());
    expect(workingSet).toEqual(select(selectWorkingSet));
  });

  test('counts a page once if it is revised twice in a day', async () => {
    const { select, revisePages } = await createPlanDriver();
    await revisePages([582, 582]);
    expect(select(selectTodayEntries)).toHaveLength(2);
    expect(select(selectTodayProgress)).toEqual({ doneCount: 1, assignedCount: 4 });
  });

  test("makes the latest rating the page's strength", async () => {
    const { select, revisePages } = await createPlanDriver();
    await revisePages([582], 'weak');
    await revisePages([582], 'okay');
    expect(select(selectPage582)).toMatchObject({
      strength: 'okay',
      lastRevisedDate: '2027-03-01',
    });
  });

  test('lists an extra page last, outside the progress', async () => {
    const { select, revisePage } = await createPlanDriver();
    await revisePage(600);
    expect(select(selectTodayCards).at(-1)).toMatchObject({ page: 600, isExtra: true });
    expect(select(selectTodayProgress)).toEqual({ doneCount: 0, assignedCount: 4 });
  });

  test('counts a page begun at 23:58 for that day', async () => {
    const driver = await createPlanDriver({ time: '2027-03-01T23:58' });
    const startedAt = driver.services.clock.now();
    driver.services.clock.advanceSeconds(300);
    await driver.revisePage(582, { startedAt });

    expect(await driver.dispatch(loadDayDetails('2027-03-01'))).toMatchObject({
      status: 'partial',
    });
    expect(driver.getAssignedPages()).toEqual([583, 584, 585, 586, 587, 588, 589]);
  });

  test('rejects and changes nothing if the entry cannot be stored', async () => {
    const { services, database, select, revisePage, advanceDays } = await createPlanDriver();
    await advanceDays(1);
    const connection = await services.openSqlConnection();
    await connection.execute('pragma max_page_count = 1');

    await expect(revisePage(582, { recordingId: 'x'.repeat(9000) })).rejects.toThrow();

    expect(select(selectTodayEntries)).toEqual([]);
    expect(await database.read((db) => db.$count(scheduleDays))).toBe(1);
  });
});

describe('deleteEntry', () => {
  test('restores the previous strength', async () => {
    const { dispatch, select, revisePage } = await createPlanDriver();
    await revisePage(582, { rating: 'okay' });
    await dispatch(deleteEntry(await revisePage(582, { rating: 'weak' })));
    expect(select(selectPage582)?.strength).toBe('okay');
  });

  test("removes the day from the streak with the day's only entry", async () => {
    const { dispatch, select, revisePage } = await createPlanDriver();
    await dispatch(deleteEntry(await revisePage(582)));
    expect(select(selectStreak)).toEqual({ current: 0, longest: 0 });
  });
});

test('rerateEntry changes the strength that an earlier day gave', async () => {
  const { dispatch, select, revisePage, advanceDays } = await createPlanDriver();
  const entryId = await revisePage(582);
  await advanceDays(1);
  await dispatch(rerateEntry(entryId, 'weak'));
  expect(select(selectPage582)).toMatchObject({ strength: 'weak', lastRevisedDate: '2027-03-01' });
});
