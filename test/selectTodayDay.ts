import { getPlannedDay } from '../src/domain/schedule/plan';
import { selectPlan } from '../src/store/plan/selectors';
import type { RootState } from '../src/store/types';

export const selectTodayDay = (state: RootState) => getPlannedDay(selectPlan(state));
