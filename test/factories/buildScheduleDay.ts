import type { ScheduleDay } from '../../src/domain/schedule/types';

export function buildScheduleDay(overrides: Partial<ScheduleDay> = {}): ScheduleDay {
  return {
    date: '2027-03-01',
    assignedPages: [582, 583, 584, 585],
    carriedPages: [],
    deferredPages: [],
    pagesToSkip: [],
    cursorPage: 585,
    ...overrides,
  };
}
