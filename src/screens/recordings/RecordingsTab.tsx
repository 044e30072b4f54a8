import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { NoRecordings } from './NoRecordings';
import { RecordingRow } from './RecordingRow';
import { RecordingSheet } from './RecordingSheet';
import { Divider } from '../../components/Divider';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useSheetItem } from '../../components/useSheetItem';
import {
  type ListedRecording,
  useListRecordingsInfiniteQuery,
} from '../../store/recordings/queries';
import { spacing } from '../../theme/tokens';

export function RecordingsTab() {
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useListRecordingsInfiniteQuery(
    undefined,
    // The loss of a file invalidates no tag.
    { refetchOnMountOrArgChange: true },
  );
  const recordings = useMemo(() => data?.pages.flat(), [data]);
  const { item: tappedRecording, open, sheetProps } = useSheetItem<ListedRecording>();

  if (!recordings) return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;

  // A deleted recording is no longer listed while its sheet slides out.
  const shownRecording = recordings.find(({ id }) => id === tappedRecording?.id) ?? tappedRecording;
  return (
    <>
      {recordings.length === 0 ? (
        <NoRecordings />
      ) : (
        <FlashList
          data={recordings}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RecordingRow recording={item} onPress={open} />}
          ItemSeparatorComponent={Divider}
          onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      {shownRecording && <RecordingSheet recording={shownRecording} {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
