import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/list/ListRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { LocalTime } from '../../domain/dates';
import { formatTimeOfDay } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAreRemindersBlocked, selectReminderTime } from '../../store/reminders/selectors';
import { changeReminderTime } from '../../store/reminders/thunks';
import { ReminderSheet } from '../reminders/ReminderSheet';

export function ReminderRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const reminderTime = useAppSelector(selectReminderTime);
  const isBlocked = useAppSelector(selectAreRemindersBlocked);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const saveAction = useAsyncAction(async (time: LocalTime | null) => {
    await dispatch(changeReminderTime(time));
    setIsSheetVisible(false);
  });

  function openSheet() {
    saveAction.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon={reminderTime && !isBlocked ? 'notifications-outline' : 'notifications-off-outline'}
        label={t('reminders.title')}
        value={reminderTime ? formatTimeOfDay(reminderTime) : t('common.off')}
        onPress={openSheet}
      />
      {isBlocked && (
        <ListRow
          icon="alert-circle-outline"
          label={t('reminders.blocked.label')}
          description={t('reminders.blocked.description')}
          isDestructive
          onPress={openSystemSettings}
        />
      )}
      <ReminderSheet
        isVisible={isSheetVisible}
        initialTime={reminderTime}
        errorMessage={saveAction.hasFailed ? t('common.saveFailed') : undefined}
        onConfirm={saveAction.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
