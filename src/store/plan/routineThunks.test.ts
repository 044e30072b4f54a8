import { selectDeferrablePageCount, selectPendingContinuePage } from './routineSelectors';
import { selectRecentAverageDurationSec, selectStreak, selectTodayEntries } from './selectors';
import {
  continueFromPage,
  lightenToday,
  logRevisions,
  saveSetup,
  undoLoggedRevisions,
} from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { createTestStore } from '../../../test/createTestStore';
import { selectTodayDay } from '../../../test/selectTodayDay';
import { getJuzPages } from '../../domain/mushaf/juz';
import { listPageRatings } from '../../domain/pageLog';
import { getPagePortion } from '../../mushaf/pageIndex';
import { continueAsGuest } from '../session/thunks';

describe('logRevisions', () => {
  const logFirstDay = () =>
    logRevisions('2027-03-01', listPageRatings([582, 583, 584, 585], 'okay', {}));

  test('saves entries that averages ignore', async () => {
    const { dispatch, select, revisePage, advanceDays } = await createPlanDriver();
    await revisePage(600, { durationSec: 100 });
    await dispatch(logFirstDay());
    await advanceDays(1);
    expect(select(selectRecentAverageDurationSec)).toBe(100);
  });

  test('for yesterday removes those pages from today', async () => {
    const { dispatch, revisePage, advanceDays, getAssignedPages } = await createPlanDriver();
    await advanceDays(1);
    await revisePage(586);
    await dispatch(logFirstDay());
    expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
  });

  test('for yesterday counts towards the streak', async () => {
    const { dispatch, select, advanceDays } = await createPlanDriver();
    await advanceDays(1);
    await dispatch(logFirstDay());
    expect(select(selectStreak).current).toBe(1);
  });

  test('can be undone without affecting other entries', async () => {
    const { dispatch, select, revisePage } = await createPlanDriver();
    await revisePage(600);
    await dispatch(undoLoggedRevisions(await dispatch(logFirstDay())));
    expect(select(selectTodayEntries)).toMatchObject([{ page: 600 }]);
  });
});

describe('lightenToday', () => {
  test('is offered only after pages were carried over', async () => {
    const { select, advanceDays } = await createPlanDriver();
    expect(select(selectDeferrablePageCount)).toBe(0);
    await advanceDays(1);
    expect(select(selectDeferrablePageCount)).toBe(4);
  });

  test('trims today to the quota, and keeps its revised pages', async () => {
    const { dispatch, revisePage, advanceDays, getAssignedPages } = await createPlanDriver();
    await advanceDays(1);
    await revisePage(589);
    await dispatch(lightenToday());
    expect(getAssignedPages()).toEqual([582, 583, 584, 589]);
  });

  test('assigns the deferred pages next, within the quota', async () => {
    const { dispatch, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await revisePages([582, 583]);
    await advanceDays(1);
    await dispatch(lightenToday());
    await revisePages([584, 585, 586, 587]);
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([588, 589, 590, 591]);
  });
});

describe('continuing from a page', () => {
  test.each([
    { page: 603, expectedPages: [603, 604, 582, 583] },
    { page: 300, expectedPages: [582, 583, 584, 585] },
  ])('in Setup applies today: page $page', async ({ page, expectedPages }) => {
    const { store } = createTestStore();
    await store.dispatch(continueAsGuest());
    const pages = getJuzPages(30).map(getPagePortion);
    await store.dispatch(
      saveSetup({ pages, cycleDays: 7, reminderTime: null, continueFromPage: page }),
    );
    expect(selectTodayDay(store.getState())?.assignedPages).toEqual(expectedPages);
  });

  test('in Settings leaves today unchanged', async () => {
    const { dispatch, select, getAssignedPages } = await createPlanDriver();
    await dispatch(continueFromPage(595));
    expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
    expect(select(selectPendingContinuePage)).toBe(595);
  });

  test('starts tomorrow with no carried or skipped page', async () => {
    const { dispatch, revisePage, advanceDays, getAssignedPages } = await createPlanDriver();
    await revisePage(596);
    await dispatch(continueFromPage(595));
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([595, 596, 597, 598]);
  });

  test('applies only once', async () => {
    const { dispatch, revisePages, advanceDays, getAssignedPages } = await createPlanDriver();
    await dispatch(continueFromPage(595));
    await advanceDays(1);
    await revisePages([595, 596, 597, 598]);
    await advanceDays(1);
    expect(getAssignedPages()).toEqual([599, 600, 601, 602]);
  });

  test('can be cancelled before it applies', async () => {
    const { dispatch, advanceDays, getAssignedPages } = await createPlanDriver();
    await dispatch(continueFromPage(595));
    await dispatch(continueFromPage(null));
    await advanceDays(1);
    expect(getAssignedPages()?.[0]).toBe(582);
  });
});
