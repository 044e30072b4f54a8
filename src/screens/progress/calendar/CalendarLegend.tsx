import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayCircleStyle } from './dayStyles';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MIN_PAGE_COUNTS } from '../../../domain/progress/activity';
import { formatNumber } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

const SAMPLE_DIAMETER = 12;

export function CalendarLegend({ hasPause }: { hasPause: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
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
