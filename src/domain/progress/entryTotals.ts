import { MAX_TIMED_DURATION_SEC, MIN_TIMED_DURATION_SEC, type RevisionEntry } from '../entries';

export interface EntryTotals {
  /** Distinct, in ascending order. */
  pages: number[];
  /** Leaves out the entries that averages leave out. */
  durationSec: number;
}

export interface VerseMistakes {
  verseKey: string;
  page: number;
  mistakeCount: number;
}

export function getEntryTotals(entries: RevisionEntry[]): EntryTotals {
  return {
    pages: [...new Set(entries.map(({ page }) => page))].sort((a, b) => a - b),
    durationSec: entries
      .map(({ durationSec }) => durationSec)
      .filter((seconds) => seconds >= MIN_TIMED_DURATION_SEC && seconds <= MAX_TIMED_DURATION_SEC)
      .reduce((total, seconds) => total + seconds, 0),
  };
}
