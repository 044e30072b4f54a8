import { useCalendars } from 'expo-localization';
import { useWindowDimensions, View } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import { DayButton } from './DayButton';
import { getDayCircleStyle } from './dayStyles';
import { createRange } from '../../../domain/createRange';
import { addDays, listDates, type LocalDate, toInstant, toLocalDate } from '../../../domain/dates';
import { getActivityLevel } from '../../../domain/progress/activity';
import { DAYS_PER_WEEK, getMonthRange, getWeekColumn } from '../../../domain/progress/months';
import { isPausedOn } from '../../../domain/schedule/pauses';
import { formatDate } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { selectPauses } from '../../../store/plan/selectors';
import type { Calendar } from '../../../store/progress/thunks';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useColors } from '../../../theme/ThemeContext';
import { sizes, typography } from '../../../theme/tokens';

declare module 'react-native-calendar-picker' {
  interface CalendarPickerProps {
    /** 0 is Sunday. The library documents this prop, and its published types omit it. */
    firstDay?: number;
  }
}

/** With this `scaleFactor`, the picker's seven columns fill its `width` exactly. */
const PICKER_SCALE_FACTOR = 350;
const GRID_MARGIN = 14;
const MAX_CELL_WIDTH = 60;
const MAX_CELL_HEIGHT = 48;
const CIRCLE_INSET = 4;
const MONDAY = 1;

interface MonthGridProps {
  calendar: Calendar;
  onSelectDate: (date: LocalDate) => void;
}

/**
 * The picker lays out the month and colours its days. Its own day buttons take no accessibility
 * label and show only Latin digits, so they are disabled, and a `DayButton` lies over each.
 */
export function MonthGrid({ calendar, onSelectDate }: MonthGridProps) {
  const { bounds, pageCounts, selectedDay } = calendar;
  const styles = useStyles();
  const colors = useColors();
  const pauses = useAppSelector(selectPauses);
  const firstWeekday = useFirstWeekday();
  const cellSize = useCellSize();
  const width = cellSize.width * DAYS_PER_WEEK;
  const month = getMonthRange(selectedDay.date);
  const firstColumn = getWeekColumn(month.firstDate, firstWeekday);
  const weekdayLabels = createRange(0, DAYS_PER_WEEK - 1).map((column) =>
    formatDate(addDays(month.firstDate, column - firstColumn), 'weekdayInitial'),
  );

  function getDayState(date: LocalDate) {
    const isDisabled = date < bounds.firstDate || date > bounds.lastDate;
    if (isDisabled) return { isDisabled, pageCount: 0, isPaused: false };
    return { isDisabled, pageCount: pageCounts[date] ?? 0, isPaused: isPausedOn(pauses, date) };
  }

  function getDateStyles(instant: Date) {
    const { isDisabled, pageCount, isPaused } = getDayState(toLocalDate(instant));
    const appearance = { level: getActivityLevel(pageCount), isPaused };
    const diameter = cellSize.height - 2 * CIRCLE_INSET;
    return {
      allowDisabled: true,
      containerStyle: cellSize,
      style: isDisabled ? undefined : getDayCircleStyle(appearance, diameter, colors),
      textStyle: styles.hidden,
    };
  }

  return (
    <View style={[styles.grid, { width }]}>
      <View aria-hidden>
        <CalendarPicker
          initialDate={new Date(toInstant(month.firstDate))}
          firstDay={firstWeekday}
          weekdays={weekdayLabels}
          width={width}
          height={width}
          scaleFactor={PICKER_SCALE_FACTOR}
          disabledDates={() => true}
          customDatesStyles={getDateStyles}
          headerWrapperStyle={styles.hidden}
          dayLabelsWrapper={styles.weekdayRow}
          textStyle={styles.weekday}
        />
      </View>
      <View style={styles.buttons}>
        <View style={{ width: firstColumn * cellSize.width }} />
        {listDates(month).map((date) => (
          <DayButton
            key={date}
            {...cellSize}
            {...getDayState(date)}
            date={date}
            isToday={date === bounds.lastDate}
            isSelected={date === selectedDay.date}
            onPress={onSelectDate}
          />
        ))}
      </View>
    </View>
  );
}

/** Returns the phone's first day of the week, with Sunday as 0. Expo counts from 1. */
function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday === null ? MONDAY : firstWeekday - 1;
}

function useCellSize() {
  const columnWidth = Math.floor((useWindowDimensions().width - 2 * GRID_MARGIN) / DAYS_PER_WEEK);
  const width = Math.min(MAX_CELL_WIDTH, Math.max(sizes.touchTarget, columnWidth));
  return { width, height: Math.min(MAX_CELL_HEIGHT, width) };
}

const useStyles = createThemedStyles((colors) => ({
  grid: { alignSelf: 'center' },
  hidden: { display: 'none' },
  weekdayRow: { borderTopWidth: 0, borderBottomWidth: 0, paddingTop: 0, paddingBottom: 4 },
  weekday: { ...typography.caption, color: colors.textMuted },
  buttons: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
}));
