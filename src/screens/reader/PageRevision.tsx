import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dock } from './dock/Dock';
import { HideTextButton } from './dock/HideTextButton';
import { TimerButton } from './dock/TimerButton';
import { CueBar } from './page/CueBar';
import { PageView } from './page/PageView';
import { RatingSheet, type UnratedRevision } from './sheets/RatingSheet';
import { type Tool, ToolSheet } from './sheets/ToolSheet';
import { useSheetState } from './sheets/useSheetState';
import { useLeaveGuard } from './useLeaveGuard';
import { usePageLayout } from './usePageLayout';
import { useRevisionTimer } from './useRevisionTimer';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import {
  INITIAL_SELF_TEST,
  revealOnTap,
  toggleMistake,
  toggleText,
} from '../../domain/reader/selfTest';
import type { Token } from '../../domain/reader/tokens';
import { getPageJuz } from '../../domain/mushaf/juz';
import { joinDetails } from '../../i18n/format';
import { formatSurahNames } from '../../i18n/surahNames';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { readerOptionsChanged, selectReaderOptions } from '../../store/reader/slice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

/** One revision of `page`, from opening it to its rating. */
export function PageRevision({ page }: { page: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const options = useAppSelector(selectReaderOptions);
  const { layout, surahNumbers } = usePageLayout(page);
  const [selfTest, setSelfTest] = useState(INITIAL_SELF_TEST);
  const timer = useRevisionTimer();
  const toolSheet = useSheetState<Tool>();
  const ratingSheet = useSheetState<{ revision: UnratedRevision; wasTimerRunning: boolean }>();
  const leaveGuard = useLeaveGuard(timer.isRunning || selfTest.mistakes.length > 0);

  function handleToggleText() {
    setSelfTest(toggleText);
    if (options.hasSeenGestures) return;
    toolSheet.open({ name: 'gestures' });
    dispatch(readerOptionsChanged({ hasSeenGestures: true }));
  }

  function handlePress(token: Token | undefined) {
    setSelfTest((test) => revealOnTap(test, layout.words, token, options));
  }

  function handleLongPress(token: Token | undefined) {
    if (token?.kind !== 'word' || !token.isMemorized) return;
    haptics.playSelection();
    setSelfTest((test) => toggleMistake(test, token));
  }

  function openRating() {
    const revision = {
      page,
      startedAt: timer.startedAt,
      durationSec: timer.getDurationSec(),
      mistakes: selfTest.mistakes,
      recordingId: null,
    };
    timer.stop();
    ratingSheet.open({ revision, wasTimerRunning: timer.isRunning });
  }

  function cancelRating() {
    ratingSheet.close();
    if (ratingSheet.content?.wasTimerRunning) timer.start();
  }

  function leavePage(nextPage: number | null) {
    ratingSheet.close();
    leaveGuard.leaveWith(
      nextPage === null ? StackActions.pop() : StackActions.replace('Reader', { page: nextPage }),
    );
  }

  return (
    <>
      <StackHeader
        title={formatSurahNames(surahNumbers)}
        subtitle={joinDetails(
          t('common.page', { page }),
          t('common.juz', { juz: getPageJuz(page) }),
        )}
        onBack={leaveGuard.requestLeave}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('reader.options.title')}
            onPress={() => toolSheet.open({ name: 'options' })}
          />
        }
      />
      <View style={styles.paper}>
        <CueBar page={page} layout={layout} />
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
      {toolSheet.content && (
        <ToolSheet
          tool={toolSheet.content}
          isVisible={toolSheet.isVisible}
          onOpenTool={toolSheet.open}
          onClose={toolSheet.close}
        />
      )}
      {ratingSheet.content && (
        <RatingSheet
          isVisible={ratingSheet.isVisible}
          revision={ratingSheet.content.revision}
          onSaved={leavePage}
          onCancel={cancelRating}
        />
      )}
      <ConfirmSheet
        isVisible={leaveGuard.isAsking}
        title={t('reader.leave.title')}
        message={t(timer.isRunning ? 'reader.leave.timerMessage' : 'reader.leave.marksMessage')}
        confirmLabel={t('reader.leave.confirm')}
        cancelLabel={t('reader.leave.cancel')}
        isDestructive
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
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
