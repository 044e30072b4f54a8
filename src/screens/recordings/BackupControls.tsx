import { useTranslation } from 'react-i18next';

import { BACKUP_APPEARANCE } from './backupAppearance';
import { ListSection } from '../../components/list/ListSection';
import { SwitchRow } from '../../components/list/SwitchRow';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { Recording } from '../../domain/recordings';
import { backupRetryRequested } from '../../store/backup/events';
import { selectUploadRefusals } from '../../store/backup/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBackupStatus } from '../../store/recordings/selectors';
import { setBackupMark } from '../../store/recordings/thunks';
import { changeSetting } from '../../store/settings/thunks';

interface BackupControlsProps {
  recording: Recording;
  onSignIn: () => void;
}

/** The backup mark, and the next step if a marked recording cannot be uploaded. */
export function BackupControls({ recording, onSignIn }: BackupControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectBackupStatus(state, recording));
  const refusal = useAppSelector(selectUploadRefusals)[recording.id];
  const markAction = useAsyncAction((isMarked: boolean) =>
    dispatch(setBackupMark(recording, isMarked)),
  );
  const enableAction = useAsyncAction(() => dispatch(changeSetting('backupEnabled', true)));

  return (
    <>
      <ListSection>
        <SwitchRow
          icon={BACKUP_APPEARANCE[status].icon}
          label={t('recordings.backup.label')}
          description={t(`recordings.backup.status.${status}`)}
          isOn={recording.isMarkedForBackup}
          onChange={(isOn) => void markAction.run(isOn)}
        />
      </ListSection>
      {status === 'signedOut' && (
        <Notice
          message={t('recordings.backup.signedOutMessage')}
          action={{ label: t('recordings.backup.signIn'), onPress: onSignIn }}
        />
      )}
      {status === 'backupOff' && (
        <Notice
          message={t('recordings.backup.backupOffMessage')}
          action={{ label: t('recordings.backup.turnOn'), onPress: () => void enableAction.run() }}
        />
      )}
      {status === 'failed' && (
        <Notice
          variant="error"
          message={t(refusal ? `account.backup.${refusal}` : 'recordings.backup.failedMessage')}
          action={{ label: t('common.retry'), onPress: () => dispatch(backupRetryRequested()) }}
        />
      )}
      {(markAction.hasFailed || enableAction.hasFailed) && (
        <Notice variant="error" message={t('recordings.backup.changeFailed')} />
      )}
    </>
  );
}
