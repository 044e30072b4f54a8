import { memo } from 'react';

import { PlaybackFailureNotice } from './PlaybackFailureNotice';
import { PlayerControls } from './PlayerControls';
import { PlayerSummary } from './PlayerSummary';
import { ReciterSheet } from './ReciterSheet';
import { RepeatSheet } from './RepeatSheet';
import { SpeedSheet } from './SpeedSheet';
import { useSheetItem } from '../../../components/useSheetItem';
import { useAppSelector } from '../../../store/hooks';
import { selectPlayback, selectPlaybackStatus } from '../../../store/reciter/selectors';
import { DockBar } from '../dock/DockBar';

export const PlayerBar = memo(function PlayerBar({ page }: { page: number }) {
  const isOpen = useAppSelector((state) => selectPlaybackStatus(state) !== 'closed');
  const failure = useAppSelector((state) => selectPlayback(state).failure);
  const {
    item: sheetName,
    open: openSheet,
    sheetProps,
  } = useSheetItem<'reciter' | 'repeat' | 'speed'>();

  return (
    <>
      {failure && (
        <PlaybackFailureNotice failure={failure} onChangeReciter={() => openSheet('reciter')} />
      )}
      {isOpen && !failure && (
        <DockBar>
          <PlayerSummary page={page} onPress={() => openSheet('reciter')} />
          <PlayerControls
            onOpenRepeat={() => openSheet('repeat')}
            onOpenSpeed={() => openSheet('speed')}
          />
        </DockBar>
      )}
      {sheetName === 'reciter' && <ReciterSheet {...sheetProps} />}
      {sheetName === 'repeat' && <RepeatSheet page={page} {...sheetProps} />}
      {sheetName === 'speed' && <SpeedSheet {...sheetProps} />}
    </>
  );
});
