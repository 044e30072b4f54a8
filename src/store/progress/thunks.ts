import { selectMemorizedSelection } from './selectors';
import { getAverageDurationSec } from '../../db/repositories/dailyTotals';
import {
  findFirstEntryDate,
  getPageCountsByDate,
  listVerseMistakes,
} from '../../db/repositories/history';
import { listEntries, listPageEntries } from '../../db/repositories/revisionEntries';
import { type DateRange, getTrailingRange, type LocalDate } from '../../domain/dates';
import type { RevisionEntry } from '../../domain/entries';
import { listSelectedPortions } from '../../domain/mushaf/selection';
import {
  type DailyPageCount,
  listDailyPageCounts,
  type PageCountsByDate,
} from '../../domain/progress/activity';
import type { VerseMistakes } from '../../domain/progress/entryTotals';
import { clampDate, DAYS_PER_WEEK, getMonthRange } from '../../domain/progress/months';
import {
  applySelectionChanges,
  type SelectionChanges,
} from '../../domain/progress/selectionChanges';
import { buildWeeklyReport, type WeeklyReport } from '../../domain/progress/weeklyReport';
import { selectMemorizedPages, selectPauses, selectTodayDate } from '../plan/selectors';
import { type DayDetails, loadDayDetails, saveMemorizedPages } from '../plan/thunks';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

const CHART_DAY_COUNT = 30;
/** Longer than the longest cycle, so that every page has had a turn within it. */
export const MISTAKE_DAY_COUNT = 90;
const MAX_MISTAKE_VERSE_COUNT = 5;

export interface Calendar {
  /** From the user's first day to today. */
  bounds: DateRange;
  /** Covers the month of `selectedDay`. */
  pageCounts: PageCountsByDate;
  selectedDay: DayDetails;
}

/** Reads the calendar at `date`, or at the nearest date within its bounds. */
export function loadCalendar(date: LocalDate): AppThunk<Promise<Calendar>> {
  return async (dispatch, getState) => {
    const today = selectTodayDate(getState());
    const firstEntryDate = await dispatch(readUserData(findFirstEntryDate));
    const firstDate = selectMemorizedPages(getState())
      .map(({ addedAt }) => addedAt)
      .concat(firstEntryDate ?? [])
      .reduce((earliest, other) => (other < earliest ? other : earliest), today);

    const bounds = { firstDate, lastDate: today };
    const selectedDate = clampDate(date, bounds);
    const [pageCounts, selectedDay] = await Promise.all([
      dispatch(readUserData((scope) => getPageCountsByDate(scope, getMonthRange(selectedDate)))),
      dispatch(loadDayDetails(selectedDate)),
    ]);
    return { bounds, pageCounts, selectedDay };
  };
}

export interface Insights {
  /** Ends today. */
  dailyPageCounts: DailyPageCount[];
  /** `null` if no entry is timed. */
  averageDurationSec: number | null;
  verseMistakes: VerseMistakes[];
}

/** Returns `null` if the user has no entry up to today. */
export function loadInsights(): AppThunk<Promise<Insights | null>> {
  return (dispatch, getState) => {
    const today = selectTodayDate(getState());
    const chartRange = getTrailingRange(today, CHART_DAY_COUNT);
    const mistakeRange = getTrailingRange(today, MISTAKE_DAY_COUNT);
    return dispatch(
      readUserData(async (scope) => {
        const firstDate = await findFirstEntryDate(scope);
        if (firstDate === null || firstDate > today) return null;
        const pageCounts = await getPageCountsByDate(scope, chartRange);
        return {
          dailyPageCounts: listDailyPageCounts(pageCounts, chartRange),
          averageDurationSec: await getAverageDurationSec(scope, { firstDate, lastDate: today }),
          verseMistakes: await listVerseMistakes(scope, mistakeRange, MAX_MISTAKE_VERSE_COUNT),
        };
      }),
    );
  };
}

/** Covers the seven days that end today. */
export function loadWeeklyReport(): AppThunk<Promise<WeeklyReport>> {
  return (dispatch, getState) => {
    const range = getTrailingRange(selectTodayDate(getState()), DAYS_PER_WEEK);
    const pauses = selectPauses(getState());
    return dispatch(
      readUserData(async (scope) => {
        const entries = await listEntries(scope, range);
        const verseMistakes = await listVerseMistakes(scope, range);
        return buildWeeklyReport({ range, entries, verseMistakes, pauses });
      }),
    );
  };
}

export interface PageHistory {
  /** Newest first. */
  entries: RevisionEntry[];
  hasMore: boolean;
}

export function loadPageHistory(page: number, limit: number): AppThunk<Promise<PageHistory>> {
  return async (dispatch, getState) => {
    const query = { page, lastDate: selectTodayDate(getState()), limit: limit + 1 };
    const entries = await dispatch(readUserData((scope) => listPageEntries(scope, query)));
    return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
  };
}

/** Applies `changes` to the current pages, which a sync may have changed during the edit. */
export function savePageChanges(changes: SelectionChanges): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const selection = applySelectionChanges(selectMemorizedSelection(getState()), changes);
    return dispatch(saveMemorizedPages(listSelectedPortions(selection)));
  };
}
