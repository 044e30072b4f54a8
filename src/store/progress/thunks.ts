import { selectMemorizedSelection } from './selectors';
import { getAverageDurationSec } from '../../db/repositories/dailyTotals';
import {
  findFirstEntryDate,
  getPageCountsByDate,
  listVerseMistakes,
} from '../../db/repositories/history';
import { listEntries, listPageEntries } from '../../db/repositories/revisionEntries';
import { type DateRange, getTrailingRange } from '../../domain/dates';
import type { RevisionEntry } from '../../domain/entries';
import { listSelectedPortions } from '../../domain/mushaf/selection';
import { type DailyPageCount, listDailyPageCounts } from '../../domain/progress/activity';
import { buildCalendarMonth, type CalendarMonth } from '../../domain/progress/calendarMonth';
import type { VerseMistakes } from '../../domain/progress/entryTotals';
import { DAYS_PER_WEEK } from '../../domain/progress/months';
import {
  applySelectionChanges,
  type SelectionChanges,
} from '../../domain/progress/selectionChanges';
import { buildWeeklyReport, type WeeklyReport } from '../../domain/progress/weeklyReport';
import { selectMemorizedPages, selectPauses, selectTodayDate } from '../plan/selectors';
import { saveMemorizedPages } from '../plan/thunks';
import type { AppThunk } from '../types';
import { readUserData } from '../userData/thunks';

const CHART_DAY_COUNT = 30;
/** Longer than the longest cycle, so that every page has had a turn within it. */
export const MISTAKE_DAY_COUNT = 90;
const MAX_MISTAKE_VERSE_COUNT = 5;

export function loadCalendarMonth(range: DateRange): AppThunk<Promise<CalendarMonth>> {
  return async (dispatch, getState) => {
    const today = selectTodayDate(getState());
    const firstEntryDate = await dispatch(readUserData(findFirstEntryDate));
    const firstDate = selectMemorizedPages(getState())
      .map(({ addedAt }) => addedAt)
      .concat(firstEntryDate ?? [])
      .reduce((earliest, other) => (other < earliest ? other : earliest), today);

    const bounds = { firstDate, lastDate: today };
    const pageCounts = await dispatch(readUserData((scope) => getPageCountsByDate(scope, range)));
    return buildCalendarMonth({ range, bounds, pageCounts, pauses: selectPauses(getState()) });
  };
}

export interface Insights {
  /** Ends today. */
  dailyPageCounts: DailyPageCount[];
  /** `null` if no entry is timed. */
  averageDurationSec: number | null;
}

/** Returns `null` if the user has no entry up to today. */
export function loadInsights(): AppThunk<Promise<Insights | null>> {
  return (dispatch, getState) => {
    const today = selectTodayDate(getState());
    const chartRange = getTrailingRange(today, CHART_DAY_COUNT);
    return dispatch(
      readUserData(async (scope) => {
        const firstDate = await findFirstEntryDate(scope);
        if (firstDate === null || firstDate > today) return null;
        const pageCounts = await getPageCountsByDate(scope, chartRange);
        return {
          dailyPageCounts: listDailyPageCounts(pageCounts, chartRange),
          averageDurationSec: await getAverageDurationSec(scope, { firstDate, lastDate: today }),
        };
      }),
    );
  };
}

export function loadFrequentMistakes(): AppThunk<Promise<VerseMistakes[]>> {
  return (dispatch, getState) => {
    const range = getTrailingRange(selectTodayDate(getState()), MISTAKE_DAY_COUNT);
    return dispatch(
      readUserData((scope) => listVerseMistakes(scope, range, MAX_MISTAKE_VERSE_COUNT)),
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
