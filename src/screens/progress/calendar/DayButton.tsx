import { View } from 'react-native';

import { DAY_TEXT_COLORS } from './dayStyles';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { LocalDate } from '../../../domain/dates';
import { getActivityLevel } from '../../../domain/progress/activity';
import { formatDate, formatList, formatNumber } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface DayButtonProps {
  date: LocalDate;
  pageCount: number;
  width: number;
  height: number;
  isDisabled: boolean;
  isPaused: boolean;
  isSelected: boolean;
  isToday: boolean;
  onPress: (date: LocalDate) => void;
}

export function DayButton(props: DayButtonProps) {
  const { date, pageCount, width, height, isDisabled, isPaused, isSelected, isToday } = props;
  const styles = useStyles();
  const color = DAY_TEXT_COLORS[getActivityLevel(pageCount)];
  return (
    <Touchable
      aria-label={formatDayLabel(props)}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => props.onPress(date)}
      style={[styles.button, { width, height }]}
    >
      {isSelected && <View style={[styles.selectionRing, { width: height, height }]} />}
      <AppText variant={isToday ? 'bodyBold' : 'body'} color={color} maxFontSizeMultiplier={1.2}>
        {formatNumber(new Date(date).getUTCDate())}
      </AppText>
      {(isPaused || isToday) && (
        <View style={styles.marker}>
          <Icon name={isPaused ? 'pause' : 'ellipse'} size={isPaused ? 10 : 5} color={color} />
        </View>
      )}
    </Touchable>
  );
}

function formatDayLabel({ date, pageCount, isDisabled, isPaused, isToday }: DayButtonProps) {
  const parts = [formatDate(date, 'weekdayDayMonth')];
  if (isToday) parts.push(i18n.t('progress.today'));
  if (isPaused) parts.push(i18n.t('progress.calendar.status.paused'));
  if (!isDisabled) parts.push(i18n.t('common.pageCount', { count: pageCount }));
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
