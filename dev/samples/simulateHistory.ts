import type { SampleProfile } from './sampleProfiles';
import { SampleUser } from './SampleUser';
import { createRange } from '../../src/domain/createRange';
import { addDays, type LocalDate } from '../../src/domain/dates';
import type { RevisionEntry } from '../../src/domain/entries';
import type { MemorizedPage } from '../../src/domain/memorizedPages';
import { PAGE_COUNT } from '../../src/domain/mushaf/juz';
import { getPlannedDay } from '../../src/domain/schedule/plan';
import { replaySchedule, type ScheduleState } from '../../src/domain/schedule/replay';
import type { EntryWatermark, ScheduleDay } from '../../src/domain/schedule/types';
import { getPagePortion } from '../../src/mushaf/pageIndex';

/** No day is missed in this many days before today, so that each sample has a streak. */
const MIN_STREAK_DAYS = 12;

/** Returns the rows that the app would have stored for a user with `profile`. */
export function simulateHistory(profile: SampleProfile, today: LocalDate, uuid: string) {
  const firstDate = addDays(today, -profile.dayCount);
  const pages = createRange(profile.firstPage, PAGE_COUNT).map((page): MemorizedPage => ({
    ...getPagePortion(page),
    addedAt: firstDate,
    queueStartDate: firstDate,
    lastRevisedDate: null,
    strength: 'new',
  }));
  const pause = { startDate: addDays(today, -45), resumeDate: addDays(today, -40) };
  const pauses = pause.startDate > firstDate ? [pause] : [];
  const rules = { cycleDays: profile.cycleDays, continueFrom: null, pauses };

  const user = new SampleUser(uuid);
  const days: (ScheduleDay & EntryWatermark)[] = [];
  const entries: RevisionEntry[] = [];
  let state: ScheduleState = {
    date: addDays(firstDate, -1),
    latestDay: null,
    revisedPages: [],
    pages,
  };
  let dayEntries: RevisionEntry[] = [];
  let watermark: EntryWatermark = { lastEntryDate: null, lastEntryCount: 0 };

  for (let date = firstDate; date < today; date = addDays(date, 1)) {
    state = replaySchedule(state, dayEntries, rules, date)[0]!;
    const day = getPlannedDay(state);
    dayEntries = day ? user.reviseDay(day, pages, date < addDays(today, -MIN_STREAK_DAYS)) : [];
    if (day && dayEntries.length > 0) {
      days.push({ ...day, ...watermark });
      entries.push(...dayEntries);
      watermark = { lastEntryDate: date, lastEntryCount: dayEntries.length };
    }
  }
  return { pages, days, entries, pauses };
}
