import { buildMemorizedPages } from './buildMemorizedPages';
import { buildScheduleDay } from './buildScheduleDay';
import { createRange } from '../../src/domain/createRange';
import type { Plan } from '../../src/domain/schedule/plan';

/** The first day of juz 30 in seven days: 582–585 on 1 March 2027. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    date: '2027-03-01',
    latestDay: buildScheduleDay(),
    revisedPages: [],
    pages: buildMemorizedPages(createRange(582, 604)),
    entries: [],
    rules: { cycleDays: 7, continueFrom: null, pauses: [] },
    ...overrides,
  };
}
