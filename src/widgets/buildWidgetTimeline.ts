import { buildOpenAppEntry, buildWidgetEntry, describeDay, describePrayer } from './entries';
import type { HexColor, WidgetColors, WidgetEntry, WidgetTimeline } from './timeline';
import { addDays, toInstant } from '../domain/dates';
import type { MarkedPage } from '../domain/memorizedPages';
import { getQiblaBearing } from '../domain/prayer/qibla';
import { getPrayerAfter, listSurroundingPrayers } from '../domain/prayer/timetable';
import type { PrayerOptions } from '../domain/prayer/types';
import type { ProjectedDay } from '../domain/schedule/projectDays';
import { i18n, isRtl } from '../i18n/i18n';
import type { ThemeColors } from '../theme/themes';

const TIMELINE_DAY_COUNT = 7;

export interface TimelineInput {
  /** From today on. Empty while no user has a plan. */
  projectedDays: ProjectedDay[];
  memorizedPages: MarkedPage[];
  /** `null` while no location is set. */
  prayerOptions: PrayerOptions | null;
  theme: ThemeColors;
}

/** Builds seven days of entries, one at each midnight and prayer, in the interface language. */
export function buildWidgetTimeline(input: TimelineInput): WidgetTimeline {
  return {
    isRtl: isRtl(),
    colors: getWidgetColors(input.theme),
    noLocationText: i18n.t('prayer.location.set'),
    entries: buildEntries(input),
  };
}

function buildEntries({
  projectedDays,
  memorizedPages,
  prayerOptions,
}: TimelineInput): WidgetEntry[] {
  const days = projectedDays.slice(0, TIMELINE_DAY_COUNT);
  const [today] = days;
  if (!today) return [buildOpenAppEntry(0)];

  const end = toInstant(addDays(today.date, days.length));
  const prayers = prayerOptions
    ? listSurroundingPrayers(toInstant(today.date), end, prayerOptions)
    : [];
  const prayerInstants = prayers.map(({ time }) => time.getTime());
  const describeNextPrayer = (instant: number) =>
    prayerOptions &&
    describePrayer(getPrayerAfter(prayers, instant), getQiblaBearing(prayerOptions));

  const entries = days.flatMap((day) => {
    const dayStart = toInstant(day.date);
    const dayEnd = toInstant(addDays(day.date, 1));
    const instants = prayerInstants.filter((instant) => instant > dayStart && instant < dayEnd);
    const description = describeDay(day, memorizedPages);
    // Adjustments can give two prayers the same time.
    return [dayStart, ...new Set(instants)].map((startsAt) =>
      buildWidgetEntry(startsAt, description, describeNextPrayer(startsAt)),
    );
  });
  return [...entries, buildOpenAppEntry(end)];
}

function getWidgetColors(theme: ThemeColors): WidgetColors {
  return {
    gradientStart: theme.primary as HexColor,
    gradientEnd: theme.controlBackground as HexColor,
    accent: theme.accent as HexColor,
    text: theme.text as HexColor,
    textMuted: theme.textMuted as HexColor,
  };
}
