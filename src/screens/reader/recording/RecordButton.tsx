import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { showStopToast } from './showStopToast';
import { formatElapsedTime } from '../../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectElapsedSec,
  selectIsMicrophoneDenied,
  selectRecorderStatus,
} from '../../../store/recorder/selectors';
import { startRecording } from '../../../store/recorder/startThunks';
import { stopAndSaveRecording } from '../../../store/recorder/stopThunks';
import { DockButton } from '../dock/DockButton';

export const RecordButton = memo(function RecordButton({ page }: { page: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectRecorderStatus);
  const elapsedSec = useAppSelector(selectElapsedSec);
  const isMicrophoneDenied = useAppSelector(selectIsMicrophoneDenied);

  async function stopRecording() {
    const result = await dispatch(stopAndSaveRecording());
    // RecordingNotice shows the failures.
    if (result.outcome === 'saved' || result.outcome === 'tooShort') showStopToast(result);
  }

  if (status === 'recording') {
    return (
      <DockButton
        label={t('recordings.stop')}
        caption={formatElapsedTime(elapsedSec)}
        icon="stop-circle"
        color="weak"
        onPress={() => void stopRecording()}
      />
    );
  }
  return (
    <DockButton
      label={t('recordings.record')}
      icon={isMicrophoneDenied ? 'mic-off-outline' : 'mic-outline'}
      isDisabled={isMicrophoneDenied || status !== 'idle'}
      onPress={() => void dispatch(startRecording(page))}
    />
  );
});
