import type { LocalDate } from '../../domain/dates';
import { computePlan } from '../../domain/schedule/computePlan';
import type { Plan } from '../../domain/schedule/plan';
import type { Settings } from '../../domain/settings';
import { listMemorizedPages } from '../repositories/memorizedPages';
import { listPauses } from '../repositories/pauses';
import { listEntries } from '../repositories/revisionEntries';
import {
  findEarliestDay,
  findLatestFreshDay,
  listDaysWithHistory,
} from '../repositories/scheduleDays';
import { getSettings } from '../repositories/settings';
import type { ReadScope } from '../scope';

export interface ReadPlanResult {
  plan: Plan;
  settings: Settings;
  /** True if the plan's day is stored, is not stale, and has no removed page. */
  isDayStored: boolean;
}

/** Computes the plan of `date`, which is `today` or earlier, from the nearest stored day. */
export async function readPlan(
  scope: ReadScope,
  date: LocalDate,
  today: LocalDate,
): Promise<ReadPlanResult> {
  const settings = await getSettings(scope);
  const { cycleDays, continueFrom } = settings;
  const rules = { cycleDays, continueFrom, pauses: await listPauses(scope) };

  const freshDay = await findLatestFreshDay(scope, date);
  const storedDay = freshDay ?? (await findEarliestDay(scope, date));
  const firstDate = storedDay?.date ?? date;
  const pages = await listMemorizedPages(scope, firstDate, 2 * cycleDays);
  const entries = await listEntries(scope, { firstDate, lastDate: date });
  const staleDays = firstDate < date ? await listDaysWithHistory(scope, firstDate, date) : [];

  const plan = computePlan({ date, today, storedDay, staleDays, pages, entries, rules });
  const isDayStored = freshDay?.date === date && plan.latestDay === freshDay;
  return { plan, settings, isDayStored };
}
