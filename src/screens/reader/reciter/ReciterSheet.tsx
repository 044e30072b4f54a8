import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListSection } from '../../../components/list/ListSection';
import { RadioRow } from '../../../components/list/RadioRow';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeReciter, closePlayer } from '../../../store/reciter/controlThunks';
import { useListRecitersQuery } from '../../../store/reciter/queries';
import {
  selectPlaybackStatus,
  selectReciter,
  selectReciters,
} from '../../../store/reciter/selectors';

export function ReciterSheet(
  sheetProps: Pick<BottomSheetProps, 'isVisible' | 'onClose' | 'onHidden'>,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The initial value, so that the button stays while the sheet slides out.
  const [wasPlayerOpen] = useState(useAppSelector(selectPlaybackStatus) !== 'closed');

  function closePlayerAndSheet() {
    dispatch(closePlayer());
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} title={t('reciter.title')}>
      <ReciterList onChanged={sheetProps.onClose} />
      {wasPlayerOpen && (
        <Button
          label={t('reciter.closePlayer')}
          variant="secondary"
          onPress={closePlayerAndSheet}
        />
      )}
    </BottomSheet>
  );
}

/** Shows the stored list at once, and refreshes it from the server. */
function ReciterList({ onChanged }: { onChanged: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reciters = useAppSelector(selectReciters);
  const currentReciter = useAppSelector(selectReciter);
  const { isFetching, isError, refetch } = useListRecitersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const changeAction = useAsyncAction(async (reciterId: number) => {
    if (reciterId !== currentReciter?.id) await dispatch(changeReciter(reciterId));
    onChanged();
  });

  if (reciters.length === 0 && isFetching) return <LoadingState />;
  if (reciters.length === 0) {
    return (
      <EmptyState
        icon={isError ? 'cloud-offline-outline' : 'headset-outline'}
        title={t(isError ? 'reciter.list.unavailableTitle' : 'reciter.failure.noReciter.title')}
        message={t(isError ? 'reciter.list.unavailableMessage' : 'reciter.list.emptyMessage')}
      >
        {isError && <Button label={t('common.retry')} onPress={() => void refetch()} />}
      </EmptyState>
    );
  }
  return (
    <>
      {changeAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <ListSection>
        {reciters.map(({ id, name }) => (
          <RadioRow
            key={id}
            label={name}
            isSelected={id === currentReciter?.id}
            onSelect={() => void changeAction.run(id)}
          />
        ))}
      </ListSection>
    </>
  );
}
