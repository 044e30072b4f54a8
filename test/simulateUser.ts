import fc from 'fast-check';

import { createPlanDriver, type PlanDriver } from './createPlanDriver';
import { createRange } from '../src/domain/createRange';
import { addDays, listDates, type LocalDate, toInstant } from '../src/domain/dates';
import { RATINGS } from '../src/domain/entries';
import { getJuzPages, getPageJuz, PAGE_COUNT } from '../src/domain/mushaf/juz';
import { listPageRatings, togglePages } from '../src/domain/pageLog';
import { getPagePortion } from '../src/mushaf/pageIndex';
import { loadRemainingPages } from '../src/store/plan/queries';
import { selectCurrentPause } from '../src/store/plan/routineSelectors';
import {
  selectMemorizedPages,
  selectNextPage,
  selectProjectedDays,
  selectRemainingPages,
  selectStreak,
  selectTodayDate,
} from '../src/store/plan/selectors';
import {
  changeCycleDays,
  continueFromPage,
  lightenToday,
  loadDayDetails,
  loadPlan,
  logRevisions,
  pausePlan,
  resumePlan,
  saveMemorizedPages,
} from '../src/store/plan/thunks';

/** `value` selects the action's page, rating or setting. */
type Action = (driver: PlanDriver, value: number) => Promise<unknown>;

const listPages = ({ select }: PlanDriver) => select(selectMemorizedPages).map(({ page }) => page);

const pickItem = <Item>(items: readonly Item[], value: number) => items[value % items.length]!;

/** Returns the action that logs `fraction` of the pages left on the day `dayOffset` from today. */
function createLogAction(dayOffset: number, fraction: number): Action {
  return async ({ dispatch, select }, value) => {
    const date = addDays(select(selectTodayDate), dayOffset);
    const remainingPages = await dispatch(loadRemainingPages(date));
    const pages = remainingPages.slice(0, Math.ceil(remainingPages.length * fraction));
    if (pages.length === 0) return;
    await dispatch(logRevisions(date, listPageRatings(pages, pickItem(RATINGS, value), {})));
  };
}

const ACTIONS = {
  finishToday: createLogAction(0, 1),
  logHalfOfToday: createLogAction(0, 0.5),
  finishYesterday: createLogAction(-1, 1),
  logHalfOfYesterday: createLogAction(-1, 0.5),
  reviseAnyPage: (driver, value) => driver.revisePage(pickItem(listPages(driver), value)),
  lightenToday: ({ dispatch }) => dispatch(lightenToday()),
  changeCycle: ({ dispatch }, value) => dispatch(changeCycleDays(pickItem([7, 20, 30, 60], value))),
  continueFromPage: (driver, value) =>
    driver.dispatch(continueFromPage(pickItem(listPages(driver), value))),
  resumePlan: ({ dispatch }) => dispatch(resumePlan()),
  togglePause: ({ dispatch, select }) =>
    dispatch(select(selectCurrentPause) ? resumePlan() : pausePlan()),

  toggleJuz(driver, value) {
    const juz = getPageJuz(driver.select(selectNextPage) ?? value);
    const pages = togglePages(listPages(driver), getJuzPages(juz));
    return driver.dispatch(saveMemorizedPages(pages.map(getPagePortion)));
  },
} satisfies Record<string, Action>;

const actionLists = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    value: fc.integer({ min: 1, max: PAGE_COUNT }),
  }),
  { maxLength: 6 },
);

export type Simulation = Awaited<ReturnType<typeof simulateUser>>;

/** Runs random actions of a hafiz through the store, and returns what the app showed each day. */
export async function simulateUser({ seed, dayCount }: { seed: number; dayCount: number }) {
  const driver = await createPlanDriver({ pages: createRange(1, PAGE_COUNT), cycleDays: 30 });
  const { dispatch, select } = driver;
  const loadStatus = async (date: LocalDate) => (await dispatch(loadDayDetails(date))).status;
  const firstDate = select(selectTodayDate);

  const days = [];
  for (const actionList of fc.sample(actionLists, { seed, numRuns: dayCount })) {
    const date = select(selectTodayDate);
    const initialPages = select(selectRemainingPages);
    const actions = [];
    for (const { name, value } of actionList) {
      const previousCount = select(selectRemainingPages).length;
      await ACTIONS[name](driver, value);
      actions.push({ name, addedPageCount: select(selectRemainingPages).length - previousCount });
    }
    days.push({
      ...(await dispatch(loadDayDetails(date))),
      initialPages,
      actions,
      streak: select(selectStreak).current,
      yesterdayStatus: await loadStatus(addDays(date, -1)),
      tomorrowPages: select(selectProjectedDays)[1]!.remainingPages,
      statusAfterMidnight: await passMidnight(driver).then(() => loadStatus(date)),
    });
  }

  const dates = listDates({ firstDate, lastDate: addDays(firstDate, dayCount - 1) });
  const calendar = await Promise.all(dates.map((date) => dispatch(loadDayDetails(date))));
  return { days, calendar };
}

function passMidnight({ dispatch, select, services }: PlanDriver) {
  services.clock.setTime(toInstant(addDays(select(selectTodayDate), 1)));
  return dispatch(loadPlan());
}
