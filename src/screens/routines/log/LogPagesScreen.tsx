import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFooter } from './LogFooter';
import { LogPageGrid } from './LogPageGrid';
import { LogRatingSheet } from './LogRatingSheet';
import { useLogDraft } from './useLogDraft';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SheetTabs } from '../../../components/SheetTabs';
import { StackHeader } from '../../../components/StackHeader';
import { showSaveFailure, showToast } from '../../../components/toast';
import type { PageRating } from '../../../domain/entries';
import type { RootScreenProps } from '../../../navigation/routes';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { logRevisions, undoLoggedRevisions } from '../../../store/plan/thunks';

/** Logs pages that were revised without the reader. */
export function LogPagesScreen({ navigation }: RootScreenProps<'LogPages'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const draft = useLogDraft();
  const guard = useLeaveGuard(draft.hasEditedSelection);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function saveRatings(ratings: PageRating[]) {
    // The sheet still receives taps while it closes.
    if (!isSheetVisible) return;
    const entryIds = await dispatch(logRevisions(draft.date, ratings));
    setIsSheetVisible(false);
    haptics.playSuccess();
    showToast({
      variant: 'success',
      message: t('routines.log.saved', { count: ratings.length }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(undoLoggedRevisions(entryIds)).catch(showSaveFailure),
      },
    });
    guard.leaveScreen();
  }

  return (
    <Screen>
      <StackHeader
        title={t('routines.log.title')}
        subtitle={t('routines.log.subtitle')}
        onBack={navigation.goBack}
      />
      <SheetTabs
        tabs={[
          { value: draft.today, label: t('routines.log.today') },
          { value: draft.yesterday, label: t('routines.log.yesterday') },
        ]}
        selectedValue={draft.date}
        onSelect={draft.setDate}
      />
      <Sheet>
        <LogPageGrid draft={draft} />
      </Sheet>
      <LogFooter pages={draft.selectedPages} onContinue={() => setIsSheetVisible(true)} />
      <LogRatingSheet
        isVisible={isSheetVisible}
        dateLabel={t(draft.isToday ? 'routines.log.today' : 'routines.log.yesterday')}
        pages={draft.selectedPages}
        onSubmit={saveRatings}
        onClose={() => setIsSheetVisible(false)}
      />
      <ConfirmSheet
        {...guard.sheetProps}
        {...t('routines.log.discard', { returnObjects: true })}
        isDestructive
      />
    </Screen>
  );
}
