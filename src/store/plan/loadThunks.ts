import { planCleared, planLoaded } from './events';
import { selectPlan } from './selectors';
import { readPlan } from '../../db/plan/readPlan';
import { readWorkingSet } from '../../db/plan/readWorkingSet';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import type { RevisionEntry } from '../../domain/entries';
import { type DayStatus, getDayStatus } from '../../domain/schedule/dayStatus';
import { getPlannedDay, listRemainingPages } from '../../domain/schedule/plan';
import type { ScheduleDay } from '../../domain/schedule/types';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

/** Reads the active user's plan and settings into the store, or clears them if there is none. */
export function loadPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectUserId(getState())) {
      dispatch(planCleared());
      return;
    }
    const workingSet = await dispatch(
      readUserData((scope) => readWorkingSet(scope, toLocalDate(services.clock.now()))),
    );
    if (selectUserId(getState()) === workingSet.userId) dispatch(planLoaded(workingSet));
  };
}

export interface DayDetails {
  date: LocalDate;
  status: DayStatus;
  /** `null` if the status is `paused` or `unplanned`. */
  day: ScheduleDay | null;
  /** The assigned pages that have no entry on that date. */
  remainingPages: number[];
  /** In chronological order. */
  entries: RevisionEntry[];
}

/** Returns what was planned and revised on `date`. A future date is `unplanned` and empty. */
export function loadDayDetails(date: LocalDate): AppThunk<Promise<DayDetails>> {
  return async (dispatch, getState) => {
    const todayPlan = selectPlan(getState());
    const today = todayPlan.date;
    if (date > today) {
      return { date, status: 'unplanned', day: null, remainingPages: [], entries: [] };
    }

    const plan =
      date === today
        ? todayPlan
        : (await dispatch(readUserData((scope) => readPlan(scope, date, today)))).plan;
    return {
      date,
      status: getDayStatus(plan, today),
      day: getPlannedDay(plan),
      remainingPages: listRemainingPages(plan),
      entries: plan.entries,
    };
  };
}
