import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import type { AudioFailure } from '../../../domain/reciter/AudioError';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { closePlayer } from '../../../store/reciter/controlThunks';
import { selectReciters } from '../../../store/reciter/selectors';
import { DockNotice } from '../dock/DockNotice';

const ICONS = {
  offline: 'cloud-offline-outline',
  serverError: 'alert-circle-outline',
  noReciter: 'headset-outline',
  pageMissing: 'headset-outline',
  diskFull: 'server-outline',
  unplayable: 'alert-circle-outline',
} as const;

interface PlaybackFailureNoticeProps {
  failure: AudioFailure;
  onChangeReciter: () => void;
}

/** It has no retry button, because Listen, just below it, retries. */
export function PlaybackFailureNotice({ failure, onChangeReciter }: PlaybackFailureNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOtherReciters = useAppSelector((state) => selectReciters(state).length > 1);
  const hint =
    failure === 'pageMissing' && !hasOtherReciters
      ? t('reciter.failure.pageMissing.onlyReciterHint')
      : t(`reciter.failure.${failure}.hint`);
  return (
    <DockNotice icon={ICONS[failure]} title={t(`reciter.failure.${failure}.title`)} hint={hint}>
      {hasOtherReciters && (failure === 'pageMissing' || failure === 'offline') && (
        <IconButton
          icon="people-outline"
          iconSize={20}
          label={t('reciter.changeReciter')}
          onPress={onChangeReciter}
        />
      )}
      <IconButton
        icon="close"
        iconSize={20}
        label={t('reciter.closePlayer')}
        onPress={() => dispatch(closePlayer())}
      />
    </DockNotice>
  );
}
