import { addDays } from '../../src/domain/dates';
import { getJuzPages } from '../../src/domain/mushaf/juz';
import type { ProjectedDay } from '../../src/domain/schedule/projectDays';
import { getPagePortion } from '../../src/mushaf/pageIndex';
import { themes } from '../../src/theme/themes';
import { buildWidgetTimeline, type TimelineInput } from '../../src/widgets/buildWidgetTimeline';
import { LONDON } from '../fixtures/cities';

export const LONDON_PRAYER_OPTIONS = {
  ...LONDON,
  calcMethod: 'MWL',
  asrMadhab: 'standard',
} as const;

interface TimelineOverrides extends Partial<TimelineInput> {
  firstDate?: string;
  /** Applies to every day. */
  day?: Partial<ProjectedDay>;
}

/** A widget timeline in London from 8 January 2027, with 2 of 6 pages done on each day. */
export function buildTimeline({ firstDate = '2027-01-08', day, ...input }: TimelineOverrides = {}) {
  return buildWidgetTimeline({
    projectedDays: Array.from({ length: 31 }, (_, index) => ({
      date: addDays(firstDate, index),
      isPaused: false,
      assignedPages: [580, 581, 582, 583, 584, 585],
      remainingPages: [582, 583, 584, 585],
      ...day,
    })),
    memorizedPages: [...getJuzPages(29), ...getJuzPages(30)].map(getPagePortion),
    prayerOptions: LONDON_PRAYER_OPTIONS,
    theme: themes.teal,
    ...input,
  });
}
