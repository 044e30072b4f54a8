import { selectIsPlanLoaded, selectTodayDate } from './selectors';
import { loadPlan } from './thunks';
import { toLocalDate } from '../../domain/dates';
import { appForegrounded, minuteElapsed } from '../appEvents';
import type { StartListening } from '../types';

/** Keeps the plan on the current date, across midnight and changes of clock or time zone. */
export function addPlanListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsPlanLoaded(getState())) await dispatch(loadPlan());
    },
  });

  startListening({
    actionCreator: minuteElapsed,
    effect: async (_action, { dispatch, getState, extra }) => {
      const isNewDate = toLocalDate(extra.services.clock.now()) !== selectTodayDate(getState());
      if (selectIsPlanLoaded(getState()) && isNewDate) await dispatch(loadPlan());
    },
  });
}
