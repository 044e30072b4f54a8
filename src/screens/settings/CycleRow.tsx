import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleSheet } from '../../components/CycleSheet';
import { ListRow } from '../../components/list/ListRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getQuota } from '../../domain/schedule/quota';
import { joinDetails } from '../../i18n/format';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMemorizedPages } from '../../store/plan/selectors';
import { changeCycleDays } from '../../store/plan/thunks';
import { selectSettings } from '../../store/settings/selectors';

export function CycleRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cycleDays } = useAppSelector(selectSettings);
  const pageCount = useAppSelector((state) => selectMemorizedPages(state).length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const saveAction = useAsyncAction(async (newCycleDays: number) => {
    if (newCycleDays !== cycleDays) await dispatch(changeCycleDays(newCycleDays));
    setIsSheetVisible(false);
  });

  function openSheet() {
    saveAction.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        icon="sync-outline"
        label={t('cycle.title')}
        value={joinDetails(
          t('common.dayCount', { count: cycleDays }),
          t('memorized.shortQuota', { quota: getQuota(pageCount, cycleDays) }),
        )}
        onPress={openSheet}
      />
      <CycleSheet
        isVisible={isSheetVisible}
        initialCycleDays={cycleDays}
        pageCount={pageCount}
        errorMessage={saveAction.hasFailed ? t('common.saveFailed') : undefined}
        onConfirm={saveAction.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
