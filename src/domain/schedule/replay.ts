import { addDays, listDates, type LocalDate } from '../dates';
import type { Revision } from '../entries';
import { applyRevisions, type MemorizedPage } from '../memorizedPages';
import type { Settings } from '../settings';
import { isPausedOn, type Pause } from './pauses';
import { planNextDay } from './planNextDay';
import { getOverduePages, listQueuedPages } from './queue';
import { createEmptyDay, limitToStaleDay } from './scheduleDay';
import type { ScheduleDay } from './types';

export interface ScheduleRules extends Pick<Settings, 'cycleDays' | 'continueFrom'> {
  pauses: Pause[];
}

/** The schedule at the start of `date`: all that later days need from the history. */
export interface ScheduleState {
  date: LocalDate;
  /** The day of `date`. If `date` is paused, the last day before it, or `null` if there is none. */
  latestDay: ScheduleDay | null;
  /** The pages with an entry from `latestDay.date` up to, but not including, `date`. */
  revisedPages: number[];
  pages: MemorizedPage[];
}

/** Returns `continueFrom` if no day has been planned on or after its date. */
export function getPendingContinueFrom(
  { latestDay }: ScheduleState,
  { continueFrom }: ScheduleRules,
) {
  const isApplied = continueFrom && latestDay && latestDay.date >= continueFrom.date;
  return isApplied ? null : continueFrom;
}

/** Plans `state.date`, whose `latestDay` must still be an earlier day or `null`. */
export function planStateDate(state: ScheduleState, rules: ScheduleRules): ScheduleDay {
  const { date, latestDay, revisedPages } = state;
  const { cycleDays } = rules;
  const input = { date, cycleDays, memorizedPages: listQueuedPages(state.pages, date) };

  const continueFrom = getPendingContinueFrom(state, rules);
  if (continueFrom && continueFrom.date <= date) {
    const previousDay = createEmptyDay(addDays(date, -1), continueFrom.page - 1);
    return planNextDay({ ...input, previousDay, revisedPages: [] });
  }
  return planNextDay({ ...input, previousDay: latestDay, revisedPages });
}

/**
 * Returns the state of each date after `initialState.date`, through `lastDate`.
 * `revisions` are those from `initialState.date` on, in chronological order.
 * Each of `staleDays` limits the unrevised pages of the day that is planned for its date.
 */
export function replaySchedule(
  initialState: ScheduleState,
  revisions: Revision[],
  rules: ScheduleRules,
  lastDate: LocalDate,
  staleDays: ScheduleDay[] = [],
): ScheduleState[] {
  const revisionsByDate = groupByDate(revisions);
  const staleDaysByDate = new Map(staleDays.map((day) => [day.date, day]));
  const queueChangeDates = new Set(initialState.pages.map((page) => page.queueStartDate));
  if (rules.continueFrom) queueChangeDates.add(rules.continueFrom.date);

  const states: ScheduleState[] = [];
  let state = initialState;
  // A fully carried day repeats until an input changes, so a long absence is cheap to replay.
  let repeatingDay: ScheduleDay | null = null;

  for (const date of listDates({ firstDate: addDays(initialState.date, 1), lastDate })) {
    const previousRevisions = revisionsByDate.get(state.date) ?? [];
    if (previousRevisions.length > 0 || queueChangeDates.has(date)) repeatingDay = null;
    state = {
      date,
      latestDay: state.latestDay,
      revisedPages: state.revisedPages.concat(previousRevisions.map(({ page }) => page)),
      pages: applyRevisions(state.pages, previousRevisions),
    };
    if (!isPausedOn(rules.pauses, date)) {
      let day: ScheduleDay = repeatingDay
        ? repeatDay(repeatingDay, state, rules)
        : planStateDate(state, rules);
      repeatingDay = day.assignedPages.length === day.carriedPages.length ? day : null;

      const staleDay = staleDaysByDate.get(date);
      if (staleDay) {
        const revisedPages = new Set(revisionsByDate.get(date)?.map(({ page }) => page));
        day = limitToStaleDay(day, staleDay, revisedPages);
        repeatingDay = null;
      }
      state = { ...state, latestDay: day, revisedPages: [] };
    }
    states.push(state);
  }
  return states;
}

/** Moves a fully carried `day` to `date`, without the skips that have expired by then. */
function repeatDay(
  day: ScheduleDay,
  { date, pages }: ScheduleState,
  rules: ScheduleRules,
): ScheduleDay {
  if (day.pagesToSkip.length === 0) return { ...day, date };
  const overduePages = getOverduePages(pages, date, rules.cycleDays);
  return { ...day, date, pagesToSkip: day.pagesToSkip.filter((page) => !overduePages.has(page)) };
}

function groupByDate(revisions: Revision[]): Map<LocalDate, Revision[]> {
  const groups = new Map<LocalDate, Revision[]>();
  for (const revision of revisions) {
    const group = groups.get(revision.date) ?? [];
    group.push(revision);
    groups.set(revision.date, group);
  }
  return groups;
}
