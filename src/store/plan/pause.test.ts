import {
  selectCurrentPause,
  selectPendingContinuePage,
  selectResumePages,
} from './routineSelectors';
import { selectIsTodayPaused, selectStreak } from './selectors';
import { changeCycleDays, continueFromPage, loadDayDetails, pausePlan, resumePlan } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';

/** Finishes 582–585 on 1 March, pauses, and advances to 10 March. */
async function pauseForNineDays() {
  const driver = await createPlanDriver();
  await driver.revisePages([582, 583, 584, 585]);
  await driver.dispatch(pausePlan());
  await driver.advanceDays(9);
  return driver;
}

test('a pause starts today if today has no entry', async () => {
  const { dispatch, select } = await createPlanDriver();
  await dispatch(pausePlan());
  expect(select(selectIsTodayPaused)).toBe(true);
});

test('a pause starts tomorrow if today has an entry', async () => {
  const { dispatch, select, revisePage } = await createPlanDriver();
  await revisePage(582);
  await dispatch(pausePlan());
  expect(select(selectCurrentPause)).toEqual({ startDate: '2027-03-02', resumeDate: null });
});

test('resuming cancels a pause that has not started', async () => {
  const { dispatch, select, revisePage, advanceDays } = await createPlanDriver();
  await revisePage(582);
  await dispatch(pausePlan());
  await dispatch(resumePlan());
  await advanceDays(1);
  expect(select(selectIsTodayPaused)).toBe(false);
});

test('resuming continues with the pages that the pause announced', async () => {
  const { dispatch, select, getAssignedPages } = await pauseForNineDays();
  expect(select(selectResumePages)).toEqual([586, 587, 588, 589]);
  await dispatch(resumePlan());
  expect(getAssignedPages()).toEqual([586, 587, 588, 589]);
});

test('a stored day on a paused date carries nothing over', async () => {
  const { dispatch, advanceDays, getAssignedPages } = await createPlanDriver();
  await dispatch(pausePlan());
  await advanceDays(3);
  await dispatch(resumePlan());
  expect(getAssignedPages()).toEqual([582, 583, 584, 585]);
});

test('a paused date is not missed', async () => {
  const { dispatch } = await pauseForNineDays();
  await dispatch(resumePlan());
  expect(await dispatch(loadDayDetails('2027-03-09'))).toMatchObject({ status: 'paused' });
});

test('a pause does not break the streak', async () => {
  const { dispatch, select, revisePage } = await pauseForNineDays();
  await dispatch(resumePlan());
  await revisePage(586);
  expect(select(selectStreak).current).toBe(2);
});

test('an entry during a pause does not extend the streak', async () => {
  const { select, revisePage } = await pauseForNineDays();
  await revisePage(586);
  expect(select(selectStreak).current).toBe(1);
});

test('a page revised during a pause skips its turn', async () => {
  const { dispatch, revisePage, advanceDays, getAssignedPages } = await pauseForNineDays();
  await revisePage(586);
  await advanceDays(2);
  await dispatch(resumePlan());
  expect(getAssignedPages()).toEqual([587, 588, 589, 590]);
});

test('a page to continue from stays pending during the pause', async () => {
  const { dispatch, select, advanceDays } = await pauseForNineDays();
  await dispatch(continueFromPage(600));
  await advanceDays(5);
  expect(select(selectPendingContinuePage)).toBe(600);
});

test('a page to continue from applies on resuming', async () => {
  const { dispatch, advanceDays, getAssignedPages } = await pauseForNineDays();
  await dispatch(continueFromPage(600));
  await advanceDays(5);
  await dispatch(resumePlan());
  expect(getAssignedPages()).toEqual([600, 601, 602, 603]);
});

test('a longer cycle that was set during a pause trims the resumed day', async () => {
  const { dispatch, getAssignedPages } = await createPlanDriver();
  await dispatch(pausePlan());
  await dispatch(changeCycleDays(12));
  await dispatch(resumePlan());
  expect(getAssignedPages()).toEqual([582, 583]);
});
