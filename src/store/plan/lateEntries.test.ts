import { selectRemainingPages } from './selectors';
import {
  changeCycleDays,
  lightenToday,
  loadPlan,
  logRevisions,
  undoLoggedRevisions,
} from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { buildEntry } from '../../../test/factories/buildEntry';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';
import { buildScheduleDay } from '../../../test/factories/buildScheduleDay';
import { backdateMemorizedPages } from '../../db/repositories/memorizedPages';
import { saveEntries } from '../../db/repositories/revisionEntries';
import { saveScheduleDay } from '../../db/repositories/scheduleDays';
import { createRange } from '../../domain/createRange';
import { listPageRatings } from '../../domain/pageLog';
import { writeUserData } from '../userData/thunks';

const logFirstDay = (pages: number[]) =>
  logRevisions('2027-03-01', listPageRatings(pages, 'okay', {}));

/** Stores entries for 1 March as a sync does, without loading the plan. */
const receiveFirstDay = (pages: number[]) =>
  writeUserData((scope) =>
    saveEntries(
      scope,
      pages.map((page) => buildEntry({ page })),
    ),
  );

/** Misses 1 March, and lightens 2 March from 582–589 to 582–585. */
async function lightenSecondDay() {
  const driver = await createPlanDriver();
  await driver.advanceDays(1);
  await driver.dispatch(lightenToday());
  return driver;
}

test("a stored day is planned again when yesterday's entries arrive by sync", async () => {
  const { dispatch, revisePage, advanceDays, getAssignedPages } = await createPlanDriver();
  await advanceDays(1);
  await revisePage(586);
  await dispatch(receiveFirstDay([582, 583, 584, 585]));
  await dispatch(loadPlan());
  expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
});

describe('a lightened day', () => {
  test('stays lightened after pages are logged for yesterday', async () => {
    const { dispatch, getAssignedPages } = await lightenSecondDay();
    await dispatch(logFirstDay([582]));
    expect(getAssignedPages()).toEqual([583, 584, 585, 586]);
  });

  test("stays lightened after yesterday's entries arrive by sync", async () => {
    const { dispatch, getAssignedPages } = await lightenSecondDay();
    await dispatch(receiveFirstDay([582]));
    await dispatch(loadPlan());
    expect(getAssignedPages()).toEqual([583, 584, 585, 586]);
  });

  test("has its pages again after yesterday's log is undone", async () => {
    const { dispatch, getAssignedPages } = await lightenSecondDay();
    await dispatch(undoLoggedRevisions(await dispatch(logFirstDay([582]))));
    expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
  });

  test('that was finished before a late entry carries nothing over', async () => {
    const { dispatch, revisePages, advanceDays, getAssignedPages } = await lightenSecondDay();
    await revisePages([582, 583, 584, 585]);
    await dispatch(logFirstDay([600]));
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
  });
});

test('a finished day stays finished after one of its pages is logged for yesterday', async () => {
  const { dispatch, select, revisePages, advanceDays } = await createPlanDriver();
  await revisePages([582, 583, 584, 585]);
  await advanceDays(1);
  await revisePages([586, 587, 588, 589]);
  await dispatch(logFirstDay([586]));
  expect(select(selectRemainingPages)).toEqual([]);
});

test('a shorter cycle does not apply to today after a late entry', async () => {
  const { dispatch, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
  await revisePages([582, 583, 584, 585]);
  await advanceDays(1);
  await dispatch(changeCycleDays(2));
  await dispatch(logFirstDay([600]));
  expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
});

test('the day of Setup does not limit the plan of an imported history', async () => {
  const { dispatch, getAssignedPages } = await createPlanDriver({ time: '2027-03-02T09:00' });
  await dispatch(
    writeUserData(async (scope) => {
      await backdateMemorizedPages(scope, buildMemorizedPages(createRange(582, 604)));
      await saveScheduleDay(scope, buildScheduleDay(), { lastEntryDate: null, lastEntryCount: 0 });
    }),
  );
  await dispatch(receiveFirstDay([582]));
  await dispatch(loadPlan());
  expect(getAssignedPages()).toEqual(createRange(583, 589));
});
