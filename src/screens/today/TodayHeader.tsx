import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Title } from '../../components/Title';
import type { LocalDate } from '../../domain/dates';
import { formatDate } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectStreak, selectTodayDate } from '../../store/plan/selectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { HijriDate } from '../prayer/HijriDate';

/** A longer date does not fit beside the streak, so it is abbreviated. */
const MAX_DATE_LENGTH = 18;

export function TodayHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useAppSelector(selectTodayDate);
  const { current: count } = useAppSelector(selectStreak);
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      <View style={styles.dates}>
        <Title>{formatHeaderDate(date, isCompact)}</Title>
        <HijriDate date={date} />
      </View>
      <View accessible role="img" aria-label={t('today.streak', { count })} style={styles.streak}>
        <Icon name={count > 0 ? 'flame' : 'flame-outline'} size={16} color="accent" />
        <AppText variant="caption">{t('common.dayCount', { count })}</AppText>
      </View>
    </View>
  );
}

function formatHeaderDate(date: LocalDate, isCompact: boolean): string {
  if (isCompact) return formatDate(date, 'shortWeekdayShortMonth');
  const fullDate = formatDate(date, 'weekdayDayMonth');
  return fullDate.length <= MAX_DATE_LENGTH ? fullDate : formatDate(date, 'shortWeekdayDayMonth');
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dates: { flex: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.lightOverlay,
  },
}));
