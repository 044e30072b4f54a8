import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showStopToast } from './showStopToast';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectHasSaveFailed,
  selectIsMicrophoneDenied,
  selectRecorderNotice,
} from '../../../store/recorder/selectors';
import { recorderActions } from '../../../store/recorder/slice';
import { stopAndSaveRecording } from '../../../store/recorder/stopThunks';
import { DockBar } from '../dock/DockBar';
import { DockNotice } from '../dock/DockNotice';

const ICONS = {
  limitReached: 'checkmark-circle-outline',
  interrupted: 'call-outline',
  storageLow: 'server-outline',
  diskFull: 'server-outline',
  captureFailed: 'mic-off-outline',
  saveFailed: 'alert-circle-outline',
} as const;

export function RecordingNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const isMicrophoneDenied = useAppSelector(selectIsMicrophoneDenied);
  const notice = useAppSelector((state) =>
    selectHasSaveFailed(state) ? 'saveFailed' : selectRecorderNotice(state),
  );

  if (notice) {
    return (
      <DockNotice
        icon={ICONS[notice]}
        title={t(`recordings.notice.${notice}.title`)}
        hint={t(`recordings.notice.${notice}.hint`)}
      >
        {notice === 'saveFailed' ? (
          <IconButton
            icon="refresh"
            iconSize={20}
            label={t('common.retry')}
            onPress={() => void dispatch(stopAndSaveRecording()).then(showStopToast)}
          />
        ) : (
          <IconButton
            icon="close"
            iconSize={20}
            label={t('recordings.dismiss')}
            onPress={() => dispatch(recorderActions.noticeDismissed())}
          />
        )}
      </DockNotice>
    );
  }
  if (!isMicrophoneDenied) return null;
  return (
    <DockBar>
      <TextButton
        role="link"
        icon="settings-outline"
        label={t('recordings.enableMicrophone')}
        onPress={openSystemSettings}
        style={styles.link}
      />
    </DockBar>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
