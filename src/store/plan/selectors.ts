import { createSelector } from '@reduxjs/toolkit';

import { applyRevisions } from '../../domain/memorizedPages';
import { listPageCards } from '../../domain/schedule/pageCards';
import { isPausedOn } from '../../domain/schedule/pauses';
import { listAssignedPages, listRemainingPages } from '../../domain/schedule/plan';
import { projectDays } from '../../domain/schedule/projectDays';
import { extendStreak } from '../../domain/streak';
import { selectUserId } from '../session/selectors';
import type { RootState } from '../types';

const PROJECTED_DAY_COUNT = 30;

/** False until the active user's plan is in the store. */
export const selectIsPlanLoaded = (state: RootState) =>
  state.plan.userId !== null && state.plan.userId === selectUserId(state);

/** Changes whenever a query of the history must run again. */
export const selectHistoryVersion = (state: RootState) => state.plan.historyVersion;

export const selectPlan = (state: RootState) => state.plan.plan;
export const selectTodayDate = (state: RootState) => selectPlan(state).date;
export const selectTodayEntries = (state: RootState) => selectPlan(state).entries;
export const selectPauses = (state: RootState) => selectPlan(state).rules.pauses;
export const selectHasMemorizedPages = (state: RootState) => selectPlan(state).pages.length > 0;

export const selectIsTodayPaused = (state: RootState) =>
  isPausedOn(selectPauses(state), selectTodayDate(state));

export const selectRecentAverageDurationSec = (state: RootState) =>
  state.plan.recentAverageDurationSec;

/** In ascending order, with today's entries applied to `strength` and `lastRevisedDate`. */
export const selectMemorizedPages = createSelector(
  [(state: RootState) => selectPlan(state).pages, selectTodayEntries],
  applyRevisions,
);

export const selectMemorizedPage = (state: RootState, page: number) =>
  selectMemorizedPages(state).find((memorizedPage) => memorizedPage.page === page);

export const selectTodayCards = createSelector([selectPlan], listPageCards);
export const selectRemainingPages = createSelector([selectPlan], listRemainingPages);
export const selectNextPage = (state: RootState) => selectRemainingPages(state)[0] ?? null;

export const selectTodayProgress = createSelector(
  [selectPlan, selectRemainingPages],
  (plan, remainingPages) => {
    const assignedCount = listAssignedPages(plan).length;
    return { doneCount: assignedCount - remainingPages.length, assignedCount };
  },
);

export const selectStreak = createSelector(
  [
    (state: RootState) => state.plan.streakBeforeToday,
    (state: RootState) => selectTodayEntries(state).length > 0 && !selectIsTodayPaused(state),
  ],
  (streak, isTodayCounted) => extendStreak(streak, isTodayCounted ? 1 : 0),
);

/** Today and the next 30 days, as they will be if nothing more is revised. */
export const selectProjectedDays = createSelector([selectPlan], (plan) =>
  projectDays(plan, PROJECTED_DAY_COUNT),
);

export const selectTomorrowPageCount = createSelector(
  [selectPlan],
  (plan) => projectDays(plan, 1)[1]?.assignedPages.length ?? 0,
);
