import { memo } from 'react';
import { View } from 'react-native';

import { DAY_TEXT_COLORS } from './dayStyles';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { LocalDate } from '../../../domain/dates';
import type { CalendarDay } from '../../../domain/progress/calendarMonth';
import { formatDate, formatList, formatNumber } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface DayButtonProps {
  day: CalendarDay;
  width: number;
  height: number;
  isSelected: boolean;
  onPress: (date: LocalDate) => void;
}

export const DayButton = memo(function DayButton(props: DayButtonProps) {
  const { day, width, height, isSelected, onPress } = props;
  const { isPaused, isToday } = day;
  const styles = useStyles();
  const color = DAY_TEXT_COLORS[day.level];
  return (
    <Touchable
      aria-label={formatDayLabel(day)}
      accessibilityState={{ selected: isSelected }}
      disabled={!day.isInBounds}
      onPress={() => onPress(day.date)}
      style={[styles.button, { width, height }]}
    >
      {isSelected && <View style={[styles.selectionRing, { width: height, height }]} />}
      <AppText variant={isToday ? 'bodyBold' : 'body'} color={color} maxFontSizeMultiplier={1.2}>
        {formatNumber(day.dayOfMonth)}
      </AppText>
      {(isPaused || isToday) && (
        <View style={styles.marker}>
          <Icon name={isPaused ? 'pause' : 'ellipse'} size={isPaused ? 10 : 5} color={color} />
        </View>
      )}
    </Touchable>
  );
});

function formatDayLabel({ date, pageCount, isInBounds, isPaused, isToday }: CalendarDay) {
  const parts = [formatDate(date, 'weekdayDayMonth')];
  if (isToday) parts.push(i18n.t('progress.today'));
  if (isPaused) parts.push(i18n.t('progress.calendar.status.paused'));
  if (isInBounds) parts.push(i18n.t('common.pageCount', { count: pageCount }));
  return formatList(parts);
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  selectionRing: {
    position: 'absolute',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: colors.text,
  },
  marker: { position: 'absolute', top: '50%', marginTop: 7, height: 10, justifyContent: 'center' },
}));
