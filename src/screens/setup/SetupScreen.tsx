import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type SetupOptions, SetupOptionsBar } from './SetupOptionsBar';
import { CycleSuggestion } from '../../components/CycleSuggestion';
import { PageSelector } from '../../components/pageGrid/PageSelector';
import { SelectionFooter } from '../../components/pageGrid/SelectionFooter';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { createSelection, listSelectedPortions } from '../../domain/mushaf/selection';
import { getQuota } from '../../domain/schedule/quota';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveSetup } from '../../store/plan/thunks';
import { selectSettings } from '../../store/settings/selectors';
import { RestoreButton } from '../dataTransfer/RestoreButton';

export function SetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cycleDays, reminderTime } = useAppSelector(selectSettings);
  const [selection, setSelection] = useState(() => createSelection([]));
  const [options, setOptions] = useState<SetupOptions>({ cycleDays, reminderTime });
  // On a small phone, the search results need all the room above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  const changeOptions = (changes: Partial<SetupOptions>) => setOptions({ ...options, ...changes });
  const saveAction = useAsyncAction(() =>
    dispatch(saveSetup({ ...options, pages: listSelectedPortions(selection) })),
  );
  const pageCount = selection.size;

  return (
    <Screen>
      {!isKeyboardVisible && (
        <ScreenHeader title={t('setup.title')} subtitle={t('setup.subtitle')} />
      )}
      <PageSelector selection={selection} setSelection={setSelection} />
      <SelectionFooter
        pageCount={pageCount}
        quotaText={t('common.pagesPerDay', { count: getQuota(pageCount, options.cycleDays) })}
        saveAction={saveAction}
      >
        {pageCount === 0 && <RestoreButton />}
        <CycleSuggestion
          pageCount={pageCount}
          cycleDays={options.cycleDays}
          onAccept={(suggestedDays) => changeOptions({ cycleDays: suggestedDays })}
        />
        <SetupOptionsBar selection={selection} options={options} onChange={changeOptions} />
      </SelectionFooter>
    </Screen>
  );
}
