import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useAppSelector } from '../../../store/hooks';
import { selectStreak } from '../../../store/plan/selectors';
import { spacing } from '../../../theme/tokens';

export function StatCards({ averageDurationSec }: { averageDurationSec: number | null }) {
  const { t } = useTranslation();
  const { longest } = useAppSelector(selectStreak);
  const average =
    averageDurationSec === null
      ? t('progress.untimed')
      : t('formats.seconds', { seconds: Math.round(averageDurationSec) });
  return (
    <View style={styles.row}>
      <StatCard label={t('progress.insights.average')} value={average} />
      <StatCard
        label={t('progress.insights.longestStreak')}
        value={t('common.dayCount', { count: longest })}
      />
    </View>
  );
}

function StatCard({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, paddingVertical: spacing.md, paddingEnd: spacing.xs },
});
