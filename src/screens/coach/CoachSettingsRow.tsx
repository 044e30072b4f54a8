import { useTranslation } from 'react-i18next';

import { RowNotice } from '../../components/list/RowNotice';
import { SwitchRow } from '../../components/list/SwitchRow';
import { selectCoachAccess } from '../../store/coach/selectors';
import { useAppSelector } from '../../store/hooks';
import { useSettingAction } from '../settings/useSettingAction';

export function CoachSettingsRow() {
  const { t } = useTranslation();
  const access = useAppSelector(selectCoachAccess);
  const saveAction = useSettingAction('coachEnabled');
  return (
    <>
      <SwitchRow
        icon="chatbubble-ellipses-outline"
        label={t('common.tabs.coach')}
        description={t('coach.privacy')}
        isOn={access === 'on'}
        onChange={saveAction.run}
      />
      {saveAction.hasFailed && <RowNotice variant="error" message={t('common.saveFailed')} />}
    </>
  );
}
