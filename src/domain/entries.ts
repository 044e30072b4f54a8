import { type LocalDate, toLocalDate } from './dates';

export const RATINGS = ['strong', 'okay', 'weak'] as const;
export type Rating = (typeof RATINGS)[number];

/** An entry counts towards averages if its `durationSec` is within these inclusive bounds. */
export const MIN_TIMED_DURATION_SEC = 5;
export const MAX_TIMED_DURATION_SEC = 2 * 60 * 60;

export interface Mistake {
  verseKey: string;
  /** Zero-based index of the word in its verse. */
  wordIndex: number;
}

export interface RevisionEntry {
  id: string;
  page: number;
  /** The day that the entry counts for. It never changes, even if the time zone does. */
  date: LocalDate;
  /** Epoch milliseconds. */
  startedAt: number;
  /** 0 for a page that was logged without the reader. */
  durationSec: number;
  rating: Rating;
  recordingId: string | null;
  mistakes: Mistake[];
}

export type PageRating = Pick<RevisionEntry, 'page' | 'rating'>;

/** The fields of an entry that affect the schedule. */
export type Revision = Pick<RevisionEntry, 'page' | 'date' | 'rating'>;

/** Returns the date of `startedAt`, or of `finishedAt` if that is more than two hours later. */
export function getEntryDate(startedAt: number, finishedAt: number): LocalDate {
  const elapsedSec = (finishedAt - startedAt) / 1000;
  // A negative value means that the clock moved back, so `startedAt` may be on a future date.
  const isRecent = elapsedSec >= 0 && elapsedSec <= MAX_TIMED_DURATION_SEC;
  return toLocalDate(isRecent ? startedAt : finishedAt);
}
