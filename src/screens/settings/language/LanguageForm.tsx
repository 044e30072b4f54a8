import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/list/ListSection';
import { RadioRow } from '../../../components/list/RadioRow';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import {
  LANGUAGE_PREFERENCES,
  type LanguagePreference,
  resolveLanguage,
} from '../../../domain/language';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { chooseLanguage } from '../../../store/language/thunks';

interface LanguageFormProps {
  initialPreference: LanguagePreference;
  onSaved: () => void;
}

export function LanguageForm({ initialPreference, onSaved }: LanguageFormProps) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const systemLanguageCodes = useServices().locale.getLanguageCodes();
  const [preference, setPreference] = useState(initialPreference);
  const saveAction = useAsyncAction(async () => {
    await dispatch(chooseLanguage(preference));
    onSaved();
  });

  const systemLanguageName = t(`language.names.${resolveLanguage('system', systemLanguageCodes)}`);
  const needsRestart = resolveLanguage(preference, systemLanguageCodes) !== i18n.language;
  return (
    <>
      <ListSection>
        {LANGUAGE_PREFERENCES.map((option) => (
          <RadioRow
            key={option}
            label={t(`language.names.${option}`)}
            description={option === 'system' ? systemLanguageName : undefined}
            isSelected={option === preference}
            onSelect={() => setPreference(option)}
          />
        ))}
      </ListSection>
      {needsRestart && <Notice message={t('language.restartMessage')} />}
      {saveAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <Button
        label={t(needsRestart ? 'language.restart' : 'common.done')}
        isLoading={saveAction.isPending}
        onPress={saveAction.run}
      />
    </>
  );
}
