import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSwitch } from './OptionSwitch';
import { BottomSheet } from '../../../components/BottomSheet';
import { Notice } from '../../../components/Notice';
import { RatingPicker } from '../../../components/RatingPicker';
import { showToast } from '../../../components/toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import type { Rating } from '../../../domain/entries';
import { formatDuration, joinDetails } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { deleteEntry, type FinishedRevision } from '../../../store/plan/entryThunks';
import { saveRevision } from '../../../store/reader/thunks';

export type UnratedRevision = Omit<FinishedRevision, 'rating'>;

interface RatingFormProps {
  revision: UnratedRevision;
  onSaved: (nextPage: number | null) => void;
}

export function RatingSheet({
  revision,
  onSaved,
  ...sheetProps
}: RatingFormProps & ItemSheetProps) {
  const { t } = useTranslation();
  const { page, durationSec, mistakes, recordingId } = revision;
  return (
    <BottomSheet
      {...sheetProps}
      title={t('reader.rating.title', { page })}
      subtitle={joinDetails(
        formatDuration(durationSec),
        mistakes.length > 0 && t('reader.rating.mistakeCount', { count: mistakes.length }),
        recordingId !== null && t('reader.rating.recordingSaved'),
      )}
    >
      <RatingForm revision={revision} onSaved={onSaved} />
      <OptionSwitch option="opensNextPage" label={t('reader.options.opensNextPage')} />
    </BottomSheet>
  );
}

/** It is separate from the sheet, so that a save in progress does not render the modal. */
function RatingForm({ revision, onSaved }: RatingFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { page } = revision;
  // The ratings can still be tapped while the sheet closes.
  const isSavedRef = useRef(false);

  function undoEntry(entryId: string) {
    dispatch(deleteEntry(entryId)).catch(() =>
      showToast({ variant: 'error', message: t('reader.rating.undoFailed', { page }) }),
    );
  }

  const saveAction = useAsyncAction(async (rating: Rating) => {
    if (isSavedRef.current) return;
    const { entryId, nextPage } = await dispatch(saveRevision({ ...revision, rating }));
    isSavedRef.current = true;
    onSaved(nextPage);
    showToast({
      variant: 'success',
      message: t('reader.rating.saved', { page, rating: t(`common.strength.${rating}`) }),
      action: { label: t('common.undo'), onPress: () => undoEntry(entryId) },
    });
  });

  return (
    <>
      {saveAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <RatingPicker onSelect={saveAction.run} />
    </>
  );
}
