import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip, type ChipProps } from '../../../components/Chip';
import { LiveRegion } from '../../../components/LiveRegion';
import { getEntryTotals } from '../../../domain/progress/entryTotals';
import type { DayStatus } from '../../../domain/schedule/dayStatus';
import { formatDate, formatList, joinDetails } from '../../../i18n/format';
import type { DayDetails } from '../../../store/plan/thunks';
import { spacing } from '../../../theme/tokens';
import { formatTotalDuration } from '../formatEntry';
import { ReviseNextButton } from '../ReviseNextButton';
import { SectionHeading } from '../SectionHeading';

// A missed day is neutral on purpose: it has no warning colour or icon.
const STATUS_CHIPS: Record<DayStatus, Omit<ChipProps, 'label'>> = {
  done: { color: 'strong', icon: 'checkmark-done' },
  partial: { color: 'accent', icon: 'contrast' },
  pending: { icon: 'time-outline' },
  missed: { icon: 'ellipse-outline' },
  paused: { icon: 'pause' },
  unplanned: {},
};

const EMPTY_MESSAGE_KEYS = {
  done: 'unassigned',
  partial: 'open',
  pending: 'open',
  missed: 'missed',
  paused: 'paused',
  unplanned: 'unassigned',
} as const;

export function DaySummary({ details }: { details: DayDetails }) {
  const { t } = useTranslation();
  const { date, status, entries } = details;
  const title = formatDate(date, 'weekdayDayMonth');
  const statusLabel = t(`progress.calendar.status.${status}`);
  const summary =
    entries.length > 0
      ? formatTotals(details, t)
      : t(`progress.calendar.emptyDay.${EMPTY_MESSAGE_KEYS[status]}`);
  return (
    <LiveRegion announcement={formatList([title, statusLabel, summary])} style={styles.summary}>
      <SectionHeading
        title={title}
        action={<Chip {...STATUS_CHIPS[status]} label={statusLabel} />}
      />
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
      {status === 'pending' && entries.length === 0 && (
        <View style={styles.action}>
          <ReviseNextButton />
        </View>
      )}
    </LiveRegion>
  );
}

/** Formats as `7 pages · 10 min`, or as `2 of 4 pages · 1 extra · 5 min` for an unfinished day. */
function formatTotals({ day, entries, remainingPages }: DayDetails, t: TFunction): string {
  const { pages, durationSec } = getEntryTotals(entries);
  const duration = formatTotalDuration(durationSec);
  if (!day || remainingPages.length === 0) {
    return joinDetails(t('common.pageCount', { count: pages.length }), duration);
  }
  const doneCount = day.assignedPages.length - remainingPages.length;
  const extraCount = pages.length - doneCount;
  return joinDetails(
    t('progress.pageFraction', { doneCount, count: day.assignedPages.length }),
    extraCount > 0 && t('progress.calendar.extraCount', { count: extraCount }),
    duration,
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, marginTop: spacing.lg },
  action: { marginTop: spacing.md },
});
