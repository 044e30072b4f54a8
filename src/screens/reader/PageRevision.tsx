import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Dock } from './dock/Dock';
import { CueBar } from './page/CueBar';
import { PageView } from './page/PageView';
import { ReaderHeader } from './ReaderHeader';
import { useReciter } from './reciter/useReciter';
import { useRecording } from './recording/useRecording';
import { RatingSheet, type UnratedRevision } from './sheets/RatingSheet';
import { type Tool, ToolSheet } from './sheets/ToolSheet';
import { usePageLayout } from './usePageLayout';
import { useRevisionTimer } from './useRevisionTimer';
import { useSelfTest } from './useSelfTest';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSheetItem } from '../../components/useSheetItem';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

/** One revision of `page`, from opening it to its rating. */
export function PageRevision({ page }: { page: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wakeLock } = useServices();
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
  const guard = useLeaveGuard(timer.isRunning || mistakes.length > 0);

  useEffect(() => wakeLock.acquire(), [wakeLock]);

  const finishAction = useAsyncAction(async () => {
    const wasTimerRunning = timer.isRunning;
    const timing = timer.getTiming();
    timer.stop();
    reciter.pause();
    const recordingId = await recording.stopAndSave();
    const revision = { page, ...timing, mistakes, recordingId };
    ratingSheet.open({ revision, wasTimerRunning });
  });

  // Their identities are stable, so the dock does not render again for each revealed word.
  const dockHandlers = {
    onToggleTimer: useLatestCallback(timer.isRunning ? timer.stop : timer.start),
    onToggleText: useLatestCallback(handleToggleText),
    onFinish: useLatestCallback(finishAction.run),
  };

  function cancelRating() {
    ratingSheet.sheetProps.onClose();
    if (ratingSheet.item?.wasTimerRunning) timer.start();
  }

  function leaveRatedPage(nextPage: number | null) {
    ratingSheet.sheetProps.onClose();
    if (nextPage === null) guard.leaveScreen(StackActions.pop());
    else guard.leaveScreen(StackActions.replace('Reader', { page: nextPage }));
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
          stopwatch={timer.stopwatch}
          isTextHidden={selfTest.isTextHidden}
          {...dockHandlers}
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
      <ConfirmSheet
        {...guard.sheetProps}
        title={t('reader.leave.title')}
        message={t(timer.isRunning ? 'reader.leave.timerMessage' : 'reader.leave.marksMessage')}
        confirmLabel={t('reader.leave.confirm')}
        cancelLabel={t('reader.leave.cancel')}
        isDestructive
      />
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
