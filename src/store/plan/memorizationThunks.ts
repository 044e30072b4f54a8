import { commitPlanChange } from './commit';
import { storeDay } from '../../db/plan/storeDay';
import { replaceMemorizedPages } from '../../db/repositories/memorizedPages';
import { getSettings, saveSettings } from '../../db/repositories/settings';
import type { WriteScope } from '../../db/scope';
import { addDays, type LocalDate } from '../../domain/dates';
import type { MarkedPage } from '../../domain/memorizedPages';
import { planFirstDay } from '../../domain/schedule/computePlan';
import { fitDayToCycle } from '../../domain/schedule/plan';
import { assertCycleDays, type Settings } from '../../domain/settings';
import type { AppThunk } from '../types';

export interface Setup extends Pick<Settings, 'cycleDays' | 'reminderTime'> {
  pages: MarkedPage[];
  /** The page at which the first round starts. It is ignored unless it is one of `pages`. */
  continueFromPage?: number | null;
}

/** Saves the first pages and settings, and plans today from them. */
export function saveSetup(setup: Setup): AppThunk<Promise<void>> {
  const { pages, cycleDays, reminderTime, continueFromPage } = setup;
  return commitPlanChange(async (scope, today) => {
    assertHasPages(pages);
    assertCycleDays(cycleDays);

    const startPage = pages.find(({ page }) => page === continueFromPage);
    // A default that the user left alone is not stored, or it would override an account's value.
    const settings = await getSettings(scope);
    await saveSettings(scope, {
      ...(cycleDays !== settings.cycleDays && { cycleDays }),
      ...(reminderTime !== settings.reminderTime && { reminderTime }),
      ...(startPage && { continueFrom: { page: startPage.page, date: today } }),
    });
    await replaceMemorizedPages(scope, pages, { addedAt: today, queueStartDate: today });
    await storeDay(scope, today, (_day, plan) => planFirstDay(plan));
  });
}

/** Makes `pages` the memorized pages. An added page is queued from tomorrow. */
export function saveMemorizedPages(pages: MarkedPage[]): AppThunk<Promise<void>> {
  return commitPlanChange(async (scope, today) => {
    assertHasPages(pages);
    await storeYesterday(scope, today);
    await storeDay(scope, today);
    await replaceMemorizedPages(scope, pages, {
      addedAt: today,
      queueStartDate: addDays(today, 1),
    });
    // Stores today without its removed pages, because a past day is read as it was stored.
    await storeDay(scope, today);
  });
}

/** A longer cycle can trim today. A shorter one applies from tomorrow. */
export function changeCycleDays(cycleDays: number): AppThunk<Promise<void>> {
  return commitPlanChange(async (scope, today) => {
    assertCycleDays(cycleDays);
    await storeYesterday(scope, today);
    await storeDay(scope, today, (day, plan) => fitDayToCycle(day, plan, cycleDays));
    await saveSettings(scope, { cycleDays });
  });
}

/** Pages can still be logged for yesterday, so it must keep the list that it had. */
function storeYesterday(scope: WriteScope, today: LocalDate): Promise<void> {
  return storeDay(scope, addDays(today, -1));
}

function assertHasPages(pages: MarkedPage[]): void {
  if (pages.length === 0) throw new RangeError('pages must contain at least one page');
}
