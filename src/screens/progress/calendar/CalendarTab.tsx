import { FlatList, StyleSheet } from 'react-native';

import { CalendarLegend } from './CalendarLegend';
import { DaySummary } from './DaySummary';
import { EntrySheet } from './EntrySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { useCalendar } from './useCalendar';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { PageRow } from '../../../components/PageRow';
import { getRatingChip } from '../../../components/strengthChips';
import { useSheetItem } from '../../../components/useSheetItem';
import type { RevisionEntry } from '../../../domain/entries';
import { useAppSelector } from '../../../store/hooks';
import { selectMemorizedSelection } from '../../../store/progress/selectors';
import { spacing } from '../../../theme/tokens';
import { formatEntryDetails } from '../formatEntry';

export function CalendarTab() {
  const { month, dayDetails, selectedDate, selectDate, isError, refetch } = useCalendar();
  const memorizedSurahs = useAppSelector(selectMemorizedSelection);
  const entrySheet = useSheetItem<RevisionEntry>();

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!month || !dayDetails) return <LoadingState />;

  return (
    <>
      <FlatList
        data={dayDetails.entries}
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
            <MonthHeader date={selectedDate} bounds={month.bounds} onSelectDate={selectDate} />
            <MonthGrid month={month} selectedDate={selectedDate} onSelectDate={selectDate} />
            <CalendarLegend hasPause={month.days.some(({ isPaused }) => isPaused)} />
            <DaySummary details={dayDetails} />
          </>
        }
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
      {entrySheet.item && <EntrySheet {...entrySheet.sheetProps} entry={entrySheet.item} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
