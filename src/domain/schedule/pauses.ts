import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates';

export interface Pause {
  startDate: LocalDate;
  /** The first date that is planned again, or `null` until the user resumes. */
  resumeDate: LocalDate | null;
}

export function isPausedOn(pauses: Pause[], date: LocalDate): boolean {
  return pauses.some(
    ({ startDate, resumeDate }) => startDate <= date && (resumeDate === null || date < resumeDate),
  );
}

/** `pauses` must be sorted by `startDate`. They may overlap, since two devices can both pause. */
export function countPausedDays(pauses: Pause[], range: DateRange): number {
  const endDate = addDays(range.lastDate, 1);
  let nextUncountedDate = range.firstDate;
  let dayCount = 0;
  for (const { startDate, resumeDate } of pauses) {
    const overlapStart = startDate > nextUncountedDate ? startDate : nextUncountedDate;
    const overlapEnd = resumeDate !== null && resumeDate < endDate ? resumeDate : endDate;
    if (overlapStart < overlapEnd) {
      dayCount += countDaysBetween(overlapStart, overlapEnd);
      nextUncountedDate = overlapEnd;
    }
  }
  return dayCount;
}
