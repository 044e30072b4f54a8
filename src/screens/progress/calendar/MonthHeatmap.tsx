import { memo } from 'react';
import { View } from 'react-native';
import CalendarPicker from 'react-native-calendar-picker';

import { getDayCircleStyle } from './dayStyles';
import { useMonthLayout } from './useMonthLayout';
import { createRange } from '../../../domain/createRange';
import { addDays, toInstant } from '../../../domain/dates';
import type { CalendarMonth } from '../../../domain/progress/calendarMonth';
import { DAYS_PER_WEEK } from '../../../domain/progress/months';
import { formatDate } from '../../../i18n/format';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useColors } from '../../../theme/ThemeContext';
import { spacing, typography } from '../../../theme/tokens';

declare module 'react-native-calendar-picker' {
  interface CalendarPickerProps {
    /** 0 is Sunday. The library documents this prop, and its published types omit it. */
    firstDay?: number;
  }
}

/** With this `scaleFactor`, the picker's seven columns fill its `width` exactly. */
const PICKER_SCALE_FACTOR = 350;

/** The weekday labels and each day's coloured circle, without its number. */
export const MonthHeatmap = memo(function MonthHeatmap({ month }: { month: CalendarMonth }) {
  const styles = useStyles();
  const colors = useColors();
  const { width, cellSize, firstWeekday, firstColumn } = useMonthLayout(month.firstDate);
  const diameter = cellSize.height - spacing.sm;
  const weekdayLabels = createRange(0, DAYS_PER_WEEK - 1).map((column) =>
    formatDate(addDays(month.firstDate, column - firstColumn), 'weekdayInitial'),
  );

  function getDateStyles(date: Date) {
    const day = month.days[date.getDate() - 1];
    return {
      allowDisabled: true,
      containerStyle: cellSize,
      style: day?.isInBounds ? getDayCircleStyle(day, diameter, colors) : undefined,
      textStyle: styles.hidden,
    };
  }

  return (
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
  );
});

const useStyles = createThemedStyles((colors) => ({
  hidden: { display: 'none' },
  weekdayRow: { borderTopWidth: 0, borderBottomWidth: 0, paddingTop: 0, paddingBottom: spacing.xs },
  weekday: { ...typography.caption, color: colors.textMuted },
}));
