import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { useAppSelector } from '../../../store/hooks';
import { selectCoverage, selectCycleDays } from '../../../store/progress/selectors';
import { spacing } from '../../../theme/tokens';

export function CoverageCard() {
  const { t } = useTranslation();
  const { coveredCount, pageCount, percent } = useAppSelector(selectCoverage);
  const cycleDays = useAppSelector(selectCycleDays);
  return (
    <Card style={styles.card}>
      <ProgressRing size={70} progress={percent / 100} label={t('progress.insights.coverage')}>
        <AppText variant="bodyBold" allowFontScaling={false}>
          {t('progress.insights.percent', { percent })}
        </AppText>
      </ProgressRing>
      <View accessible style={styles.texts}>
        <AppText variant="bodyBold">{t('progress.insights.coverage')}</AppText>
        <AppText variant="caption">
          {t('progress.pageFraction', { doneCount: coveredCount, count: pageCount })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('progress.insights.coveragePeriod', { count: cycleDays })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
