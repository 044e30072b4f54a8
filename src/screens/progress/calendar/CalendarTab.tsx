import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarLegend } from './CalendarLegend';
import { DaySummary } from './DaySummary';
import { EntrySheet } from './EntrySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { PageRow } from '../../../components/PageRow';
import { getRatingChip } from '../../../components/strengthChips';
import { useSheetItem } from '../../../components/useSheetItem';
import type { LocalDate } from '../../../domain/dates';
import type { RevisionEntry } from '../../../domain/entries';
import { useAppSelector } from '../../../store/hooks';
import { selectTodayDate } from '../../../store/plan/selectors';
import { useGetCalendarQuery } from '../../../store/progress/queries';
import { selectMemorizedSelection } from '../../../store/progress/selectors';
import { spacing } from '../../../theme/tokens';
import { formatEntryDetails } from '../formatEntry';

export function CalendarTab() {
  const today = useAppSelector(selectTodayDate);
  const memorizedSurahs = useAppSelector(selectMemorizedSelection);
  // While it is null, the selection follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const entrySheet = useSheetItem<RevisionEntry>();
  const { data: calendar, isError, refetch } = useGetCalendarQuery(pastDate ?? today);

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!calendar) return <LoadingState />;

  const selectDate = (date: LocalDate) => setPastDate(date === today ? null : date);
  return (
    <>
      <FlashList
        data={calendar.selectedDay.entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: entry }) => (
          <PageRow
            page={entry.page}
            surahNumbers={memorizedSurahs.get(entry.page)}
            status={getRatingChip(entry.rating)}
            detail={formatEntryDetails(entry)}
            onPress={() => entrySheet.open(entry)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <MonthHeader
              date={calendar.selectedDay.date}
              bounds={calendar.bounds}
              onSelectDate={selectDate}
            />
            <MonthGrid calendar={calendar} onSelectDate={selectDate} />
            <CalendarLegend date={calendar.selectedDay.date} />
            <DaySummary details={calendar.selectedDay} />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {entrySheet.item && <EntrySheet {...entrySheet.sheetProps} entry={entrySheet.item} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
