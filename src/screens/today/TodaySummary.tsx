import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TodayRing } from './TodayRing';
import { usePreloadedReader } from './usePreloadedReader';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useRootNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
  selectNextPage,
  selectRecentAverageDurationSec,
  selectRemainingPages,
  selectTomorrowPageCount,
} from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

export function TodaySummary() {
  const nextPage = useAppSelector(selectNextPage);
  const gap = useIsCompact() ? spacing.md : spacing.gutter;
  return (
    <View style={[styles.summary, { gap }]}>
      <TodayRing />
      <View style={styles.details}>
        {nextPage === null ? <NothingDue /> : <NextPage page={nextPage} />}
      </View>
    </View>
  );
}

function NextPage({ page }: { page: number }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  const count = useAppSelector(selectRemainingPages).length;
  const averageDurationSec = useAppSelector(selectRecentAverageDurationSec);
  usePreloadedReader(page);
  return (
    <>
      <AppText variant="heading">{t('today.remaining', { count })}</AppText>
      {averageDurationSec !== null && (
        <AppText variant="caption" color="textMuted">
          {t('today.estimate', { count: Math.ceil((count * averageDurationSec) / 60) })}
        </AppText>
      )}
      <Button
        label={t('today.revisePage', { page })}
        endIcon={isCompact ? undefined : 'arrow-forward'}
        onPress={() => navigation.navigate('Reader', { page })}
        style={styles.button}
      />
    </>
  );
}

function NothingDue() {
  const { t } = useTranslation();
  const count = useAppSelector(selectTomorrowPageCount);
  return (
    <>
      <AppText variant="heading">{t('today.nothingDue')}</AppText>
      {count > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('today.tomorrow', { count })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  button: { marginTop: spacing.sm },
});
