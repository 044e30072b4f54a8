import type { RevisionEntry } from '../entries';
import type { MemorizedPage } from '../memorizedPages';
import type { CoachMessage } from './messages';
import { listWeakPages } from '../progress/strengths';

export const SUMMARY_DAY_COUNT = 7;
export const MAX_SENT_MESSAGE_COUNT = 20;

/** The server refuses a longer list. */
const MAX_SENT_ENTRY_COUNT = 10_000;

interface CoachProgress {
  memorizedPages: MemorizedPage[];
  /** The entries of the last `SUMMARY_DAY_COUNT` days, oldest first. */
  recentEntries: RevisionEntry[];
  currentStreak: number;
}

export interface CoachSummary {
  memorizedPageCount: number;
  recentEntries: Pick<RevisionEntry, 'page' | 'rating' | 'durationSec'>[];
  currentStreak: number;
  /** In the schedule's order: the longest unrevised first, then by page number. */
  weakPages: number[];
  helpText: string;
}

/** Returns all that the coach is told about the user. `SharedDataList` must name each field. */
export function buildCoachSummary(progress: CoachProgress, helpText: string): CoachSummary {
  return {
    memorizedPageCount: progress.memorizedPages.length,
    recentEntries: progress.recentEntries
      .slice(-MAX_SENT_ENTRY_COUNT)
      .map(({ page, rating, durationSec }) => ({ page, rating, durationSec })),
    currentStreak: progress.currentStreak,
    weakPages: listWeakPages(progress.memorizedPages).map(({ page }) => page),
    helpText,
  };
}

/** Returns the end of `thread` (oldest first) as it is sent: without IDs or times. */
export function listSentMessages(thread: CoachMessage[]): Pick<CoachMessage, 'role' | 'text'>[] {
  return thread.slice(-MAX_SENT_MESSAGE_COUNT).map(({ role, text }) => ({ role, text }));
}
