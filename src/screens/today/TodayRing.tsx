import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { formatNumber } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectTodayProgress } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

export function TodayRing() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { doneCount, assignedCount: count } = useAppSelector(selectTodayProgress);
  const size = isCompact ? 96 : 122;
  if (count === 0) {
    return (
      <ProgressRing size={size} progress={1} label={t('today.noPages')}>
        <Icon name="checkmark" size={38} color="accent" />
      </ProgressRing>
    );
  }
  return (
    <ProgressRing
      size={size}
      progress={doneCount / count}
      label={t('today.progress', { doneCount, count })}
    >
      <View style={styles.fraction}>
        <AppText
          variant={isCompact || count >= 100 ? 'heading' : 'figure'}
          allowFontScaling={false}
        >
          {formatNumber(doneCount)}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="textMuted"
          allowFontScaling={false}
        >
          {t('formats.denominator', { total: count })}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" allowFontScaling={false}>
        {t('today.ringUnit', { count })}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  fraction: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
