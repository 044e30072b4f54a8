import { createSelector } from '@reduxjs/toolkit';

import { selectPauses, selectPlan, selectTodayDate } from './selectors';
import { getPlannedDay, lightenDay } from '../../domain/schedule/plan';
import { getPendingContinueFrom, planStateDate } from '../../domain/schedule/replay';
import type { RootState } from '../types';

/** The pause that covers today or is about to start. */
export const selectCurrentPause = (state: RootState) =>
  selectPauses(state).find(
    ({ resumeDate }) => resumeDate === null || resumeDate > selectTodayDate(state),
  );

/** While today is paused: the pages that it has if the user resumes now. */
export const selectResumePages = createSelector(
  [selectPlan],
  (plan) => planStateDate(plan, plan.rules).assignedPages,
);

/** The number of pages that `lightenToday` would defer. */
export const selectDeferrablePageCount = createSelector([selectPlan], (plan) => {
  const day = getPlannedDay(plan);
  if (!day || day.carriedPages.length === 0) return 0;
  return day.assignedPages.length - lightenDay(day, plan).assignedPages.length;
});

/** The page at which the rotation restarts, until the first day from that page is planned. */
export function selectPendingContinuePage(state: RootState): number | null {
  const plan = selectPlan(state);
  return getPendingContinueFrom(plan, plan.rules)?.page ?? null;
}
