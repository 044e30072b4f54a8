import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';

import { Dock } from './dock/Dock';
import { HideTextButton } from './dock/HideTextButton';
import { TimerButton } from './dock/TimerButton';
import { CueBar } from './page/CueBar';
import { PageView } from './page/PageView';
import { ReaderHeader } from './ReaderHeader';
import { LeaveSheet } from './sheets/LeaveSheet';
import { RatingSheet, type UnratedRevision } from './sheets/RatingSheet';
import { type Tool, ToolSheet } from './sheets/ToolSheet';
import { useSheetState } from './sheets/useSheetState';
import { useLeaveGuard } from './useLeaveGuard';
import { usePageLayout } from './usePageLayout';
import { useRevisionTimer } from './useRevisionTimer';
import { useSelfTest } from './useSelfTest';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

/** One revision of `page`, from opening it to its rating. */
export function PageRevision({ page }: { page: number }) {
  const styles = useStyles();
  const { layout, surahNumbers } = usePageLayout(page);
  const timer = useRevisionTimer();
  const toolSheet = useSheetState<Tool>();
  const ratingSheet = useSheetState<{ revision: UnratedRevision; wasTimerRunning: boolean }>();
  const { selfTest, handleToggleText, handlePress, handleLongPress } = useSelfTest(layout.words, {
    openTool: toolSheet.open,
    playVerse: () => {},
  });
  const { mistakes } = selfTest;
  const { leaveSheet, leaveScreen } = useLeaveGuard(timer.isRunning || mistakes.length > 0);

  function openRating() {
    const { startedAt, isRunning: wasTimerRunning } = timer;
    const durationSec = timer.getDurationSec();
    timer.stop();
    const recordingId = null;
    const revision = { page, startedAt, durationSec, mistakes, recordingId };
    ratingSheet.open({ revision, wasTimerRunning });
  }

  function cancelRating(wasTimerRunning: boolean) {
    ratingSheet.close();
    if (wasTimerRunning) timer.start();
  }

  function leaveRatedPage(nextPage: number | null) {
    ratingSheet.close();
    if (nextPage === null) leaveScreen(StackActions.pop());
    else leaveScreen(StackActions.replace('Reader', { page: nextPage }));
  }

  return (
    <>
      <ReaderHeader
        page={page}
        surahNumbers={surahNumbers}
        onOpenOptions={() => toolSheet.open({ name: 'options' })}
      />
      <View style={styles.paper}>
        <CueBar
          page={page}
          layout={layout}
          mistakes={mistakes}
          onCompare={(verseKeys) => toolSheet.open({ name: 'similar', verseKeys })}
        />
        <PageView
          page={page}
          layout={layout}
          selfTest={selfTest}
          playingVerseKey={null}
          onPress={handlePress}
          onLongPress={handleLongPress}
        />
        <Dock onFinish={openRating}>
          <TimerButton stopwatch={timer.stopwatch} onStart={timer.start} onStop={timer.stop} />
          <HideTextButton isTextHidden={selfTest.isTextHidden} onPress={handleToggleText} />
        </Dock>
      </View>
      {toolSheet.render((tool, isVisible) => (
        <ToolSheet
          tool={tool}
          page={page}
          memorizedVerseKeys={layout.memorizedVerseKeys}
          isVisible={isVisible}
          onOpenTool={toolSheet.open}
          onClose={toolSheet.close}
        />
      ))}
      {ratingSheet.render(({ revision, wasTimerRunning }, isVisible) => (
        <RatingSheet
          revision={revision}
          isVisible={isVisible}
          onSaved={leaveRatedPage}
          onCancel={() => cancelRating(wasTimerRunning)}
        />
      ))}
      {leaveSheet.render((action, isVisible) => (
        <LeaveSheet
          isTimerRunning={timer.isRunning}
          isVisible={isVisible}
          onConfirm={() => leaveScreen(action)}
          onCancel={leaveSheet.close}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    flex: 1,
    borderTopStartRadius: radii.button,
    borderTopEndRadius: radii.button,
    backgroundColor: colors.pageBackground,
  },
}));
