import { useCalendars } from 'expo-localization';
import { useWindowDimensions } from 'react-native';

import type { LocalDate } from '../../../domain/dates';
import { DAYS_PER_WEEK, getWeekColumn } from '../../../domain/progress/months';
import { sizes } from '../../../theme/tokens';

const GRID_MARGIN = 14;
const MAX_CELL_WIDTH = 60;
const MAX_CELL_HEIGHT = 48;
const MONDAY = 1;

/** Lays out the month that starts on `firstDate`, with weeks as in the phone's calendar. */
export function useMonthLayout(firstDate: LocalDate) {
  const [calendar] = useCalendars();
  // Expo numbers Sunday as 1; `Date` and the picker number it as 0.
  const firstWeekday = calendar.firstWeekday === null ? MONDAY : calendar.firstWeekday - 1;
  const columnWidth = Math.floor((useWindowDimensions().width - 2 * GRID_MARGIN) / DAYS_PER_WEEK);
  const cellWidth = Math.min(MAX_CELL_WIDTH, Math.max(sizes.touchTarget, columnWidth));
  return {
    width: cellWidth * DAYS_PER_WEEK,
    cellSize: { width: cellWidth, height: Math.min(MAX_CELL_HEIGHT, cellWidth) },
    firstWeekday,
    firstColumn: getWeekColumn(firstDate, firstWeekday),
  };
}
