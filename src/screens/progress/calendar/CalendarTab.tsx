import { useCallback, useRef } from 'react';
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
import { useIsReduceMotionEnabled } from '../../../components/ReduceMotionProvider';
import { getRatingChip } from '../../../components/strengthChips';
import { useSheetItem } from '../../../components/useSheetItem';
import type { LocalDate } from '../../../domain/dates';
import type { RevisionEntry } from '../../../domain/entries';
import { formatElapsedTime } from '../../../i18n/format';
import { useAppSelector } from '../../../store/hooks';
import { selectMemorizedSelection } from '../../../store/progress/selectors';
import { sizes, spacing } from '../../../theme/tokens';
import { useIsCompact } from '../../../theme/useIsCompact';
import { formatEntryDetails } from '../formatEntry';

const GRID_OFFSET = spacing.sm + sizes.touchTarget;

export function CalendarTab() {
  const { month, dayDetails, selectedDate, selectDate, isError, refetch } = useCalendar();
  const memorizedSurahs = useAppSelector(selectMemorizedSelection);
  const entrySheet = useSheetItem<RevisionEntry>();
  const listRef = useRef<FlatList<RevisionEntry>>(null);
  const isCompact = useIsCompact();
  const animated = !useIsReduceMotionEnabled();

  const selectDay = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      // On a small phone, the day's summary fits below the grid only without the month's header.
      if (isCompact) listRef.current?.scrollToOffset({ offset: GRID_OFFSET, animated });
    },
    [animated, isCompact, selectDate],
  );

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!month || !dayDetails) return <LoadingState />;

  return (
    <>
      <FlatList
        ref={listRef}
        data={dayDetails.entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item: entry }) => (
          <PageRow
            page={entry.page}
            surahNumbers={memorizedSurahs.get(entry.page)}
            status={getRatingChip(entry.rating)}
            detail={formatEntryDetails(entry, formatElapsedTime)}
            onPress={() => entrySheet.open(entry)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <MonthHeader date={selectedDate} bounds={month.bounds} onSelectDate={selectDate} />
            <MonthGrid month={month} selectedDate={selectedDate} onSelectDate={selectDay} />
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
