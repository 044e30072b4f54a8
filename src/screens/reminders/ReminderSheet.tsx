import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListSection } from '../../components/list/ListSection';
import { SwitchRow } from '../../components/list/SwitchRow';
import { Notice } from '../../components/Notice';
import type { LocalTime } from '../../domain/dates';
import { DEFAULT_REMINDER_TIME } from '../../domain/settings';
import { useServices } from '../../services/ServicesContext';

interface ReminderFormProps {
  /** `null` means that reminders are off. */
  initialTime: LocalTime | null;
  errorMessage?: string;
  onConfirm: (time: LocalTime | null) => void;
}

interface ReminderSheetProps extends ReminderFormProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ReminderSheet({ isVisible, onClose, ...formProps }: ReminderSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('reminders.title')}
      subtitle={t('reminders.description')}
      onClose={onClose}
    >
      <ReminderForm {...formProps} />
    </BottomSheet>
  );
}

function ReminderForm({ initialTime, errorMessage, onConfirm }: ReminderFormProps) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const [isOn, setIsOn] = useState(initialTime !== null);
  const [time, setTime] = useState(initialTime ?? DEFAULT_REMINDER_TIME);
  return (
    <>
      <ListSection>
        <SwitchRow
          icon="notifications-outline"
          label={t('reminders.enable')}
          isOn={isOn}
          onChange={setIsOn}
        />
      </ListSection>
      {isOn && <TimePicker time={time} onChange={setTime} />}
      {errorMessage !== undefined && <Notice variant="error" message={errorMessage} />}
      <Button label={t('common.done')} onPress={() => onConfirm(isOn ? time : null)} />
    </>
  );
}
