import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PageSelector } from '../../components/pageGrid/PageSelector';
import { SelectionFooter } from '../../components/pageGrid/SelectionFooter';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { diffSelections } from '../../domain/progress/selectionChanges';
import { getQuota } from '../../domain/schedule/quota';
import { joinDetails } from '../../i18n/format';
import type { RootScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCycleDays, selectMemorizedSelection } from '../../store/progress/selectors';
import { savePageChanges } from '../../store/progress/thunks';
import { useIsCompact } from '../../theme/useIsCompact';

const CHANGE_KINDS = ['added', 'removed', 'modified'] as const;

export function EditPagesScreen({ navigation, route }: RootScreenProps<'EditPages'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const cycleDays = useAppSelector(selectCycleDays);
  const [initialSelection] = useState(useAppSelector(selectMemorizedSelection));
  const [selection, setSelection] = useState(initialSelection);

  const changes = diffSelections(initialSelection, selection);
  const changeKinds = CHANGE_KINDS.filter((kind) => changes[kind].length > 0);
  const guard = useLeaveGuard(changeKinds.length > 0);
  const saveAction = useAsyncAction(async () => {
    await dispatch(savePageChanges(changes));
    showToast({ variant: 'success', message: t('memorized.editor.saved') });
    guard.leaveScreen();
  });

  const changeSummary = joinDetails(
    ...changeKinds.map((kind) =>
      t(`memorized.editor.${kind}Count`, { count: changes[kind].length }),
    ),
  );
  const previousQuota = getQuota(initialSelection.size, cycleDays);
  const quota = getQuota(selection.size, cycleDays);
  const quotaText =
    quota === previousQuota
      ? t('common.pagesPerDay', { count: quota })
      : t('memorized.editor.quotaChange', { count: quota, previousQuota });

  return (
    <Screen>
      <StackHeader
        title={t('memorized.edit')}
        subtitle={changeSummary || t('setup.subtitle')}
        onBack={navigation.goBack}
      />
      <PageSelector
        selection={selection}
        setSelection={setSelection}
        initialJuz={route.params.juz}
      />
      <SelectionFooter pageCount={selection.size} quotaText={quotaText} saveAction={saveAction}>
        {changeKinds.length > 0 && (
          <AppText variant={isCompact ? 'label' : 'caption'} color="textMuted">
            {changeKinds.map((kind) => t(`memorized.editor.${kind}Hint`)).join('\n')}
          </AppText>
        )}
      </SelectionFooter>
      <ConfirmSheet
        {...guard.sheetProps}
        {...t('memorized.editor.discard', { returnObjects: true })}
        isDestructive
      />
    </Screen>
  );
}
