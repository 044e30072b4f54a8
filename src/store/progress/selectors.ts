import { createSelector } from '@reduxjs/toolkit';

import { getJuzPages, getPageJuz } from '../../domain/mushaf/juz';
import { createSelection } from '../../domain/mushaf/selection';
import { getCoverage } from '../../domain/progress/coverage';
import { countStrengths, listWeakPages } from '../../domain/progress/strengths';
import { selectMemorizedPages, selectTodayDate } from '../plan/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectCycleDays = (state: RootState) => selectSettings(state).cycleDays;

export const selectCoverage = createSelector(
  [selectMemorizedPages, selectTodayDate, selectCycleDays],
  getCoverage,
);

export const selectWeakPages = createSelector([selectMemorizedPages], listWeakPages);

export const selectMemorizedSelection = createSelector([selectMemorizedPages], createSelection);

export const selectMemorizedJuzNumbers = createSelector([selectMemorizedPages], (pages) => [
  ...new Set(pages.map(({ page }) => getPageJuz(page))),
]);

/** Every page of each juz that has a memorized page. */
export const selectStrengthMapPages = createSelector([selectMemorizedJuzNumbers], (juzNumbers) =>
  juzNumbers.flatMap(getJuzPages),
);

export const selectStrengthsByPage = createSelector(
  [selectMemorizedPages],
  (pages) => new Map(pages.map(({ page, strength }) => [page, strength])),
);

export const selectStrengthCounts = createSelector([selectMemorizedPages], (pages) =>
  countStrengths(pages.map(({ strength }) => strength)),
);
