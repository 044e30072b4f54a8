import { type DateRange, listDates, type LocalDate } from '../dates';
import type { Rating, RevisionEntry } from '../entries';
import { type EntryTotals, getEntryTotals, type VerseMistakes } from './entryTotals';
import { countStrengths } from './strengths';
import { compareVerses } from '../mushaf/verseKey';
import { isPausedOn, type Pause } from '../schedule/pauses';

export interface ReportDay extends EntryTotals {
  date: LocalDate;
  isPaused: boolean;
}

export interface WeeklyReport extends EntryTotals {
  range: DateRange;
  days: ReportDay[];
  entryCount: number;
  ratingCounts: Record<Rating, number>;
  /** The pages whose last rating in `range` is weak. */
  weakPages: number[];
  /** In the order of the Mushaf. */
  verseMistakes: VerseMistakes[];
}

interface WeekHistory {
  range: DateRange;
  /** The entries within `range`, in chronological order. */
  entries: RevisionEntry[];
  verseMistakes: VerseMistakes[];
  pauses: Pause[];
}

export function buildWeeklyReport(history: WeekHistory): WeeklyReport {
  const { range, entries, verseMistakes, pauses } = history;
  const totals = getEntryTotals(entries);
  const lastRatings = new Map(entries.map(({ page, rating }) => [page, rating]));
  return {
    ...totals,
    range,
    days: listDates(range).map((date) => ({
      ...getEntryTotals(entries.filter((entry) => entry.date === date)),
      date,
      isPaused: isPausedOn(pauses, date),
    })),
    entryCount: entries.length,
    ratingCounts: countStrengths(entries.map(({ rating }) => rating)),
    weakPages: totals.pages.filter((page) => lastRatings.get(page) === 'weak'),
    verseMistakes: [...verseMistakes].sort(compareVerses),
  };
}
