import { RATINGS } from '../../../domain/entries';
import { parseVerseKey } from '../../../domain/mushaf/verseKey';
import type { VerseMistakes } from '../../../domain/progress/entryTotals';
import type { ReportDay, WeeklyReport } from '../../../domain/progress/weeklyReport';
import { formatDate, formatNumber, joinDetails } from '../../../i18n/format';
import { formatPageRanges } from '../../../i18n/formatPageRanges';
import { i18n } from '../../../i18n/i18n';
import { formatSurahName } from '../../../i18n/surahNames';
import { formatTotalDuration } from '../formatEntry';

export interface ReportSection {
  title: string;
  lines: string[];
}

/** Omits each section that has no lines. */
export function formatReportSections(report: WeeklyReport): ReportSection[] {
  const { range, days, weakPages, verseMistakes } = report;
  const heading = i18n.t('progress.report.heading', {
    firstDate: formatDate(range.firstDate, 'dayMonth'),
    lastDate: formatDate(range.lastDate, 'dayMonthYear'),
  });
  return [
    { title: heading, lines: formatTotals(report) },
    { title: i18n.t('progress.report.days'), lines: days.map(formatDay) },
    {
      title: i18n.t('progress.report.weakPages'),
      lines: weakPages.length > 0 ? [formatPageRanges(weakPages)] : [],
    },
    { title: i18n.t('progress.insights.mistakes'), lines: verseMistakes.map(formatVerseMistakes) },
  ].filter(({ lines }) => lines.length > 0);
}

export function joinReportSections(sections: ReportSection[]): string {
  return sections.map(({ title, lines }) => [title, ...lines].join('\n')).join('\n\n');
}

function formatTotals({ days, pages, entryCount, durationSec, ratingCounts }: WeeklyReport) {
  const activeCount = days.filter((day) => day.pages.length > 0).length;
  const activeDays = i18n.t('progress.report.activeDays', { activeCount });
  if (entryCount === 0) return [activeDays];

  const amounts = joinDetails(
    i18n.t('common.pageCount', { count: pages.length }),
    i18n.t('progress.report.revisionCount', { count: entryCount }),
    formatTotalDuration(durationSec),
  );
  const ratings = RATINGS.map((rating) =>
    formatItem(i18n.t(`common.strength.${rating}`), formatNumber(ratingCounts[rating])),
  );
  return [activeDays, amounts, joinDetails(...ratings)];
}

function formatDay({ date, pages, durationSec, isPaused }: ReportDay): string {
  const emptyKey = isPaused ? 'progress.calendar.status.paused' : 'progress.report.noRevision';
  const activity = pages.length > 0 ? formatActivity(pages, durationSec) : i18n.t(emptyKey);
  return formatItem(formatDate(date, 'shortWeekdayShortMonth'), activity);
}

function formatActivity(pages: readonly number[], durationSec: number): string {
  const text = formatPageRanges(pages);
  const duration = formatTotalDuration(durationSec);
  return duration ? i18n.t('formats.withDuration', { text, duration }) : text;
}

function formatVerseMistakes({ verseKey, page, mistakeCount }: VerseMistakes): string {
  const { surahNumber: surah, ayahNumber: ayah } = parseVerseKey(verseKey);
  return joinDetails(
    i18n.t('progress.report.verse', { surahName: formatSurahName(surah), surah, ayah }),
    i18n.t('common.page', { page }),
    i18n.t('progress.mistakeCount', { count: mistakeCount }),
  );
}

function formatItem(label: string, value: string): string {
  return i18n.t('progress.report.item', { label, value });
}
