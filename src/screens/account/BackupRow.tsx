import { useTranslation } from 'react-i18next';

import { RowNotice } from '../../components/list/RowNotice';
import { SwitchRow } from '../../components/list/SwitchRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { selectUploadRefusals } from '../../store/backup/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/selectors';
import { selectSettings } from '../../store/settings/selectors';
import { changeSetting } from '../../store/settings/thunks';

export function BackupRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOn = useAppSelector(selectSettings).backupEnabled && isSignedIn;
  const [refusal] = Object.values(useAppSelector(selectUploadRefusals));
  const saveAction = useAsyncAction((isEnabled: boolean) =>
    dispatch(changeSetting('backupEnabled', isEnabled)),
  );
  return (
    <>
      <SwitchRow
        icon="cloud-upload-outline"
        label={t('account.backup.label')}
        description={t(isSignedIn ? 'account.backup.description' : 'account.backup.needsAccount')}
        isOn={isOn}
        isDisabled={!isSignedIn}
        onChange={saveAction.run}
      />
      {saveAction.hasFailed && <RowNotice variant="error" message={t('common.saveFailed')} />}
      {isOn && refusal && <RowNotice message={t(`account.backup.${refusal}`)} />}
    </>
  );
}
