import { useCallback, useState } from 'react';

import type { LocalDate } from '../../../domain/dates';
import { getMonthRange } from '../../../domain/progress/months';
import { useAppSelector } from '../../../store/hooks';
import { selectTodayDate } from '../../../store/plan/selectors';
import { useGetCalendarMonthQuery, useGetDayDetailsQuery } from '../../../store/progress/queries';

/** The selected date with its month and details. Each keeps its last value while the next loads. */
export function useCalendar() {
  const today = useAppSelector(selectTodayDate);
  // While it is null, the selection follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const selectedDate = pastDate !== null && pastDate < today ? pastDate : today;
  const monthQuery = useGetCalendarMonthQuery(getMonthRange(selectedDate));
  const dayQuery = useGetDayDetailsQuery(selectedDate);

  const selectDate = useCallback(
    (date: LocalDate) => setPastDate(date === today ? null : date),
    [today],
  );

  return {
    selectedDate,
    selectDate,
    month: monthQuery.data,
    dayDetails: dayQuery.data,
    isError: monthQuery.isError || dayQuery.isError,
    refetch: () => Promise.all([monthQuery.refetch(), dayQuery.refetch()]),
  };
}
