import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueFromSheet } from './ContinueFromSheet';
import { ListRow } from '../../../components/list/ListRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPendingContinuePage } from '../../../store/plan/routineSelectors';
import { selectMemorizedPages } from '../../../store/plan/selectors';
import { continueFromPage } from '../../../store/plan/thunks';

/** The row in Settings that restarts the rotation at a chosen page tomorrow. */
export function ContinueFromRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const memorizedPages = useAppSelector(selectMemorizedPages);
  const pendingPage = useAppSelector(selectPendingContinuePage);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function savePage(page: number | null) {
    await dispatch(continueFromPage(page));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="bookmark-outline"
        label={t('routines.continueFrom.title')}
        description={
          pendingPage === null
            ? undefined
            : t('routines.continueFrom.pending', { page: pendingPage })
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <ContinueFromSheet
        isVisible={isSheetVisible}
        subtitle={t('routines.continueFrom.settingsSubtitle')}
        clearLabel={t('routines.continueFrom.settingsClear')}
        pages={memorizedPages}
        initialPage={pendingPage}
        onConfirm={savePage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
