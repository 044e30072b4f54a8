import { readPlan } from './readPlan';
import { type LocalDate, toLocalDate } from '../../domain/dates';
import { getPlannedDay, type Plan } from '../../domain/schedule/plan';
import type { ScheduleDay } from '../../domain/schedule/types';
import { getEntryWatermark, saveScheduleDay } from '../repositories/scheduleDays';
import type { WriteScope } from '../scope';

/**
 * Stores the day of `date`, as changed by `editDay`. A date that is not planned is skipped.
 * Call it before changing an input of the schedule, so that the change cannot alter that day.
 */
export async function storeDay(
  scope: WriteScope,
  date: LocalDate,
  editDay: (day: ScheduleDay, plan: Plan) => ScheduleDay = (day) => day,
): Promise<void> {
  const { plan, isDayStored } = await readPlan(scope, date, toLocalDate(scope.now));
  const day = getPlannedDay(plan);
  if (!day) return;

  const editedDay = editDay(day, plan);
  if (isDayStored && editedDay === day) return;
  await saveScheduleDay(scope, editedDay, await getEntryWatermark(scope, date));
}
