import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayCircleStyle } from './dayStyles';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { LocalDate } from '../../../domain/dates';
import { MIN_PAGE_COUNTS } from '../../../domain/progress/activity';
import { getMonthRange } from '../../../domain/progress/months';
import { countPausedDays } from '../../../domain/schedule/pauses';
import { formatNumber } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { selectPauses } from '../../../store/plan/selectors';
import { useColors } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

const SAMPLE_DIAMETER = 12;

/** Explains the pause icon only if the month of `date` has a paused day. */
export function CalendarLegend({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasPause = countPausedDays(useAppSelector(selectPauses), getMonthRange(date)) > 0;
  const { low, medium, high } = MIN_PAGE_COUNTS;
  const items = [
    { level: 'none', label: formatNumber(0) },
    { level: 'low', label: t('progress.range', { first: low, last: medium - 1 }) },
    { level: 'medium', label: t('progress.range', { first: medium, last: high - 1 }) },
    { level: 'high', label: t('progress.calendar.minPageCount', { minCount: high }) },
  ] as const;

  return (
    <View style={styles.legend}>
      {items.map(({ level, label }) => (
        <View key={level} style={styles.item}>
          <View style={getDayCircleStyle({ level }, SAMPLE_DIAMETER, colors)} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
      {hasPause && (
        <View style={styles.item}>
          <Icon name="pause" size={SAMPLE_DIAMETER} />
          <AppText variant="caption" color="textMuted">
            {t('progress.calendar.status.paused')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
