import type { WidgetEntry, WidgetPrayer, WidgetProgress } from './timeline';
import type { MarkedPage } from '../domain/memorizedPages';
import type { PrayerTime } from '../domain/prayer/types';
import type { ProjectedDay } from '../domain/schedule/projectDays';
import { formatList, formatNumber, joinDetails } from '../i18n/format';
import { i18n } from '../i18n/i18n';
import { formatBearing, formatPrayerTime } from '../i18n/prayerFormats';
import { formatSurahNames } from '../i18n/surahNames';

/** The part of an entry that is constant through a day. */
interface DayDescription extends Pick<WidgetEntry, 'caption' | 'headline'> {
  progress: WidgetProgress;
}

export function buildWidgetEntry(
  startsAt: number,
  day: DayDescription,
  prayer: WidgetPrayer | null,
): WidgetEntry {
  const { isPaused, ratioText, countText } = day.progress;
  const prayerText = prayer
    ? i18n.t('prayer.nameAndTime', { name: prayer.name, time: prayer.timeText })
    : i18n.t('prayer.location.set');
  const qiblaTexts = prayer
    ? [i18n.t('prayer.qibla.labelAndBearing', { bearing: prayer.bearingText })]
    : [];
  return {
    startsAt,
    ...day,
    prayer,
    inlineText: joinDetails(isPaused ? countText : ratioText, prayerText, prayer?.bearingText),
    accessibilityLabel: formatList([countText, prayerText, ...qiblaTexts]),
  };
}

export function buildOpenAppEntry(startsAt: number): WidgetEntry {
  const headline = i18n.t('widgets.openApp');
  return {
    startsAt,
    caption: i18n.t('widgets.openAppReason'),
    headline,
    inlineText: headline,
    accessibilityLabel: headline,
    progress: null,
    prayer: null,
  };
}

export function describePrayer(prayer: PrayerTime, bearing: number): WidgetPrayer {
  return {
    name: i18n.t(`prayer.names.${prayer.name}`),
    timeText: formatPrayerTime(prayer),
    qiblaLabel: i18n.t('prayer.qibla.label'),
    bearing,
    bearingText: formatBearing(bearing),
  };
}

export function describeDay(day: ProjectedDay, memorizedPages: MarkedPage[]): DayDescription {
  const progress = describeProgress(day);
  const nextPage = memorizedPages.find(({ page }) => page === day.remainingPages[0]);
  if (!nextPage) {
    return { progress, caption: i18n.t('widgets.revision'), headline: progress.statusText };
  }
  return {
    progress,
    caption: i18n.t('widgets.nextPage'),
    headline: joinDetails(formatNumber(nextPage.page), formatSurahNames(nextPage.surahNumbers)),
  };
}

function describeProgress(day: ProjectedDay): WidgetProgress {
  const assignedCount = day.assignedPages.length;
  const doneCount = assignedCount - day.remainingPages.length;
  const statusText = formatDayStatus(day);
  return {
    isPaused: day.isPaused,
    fraction: assignedCount > 0 ? doneCount / assignedCount : 0,
    ratioText: i18n.t('widgets.ratio', { doneCount, assignedCount }),
    statusText,
    countText:
      assignedCount > 0 ? i18n.t('widgets.count', { doneCount, count: assignedCount }) : statusText,
  };
}

function formatDayStatus({ isPaused, assignedPages, remainingPages }: ProjectedDay): string {
  if (isPaused) return i18n.t('widgets.paused');
  if (assignedPages.length === 0) return i18n.t('widgets.nothingDue');
  if (remainingPages.length === 0) return i18n.t('widgets.allDone');
  return i18n.t('today.remaining', { count: remainingPages.length });
}
