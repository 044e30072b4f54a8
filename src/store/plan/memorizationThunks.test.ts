import { loadRemainingPages } from './queries';
import { selectMemorizedPages } from './selectors';
import { changeCycleDays, loadDayDetails, saveMemorizedPages } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { selectTodayDay } from '../../../test/selectTodayDay';
import { settings } from '../../db/schema';
import { createRange } from '../../domain/createRange';
import { getPagePortion } from '../../mushaf/pageIndex';

const savePagesFrom = (firstPage: number) =>
  saveMemorizedPages(createRange(firstPage, 604).map(getPagePortion));

describe('saveSetup', () => {
  test('plans today from the marked pages', async () => {
    const { getAssignedPages } = await createPlanDriver();
    expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
  });

  test('stores only the settings that the user changed', async () => {
    const { database } = await createPlanDriver({ cycleDays: 14 });
    const rows = await database.read((db) => db.select().from(settings));
    expect(rows).toMatchObject([{ key: 'cycleDays', value: 14 }]);
  });
});

describe('saveMemorizedPages', () => {
  test('queues an added page from tomorrow', async () => {
    const { dispatch, revisePage, advanceDays, getAssignedPages } = await createPlanDriver({
      pages: [604],
      cycleDays: 1,
    });
    await dispatch(savePagesFrom(603));
    expect(getAssignedPages()).toEqual([604]);

    await revisePage(604);
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([603, 604]);
  });

  test('drops a removed page from today unless it was revised today', async () => {
    const { dispatch, revisePage, getAssignedPages } = await createPlanDriver();
    await revisePage(582);
    await dispatch(savePagesFrom(584));
    expect(getAssignedPages()).toEqual([582, 584, 585]);
  });

  test('drops a removed page from later days', async () => {
    const { dispatch, advanceDays, getAssignedPages } = await createPlanDriver();
    await dispatch(savePagesFrom(591));
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([591, 592]);
  });

  test('keeps the turn of a page that is removed and added again on one day', async () => {
    const { dispatch, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await dispatch(savePagesFrom(584));
    await dispatch(savePagesFrom(582));
    await revisePages([584, 585]);
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([582, 583, 586, 587]);
  });

  test("keeps a removed page's entries", async () => {
    const { dispatch, revisePage, advanceDays } = await createPlanDriver();
    await revisePage(582);
    await advanceDays(1);
    await dispatch(savePagesFrom(584));
    expect((await dispatch(loadDayDetails('2027-03-01'))).entries).toMatchObject([{ page: 582 }]);
  });

  test('leaves a past day partly done when its unrevised pages are removed', async () => {
    const { dispatch, revisePages, advanceDays } = await createPlanDriver();
    await revisePages([584, 585]);
    await advanceDays(3);
    await dispatch(savePagesFrom(584));
    expect((await dispatch(loadDayDetails('2027-03-01'))).status).toBe('partial');
  });

  test('leaves a day done if its unrevised pages were removed before it ended', async () => {
    const { dispatch, revisePages, advanceDays } = await createPlanDriver();
    await revisePages([584, 585]);
    await dispatch(savePagesFrom(584));
    await advanceDays(1);
    expect((await dispatch(loadDayDetails('2027-03-01'))).status).toBe('done');
  });

  test("leaves yesterday's other pages, and no removed one, to be logged", async () => {
    const { dispatch, advanceDays } = await createPlanDriver();
    await advanceDays(2);
    await dispatch(savePagesFrom(588));
    expect(await dispatch(loadRemainingPages('2027-03-02'))).toEqual([588, 589]);
  });

  test('refuses to remove every page', async () => {
    const { dispatch, select } = await createPlanDriver();
    await expect(dispatch(saveMemorizedPages([]))).rejects.toThrow('at least one page');
    expect(select(selectMemorizedPages)).toHaveLength(23);
  });
});

describe('changeCycleDays', () => {
  test("defers the last of today's unrevised pages under a smaller quota", async () => {
    const { dispatch, select, revisePage } = await createPlanDriver();
    await revisePage(585);
    await dispatch(changeCycleDays(12));
    expect(select(selectTodayDay)).toMatchObject({
      assignedPages: [582, 585],
      deferredPages: [583, 584],
    });
  });

  test('keeps carried pages up to twice the smaller quota', async () => {
    const { dispatch, select, advanceDays } = await createPlanDriver();
    await advanceDays(1);
    await dispatch(changeCycleDays(23));
    expect(select(selectTodayDay)).toMatchObject({
      assignedPages: [582, 583],
      carriedPages: [582, 583],
      deferredPages: createRange(584, 589),
    });
  });

  test('starts a larger quota tomorrow', async () => {
    const { dispatch, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await revisePages([582, 583, 584, 585]);
    await advanceDays(1);
    await dispatch(changeCycleDays(4));
    expect(getAssignedPages()).toEqual([586, 587, 588, 589]);

    await revisePages([586, 587, 588, 589]);
    await advanceDays(1);
    expect(getAssignedPages()).toEqual(createRange(590, 595));
  });

  test("keeps yesterday's pages", async () => {
    const { dispatch, advanceDays } = await createPlanDriver();
    await advanceDays(2);
    await dispatch(changeCycleDays(2));
    expect(await dispatch(loadRemainingPages('2027-03-02'))).toEqual(createRange(582, 589));
  });

  test.each([0, 61, 2.5, NaN])('rejects %d', async (cycleDays) => {
    const { dispatch } = await createPlanDriver();
    await expect(dispatch(changeCycleDays(cycleDays))).rejects.toThrow(
      'cycleDays must be an integer from 1 to 60',
    );
  });
});
