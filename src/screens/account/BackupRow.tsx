import { useTranslation } from 'react-i18next';

import { RowNotice } from '../../components/list/RowNotice';
import { SwitchRow } from '../../components/list/SwitchRow';
import { selectUploadRefusals } from '../../store/backup/slice';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { useSettingAction } from '../settings/useSettingAction';

export function BackupRow() {
  const { t } = useTranslation();
  const isOn = useAppSelector(selectSettings).backupEnabled;
  const [refusal] = Object.values(useAppSelector(selectUploadRefusals));
  const saveAction = useSettingAction('backupEnabled');
  return (
    <>
      <SwitchRow
        icon="cloud-upload-outline"
        label={t('account.backup.label')}
        description={t('account.backup.description')}
        isOn={isOn}
        onChange={saveAction.run}
      />
      {saveAction.hasFailed && <RowNotice variant="error" message={t('common.saveFailed')} />}
      {isOn && refusal && <RowNotice message={t(`account.backup.${refusal}`)} />}
    </>
  );
}
