import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { MediaControlRow } from '../../../components/MediaControlRow';
import { TextButton } from '../../../components/TextButton';
import { isRepeatActive, skipToNextVerse } from '../../../domain/reciter/queue';
import { formatList } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { playNextVerse, playPreviousVerse } from '../../../store/reciter/controlThunks';
import { selectPlayback, selectSpeed } from '../../../store/reciter/selectors';

interface PlayerControlsProps {
  onOpenRepeat: () => void;
  onOpenSpeed: () => void;
}

export function PlayerControls({ onOpenRepeat, onOpenSpeed }: PlayerControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { queue, cursor } = useAppSelector(selectPlayback);
  const speedText = t('reciter.speed.value', { speed: useAppSelector(selectSpeed) });

  return (
    <>
      <MediaControlRow>
        <IconButton
          icon="play-skip-back"
          iconSize={19}
          label={t('reciter.previousAyah')}
          onPress={() => void dispatch(playPreviousVerse())}
        />
        <IconButton
          icon="play-skip-forward"
          iconSize={19}
          label={t('reciter.nextAyah')}
          disabled={skipToNextVerse(queue, cursor) === null}
          onPress={() => void dispatch(playNextVerse())}
        />
      </MediaControlRow>
      <IconButton
        icon="repeat"
        color={isRepeatActive(queue.repeat) ? 'accent' : 'text'}
        label={t('reciter.repeat.title')}
        onPress={onOpenRepeat}
      />
      <TextButton
        label={speedText}
        aria-label={formatList([t('reciter.speed.title'), speedText])}
        color="text"
        onPress={onOpenSpeed}
      />
    </>
  );
}
