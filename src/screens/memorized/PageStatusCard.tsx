import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StrengthSample } from '../../components/pageGrid/StrengthSample';
import type { MemorizedPage } from '../../domain/memorizedPages';
import { getAgeDays } from '../../domain/schedule/queue';
import { useAppSelector } from '../../store/hooks';
import { selectRemainingPages, selectTodayDate } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';

export function PageStatusCard({ memorizedPage }: { memorizedPage: MemorizedPage }) {
  const { page, strength, lastRevisedDate, queueStartDate } = memorizedPage;
  const { t } = useTranslation();
  const today = useAppSelector(selectTodayDate);
  const isDueToday = useAppSelector(selectRemainingPages).includes(page);
  return (
    <Card accessible style={styles.card}>
      <StrengthSample strength={strength} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyBold">{t(`common.strength.${strength}`)}</AppText>
          {isDueToday && <Chip label={t('memorized.page.dueToday')} color="accent" />}
          {queueStartDate > today && <Chip label={t('memorized.page.startsTomorrow')} />}
        </View>
        <AppText variant="caption" color="textMuted">
          {lastRevisedDate === null
            ? t('memorized.page.neverRevised')
            : t('memorized.page.lastRevised', { count: getAgeDays(memorizedPage, today) })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
