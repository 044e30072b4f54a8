import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFooter } from './LogFooter';
import { LogPageGrid } from './LogPageGrid';
import { LogRatingSheet } from './LogRatingSheet';
import { useLogDraft } from './useLogDraft';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SheetTabs } from '../../../components/SheetTabs';
import { StackHeader } from '../../../components/StackHeader';
import { showSaveFailure, showToast } from '../../../components/toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { addDays } from '../../../domain/dates';
import type { PageRating } from '../../../domain/entries';
import type { RootScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTodayDate } from '../../../store/plan/selectors';
import { logRevisions, undoLoggedRevisions } from '../../../store/plan/thunks';

/** Logs pages that were revised without the reader. */
export function LogPagesScreen({ navigation }: RootScreenProps<'LogPages'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const today = useAppSelector(selectTodayDate);
  const draft = useLogDraft();
  const isToday = draft.date === today;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const saveAction = useAsyncAction(async (ratings: PageRating[]) => {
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
    navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader
        title={t('routines.log.title')}
        subtitle={t('routines.log.subtitle')}
        onBack={navigation.goBack}
      />
      <SheetTabs
        tabs={[
          { value: today, label: t('routines.log.today') },
          { value: addDays(today, -1), label: t('routines.log.yesterday') },
        ]}
        selectedValue={draft.date}
        onSelect={draft.setDate}
      />
      <Sheet>
        <LogPageGrid draft={draft} isToday={isToday} />
      </Sheet>
      <LogFooter pages={draft.selectedPages} onContinue={() => setIsSheetVisible(true)} />
      <LogRatingSheet
        isVisible={isSheetVisible}
        dateLabel={t(isToday ? 'routines.log.today' : 'routines.log.yesterday')}
        pages={draft.selectedPages}
        errorMessage={saveAction.hasFailed ? t('common.saveFailed') : undefined}
        onSubmit={saveAction.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
