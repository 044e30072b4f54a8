import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useGetCoachThreadInfiniteQuery } from '../../store/coach/queries';
import { clearThread } from '../../store/coach/threadThunks';
import { useAppDispatch } from '../../store/hooks';

export function ClearThreadButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: thread } = useGetCoachThreadInfiniteQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clearAction = useAsyncAction(async () => {
    await dispatch(clearThread());
    setIsSheetVisible(false);
  });

  function openSheet() {
    clearAction.reset();
    setIsSheetVisible(true);
  }

  const hasMessages = thread?.pages.some((batch) => batch.length > 0);
  return (
    <>
      {hasMessages && (
        <IconButton
          icon="trash-outline"
          iconSize={21}
          color="textMuted"
          label={t('coach.clear.action')}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        isDestructive
        isLoading={clearAction.isPending}
        title={t('coach.clear.title')}
        message={t('coach.clear.message')}
        confirmLabel={t('common.clear')}
        errorMessage={clearAction.hasFailed ? t('coach.clear.failed') : undefined}
        onConfirm={clearAction.run}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
