import { useTranslation } from 'react-i18next';

import { useCoachToggle } from './useCoachToggle';
import { SwitchRow } from '../../components/list/SwitchRow';
import { selectCoachAccess } from '../../store/coach/selectors';
import { useAppSelector } from '../../store/hooks';

export function CoachSettingsRow() {
  const { t } = useTranslation();
  const access = useAppSelector(selectCoachAccess);
  const setCoachEnabled = useCoachToggle();
  return (
    <SwitchRow
      icon="chatbubble-ellipses-outline"
      label={t('common.tabs.coach')}
      description={t(access === 'guest' ? 'coach.guest.title' : 'coach.privacy')}
      isOn={access === 'on'}
      isDisabled={access === 'guest'}
      onChange={setCoachEnabled}
    />
  );
}
