import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProgressRing } from '../../components/ProgressRing';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { Pause } from '../../domain/schedule/pauses';
import { formatDate } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTodayDate, selectTodayProgress } from '../../store/plan/selectors';
import { resumePlan } from '../../store/plan/thunks';
import { spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

/** Replaces Today's summary while a pause is in effect or about to start. */
export function PausedSummary({ pause }: { pause: Pause }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const hasStarted = pause.startDate <= useAppSelector(selectTodayDate);
  const { doneCount, assignedCount } = useAppSelector(selectTodayProgress);
  const resumeAction = useAsyncAction(() => dispatch(resumePlan()));
  const date = formatDate(pause.startDate, 'shortWeekdayDayMonth');

  return (
    <>
      <View style={[styles.summary, { gap: isCompact ? spacing.md : spacing.gutter }]}>
        <ProgressRing
          size={isCompact ? 96 : 122}
          progress={assignedCount === 0 ? 0 : doneCount / assignedCount}
          label={t('routines.pause.title')}
        >
          <Icon name="pause" size={isCompact ? 30 : 38} color="accent" />
        </ProgressRing>
        <View style={styles.details}>
          <AppText variant="heading">{t('routines.pause.title')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(hasStarted ? 'routines.pause.since' : 'routines.pause.from', { date })}
          </AppText>
          <Button
            label={t('routines.resume.button')}
            startIcon="play"
            isLoading={resumeAction.isPending}
            onPress={resumeAction.run}
            style={styles.button}
          />
        </View>
      </View>
      {resumeAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  button: { marginTop: spacing.sm },
});
