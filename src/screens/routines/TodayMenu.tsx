import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useRootNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrentPause, selectDeferrablePageCount } from '../../store/plan/routineSelectors';
import { lightenToday, pausePlan, resumePlan } from '../../store/plan/thunks';
import type { AppThunk } from '../../store/types';

/** The button and the sheet for Today's rare actions. */
export function TodayMenu() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const closeMenu = () => setIsVisible(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        color="textMuted"
        label={t('routines.menu.open')}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet isVisible={isVisible} title={t('routines.menu.title')} onClose={closeMenu}>
        <MenuActions onClose={closeMenu} />
      </BottomSheet>
    </>
  );
}

function MenuActions({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  // Read when the sheet opens, so that its rows do not change while it closes.
  const [count] = useState(useAppSelector(selectDeferrablePageCount));
  const [isPaused] = useState(useAppSelector(selectCurrentPause) !== undefined);

  const menuAction = useAsyncAction(async (thunk: AppThunk<Promise<void>>, message?: string) => {
    await dispatch(thunk);
    onClose();
    if (message) showToast({ variant: 'success', message });
  });

  function openLogScreen() {
    onClose();
    navigation.navigate('LogPages');
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon="checkmark-done-outline"
          label={t('routines.log.title')}
          description={t('routines.log.subtitle')}
          onPress={openLogScreen}
        />
        {count > 0 && (
          <ListRow
            icon="leaf-outline"
            label={t('routines.lighten.label')}
            description={t('routines.lighten.description', { count })}
            onPress={() => menuAction.run(lightenToday(), t('routines.lighten.done', { count }))}
          />
        )}
        <ListRow
          icon={isPaused ? 'play-outline' : 'pause-outline'}
          label={t(isPaused ? 'routines.resume.label' : 'routines.pause.label')}
          description={t(isPaused ? 'routines.resume.description' : 'routines.pause.description')}
          onPress={() => menuAction.run(isPaused ? resumePlan() : pausePlan())}
        />
      </ListSection>
      {menuAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
    </>
  );
}
