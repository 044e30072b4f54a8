import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { pauseReciter, playReciter } from '../../../store/reciter/controlThunks';
import { selectPlaybackStatus } from '../../../store/reciter/selectors';
import { selectIsRecorderActive } from '../../../store/recorder/selectors';
import { DockButton } from '../dock/DockButton';

export const ListenButton = memo(function ListenButton({ page }: { page: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPlaybackStatus);
  const isRecorderActive = useAppSelector(selectIsRecorderActive);

  if (status === 'loading' || status === 'playing') {
    return (
      <DockButton
        label={t(status === 'loading' ? 'reciter.pauseLoading' : 'reciter.pause')}
        caption={t('reciter.pause')}
        icon="pause-circle"
        color="accent"
        onPress={() => dispatch(pauseReciter())}
      />
    );
  }
  return (
    <DockButton
      label={t('reciter.listen')}
      icon="play-circle-outline"
      isDisabled={isRecorderActive}
      onPress={() => void dispatch(playReciter(page))}
    />
  );
});
