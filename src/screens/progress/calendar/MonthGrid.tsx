import { StyleSheet, View } from 'react-native';

import { DayButton } from './DayButton';
import { MonthHeatmap } from './MonthHeatmap';
import { useMonthLayout } from './useMonthLayout';
import type { LocalDate } from '../../../domain/dates';
import type { CalendarMonth } from '../../../domain/progress/calendarMonth';

interface MonthGridProps {
  month: CalendarMonth;
  selectedDate: LocalDate;
  /** Keep its identity stable, so that unchanged days do not render again. */
  onSelectDate: (date: LocalDate) => void;
}

/**
 * The calendar picker's own day buttons take no accessibility label and show only Latin digits,
 * so they are disabled, and a `DayButton` lies over each.
 */
export function MonthGrid({ month, selectedDate, onSelectDate }: MonthGridProps) {
  const { width, cellSize, firstColumn } = useMonthLayout(month.firstDate);
  return (
    <View style={[styles.grid, { width }]}>
      <MonthHeatmap month={month} />
      <View style={styles.buttons}>
        <View style={{ width: firstColumn * cellSize.width }} />
        {month.days.map((day) => (
          <DayButton
            key={day.dayOfMonth}
            {...cellSize}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={onSelectDate}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  buttons: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
