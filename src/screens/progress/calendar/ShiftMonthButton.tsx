import { IconButton } from '../../../components/IconButton';
import type { DateRange, LocalDate } from '../../../domain/dates';
import { shiftMonth } from '../../../domain/progress/months';

export interface MonthNavigationProps {
  date: LocalDate;
  bounds: DateRange;
  onSelectDate: (date: LocalDate) => void;
}

interface ShiftMonthButtonProps extends MonthNavigationProps {
  label: string;
  /** Negative to move back. */
  monthCount: number;
}

export function ShiftMonthButton({
  date,
  bounds,
  onSelectDate,
  label,
  monthCount,
}: ShiftMonthButtonProps) {
  const targetDate = shiftMonth(date, monthCount, bounds);
  return (
    <IconButton
      icon={monthCount < 0 ? 'chevron-back' : 'chevron-forward'}
      iconSize={20}
      label={label}
      disabled={targetDate === null}
      onPress={() => targetDate && onSelectDate(targetDate)}
    />
  );
}
