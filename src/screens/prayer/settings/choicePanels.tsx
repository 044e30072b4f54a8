import { useTranslation } from 'react-i18next';

import type { PanelProps } from './types';
import { ListSection } from '../../../components/list/ListSection';
import { RadioRow } from '../../../components/list/RadioRow';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { ASR_MADHABS, CALC_METHODS, type Settings } from '../../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';
import { changeSetting } from '../../../store/settings/thunks';

export function MethodPanel({ onDone }: PanelProps) {
  const { t } = useTranslation();
  const choices = CALC_METHODS.map((value) => ({
    value,
    label: t(`prayer.method.names.${value}`),
    description: t(`prayer.method.descriptions.${value}`),
  }));
  return <ChoicePanel settingKey="calcMethod" choices={choices} onDone={onDone} />;
}

export function MadhabPanel({ onDone }: PanelProps) {
  const { t } = useTranslation();
  const choices = ASR_MADHABS.map((value) => ({
    value,
    label: t(`prayer.madhab.names.${value}`),
    description: t(`prayer.madhab.descriptions.${value}`),
  }));
  return <ChoicePanel settingKey="asrMadhab" choices={choices} onDone={onDone} />;
}

type ChoiceKey = 'calcMethod' | 'asrMadhab';

interface ChoicePanelProps<Key extends ChoiceKey> extends PanelProps {
  settingKey: Key;
  choices: { value: Settings[Key]; label: string; description: string }[];
}

function ChoicePanel<Key extends ChoiceKey>({
  settingKey,
  choices,
  onDone,
}: ChoicePanelProps<Key>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(selectSettings)[settingKey];
  const saveChoice = useAsyncAction(async (value: Settings[Key]) => {
    await dispatch(changeSetting(settingKey, value));
    onDone();
  });
  return (
    <>
      {saveChoice.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <ListSection>
        {choices.map(({ value, ...texts }) => (
          <RadioRow
            key={value}
            {...texts}
            isSelected={value === selectedValue}
            onSelect={() => saveChoice.run(value)}
          />
        ))}
      </ListSection>
    </>
  );
}
