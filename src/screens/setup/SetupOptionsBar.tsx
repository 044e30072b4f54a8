import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleSheet } from '../../components/CycleSheet';
import { PillBar } from '../../components/PillBar';
import { PillButton } from '../../components/PillButton';
import type { PageSelection } from '../../domain/mushaf/selection';
import { formatList, formatTimeOfDay } from '../../i18n/format';
import type { Setup } from '../../store/plan/thunks';
import { LocationPill } from '../prayer/location/LocationPill';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { ContinueFromPill } from '../routines/continueFrom/ContinueFromPill';

export type SetupOptions = Omit<Setup, 'pages'>;

interface SetupOptionsBarProps {
  selection: PageSelection;
  options: SetupOptions;
  onChange: (changes: Partial<SetupOptions>) => void;
}

export function SetupOptionsBar({ selection, options, onChange }: SetupOptionsBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'cycle' | 'reminder' | null>(null);
  const reminderLabel = options.reminderTime
    ? formatTimeOfDay(options.reminderTime)
    : t('common.off');
  const closeSheet = () => setOpenSheet(null);

  function confirmChanges(changes: Partial<SetupOptions>) {
    onChange(changes);
    closeSheet();
  }

  return (
    <>
      <PillBar>
        <PillButton
          icon="sync-outline"
          label={t('cycle.every', { count: options.cycleDays })}
          onPress={() => setOpenSheet('cycle')}
        />
        <PillButton
          icon={options.reminderTime ? 'notifications-outline' : 'notifications-off-outline'}
          label={reminderLabel}
          aria-label={formatList([t('reminders.title'), reminderLabel])}
          onPress={() => setOpenSheet('reminder')}
        />
        <LocationPill />
        <ContinueFromPill
          selection={selection}
          page={options.continueFromPage}
          onChange={(continueFromPage) => onChange({ continueFromPage })}
        />
      </PillBar>
      <CycleSheet
        isVisible={openSheet === 'cycle'}
        initialCycleDays={options.cycleDays}
        pageCount={selection.size}
        onConfirm={(cycleDays) => confirmChanges({ cycleDays })}
        onClose={closeSheet}
      />
      <ReminderSheet
        isVisible={openSheet === 'reminder'}
        initialTime={options.reminderTime}
        onConfirm={(reminderTime) => confirmChanges({ reminderTime })}
        onClose={closeSheet}
      />
    </>
  );
}
