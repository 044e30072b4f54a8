import type { LocalDate } from '../dates';
import type { MemorizedPage } from '../memorizedPages';

export interface ScheduleDay {
  date: LocalDate;
  /** The whole day in display order. It starts with `carriedPages`. */
  assignedPages: number[];
  /** Pages of the previous day that were not revised. */
  carriedPages: number[];
  /** Pages that were assigned once and no longer fit. They precede the rotation. */
  deferredPages: number[];
  /** Pages that were revised as extras. The rotation passes over each once. */
  pagesToSkip: number[];
  /** The last page that the rotation passed, or 0 before the first. */
  cursorPage: number;
}

/** The fields of a memorized page that affect the schedule. */
export type SchedulePage = Pick<
  MemorizedPage,
  'page' | 'queueStartDate' | 'lastRevisedDate' | 'strength'
>;

export interface PlanningContext {
  date: LocalDate;
  /** The pages that can be assigned on `date`. */
  pages: SchedulePage[];
  /** The pages that were last revised more than a cycle ago. */
  overduePages: Set<number>;
  quota: number;
}

/** Identifies the entries that a day was planned from. A late entry makes the day stale. */
export interface EntryWatermark {
  /** The latest date before the day that has entries, tombstones included. */
  lastEntryDate: LocalDate | null;
  lastEntryCount: number;
}
