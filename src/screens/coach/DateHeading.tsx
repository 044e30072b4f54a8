import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { addDays, type LocalDate } from '../../domain/dates';
import { formatDate } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectTodayDate } from '../../store/plan/selectors';
import { spacing } from '../../theme/tokens';

export function DateHeading({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectTodayDate);
  const namesByDate = {
    [today]: t('coach.thread.today'),
    [addDays(today, -1)]: t('coach.thread.yesterday'),
  };
  return (
    <AppText variant="label" color="textMuted" isCentered style={styles.heading}>
      {namesByDate[date] ?? formatDate(date, 'dayMonthYear')}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs, marginBottom: spacing.md } });
