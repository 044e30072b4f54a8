import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';

import { Dock } from './dock/Dock';
import { CueBar } from './page/CueBar';
import { PageView } from './page/PageView';
import { ReaderHeader } from './ReaderHeader';
import { useReciter } from './reciter/useReciter';
import { useRecording } from './recording/useRecording';
import { LeaveSheet } from './sheets/LeaveSheet';
import { RatingSheet, type UnratedRevision } from './sheets/RatingSheet';
import { type Tool, ToolSheet } from './sheets/ToolSheet';
import { useLeaveGuard } from './useLeaveGuard';
import { usePageLayout } from './usePageLayout';
import { useRevisionTimer } from './useRevisionTimer';
import { useSelfTest } from './useSelfTest';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSheetItem } from '../../components/useSheetItem';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

/** One revision of `page`, from opening it to its rating. */
export function PageRevision({ page }: { page: number }) {
  const styles = useStyles();
  const { layout, surahNumbers } = usePageLayout(page);
  const timer = useRevisionTimer();
  const recording = useRecording(page);
  const reciter = useReciter(page);
  const toolSheet = useSheetItem<Tool>();
  const ratingSheet = useSheetItem<{ revision: UnratedRevision; wasTimerRunning: boolean }>();
  const { selfTest, handleToggleText, handlePress, handleLongPress } = useSelfTest(layout.words, {
    openTool: toolSheet.open,
    playVerse: reciter.seekToVerse,
  });
  const { mistakes } = selfTest;
  const { leaveSheetProps, leaveScreen } = useLeaveGuard(timer.isRunning || mistakes.length > 0);

  const finish = useAsyncAction(async () => {
    const { startedAt, isRunning: wasTimerRunning } = timer;
    const durationSec = timer.getDurationSec();
    timer.stop();
    reciter.pause();
    const recordingId = await recording.stopAndSave();
    const revision = { page, startedAt, durationSec, mistakes, recordingId };
    ratingSheet.open({ revision, wasTimerRunning });
  });

  function cancelRating() {
    ratingSheet.sheetProps.onClose();
    if (ratingSheet.item?.wasTimerRunning) timer.start();
  }

  function leaveRatedPage(nextPage: number | null) {
    ratingSheet.sheetProps.onClose();
    if (nextPage === null) leaveScreen(StackActions.pop());
    else leaveScreen(StackActions.replace('Reader', { page: nextPage }));
  }

  return (
    <>
      <ReaderHeader page={page} surahNumbers={surahNumbers} onOpenTool={toolSheet.open} />
      <View style={styles.pageFrame}>
        <CueBar page={page} layout={layout} mistakes={mistakes} onOpenTool={toolSheet.open} />
        <PageView
          page={page}
          layout={layout}
          selfTest={selfTest}
          playingVerseKey={reciter.playingVerseKey}
          playingBasmalaSurah={reciter.playingBasmalaSurah}
          onPress={handlePress}
          onLongPress={handleLongPress}
        />
        <Dock
          page={page}
          timer={timer}
          isTextHidden={selfTest.isTextHidden}
          onToggleText={handleToggleText}
          onFinish={() => void finish.run()}
        />
      </View>
      {toolSheet.item && (
        <ToolSheet
          {...toolSheet.sheetProps}
          tool={toolSheet.item}
          page={page}
          memorizedVerseKeys={layout.memorizedVerseKeys}
          onOpenTool={toolSheet.open}
        />
      )}
      {ratingSheet.item && (
        <RatingSheet
          {...ratingSheet.sheetProps}
          revision={ratingSheet.item.revision}
          onSaved={leaveRatedPage}
          onClose={cancelRating}
        />
      )}
      {leaveSheetProps && <LeaveSheet {...leaveSheetProps} isTimerRunning={timer.isRunning} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pageFrame: {
    flex: 1,
    borderTopStartRadius: radii.button,
    borderTopEndRadius: radii.button,
    backgroundColor: colors.pageBackground,
  },
}));
