import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RatingPicker } from '../../../components/RatingPicker';
import { TextButton } from '../../../components/TextButton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { ItemSheetProps } from '../../../components/useSheetItem';
import type { Rating, RevisionEntry } from '../../../domain/entries';
import { formatDate, joinDetails } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { deleteEntry, rerateEntry } from '../../../store/plan/thunks';
import { formatEntryDetails } from '../formatEntry';

/** Re-rates `entry`, or deletes it after a confirmation in the same sheet. */
export function EntrySheet({ entry, ...sheetProps }: ItemSheetProps & { entry: RevisionEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, page } = entry;
  const rerateAction = useAsyncAction(async (rating: Rating) => {
    await dispatch(rerateEntry(id, rating));
    sheetProps.onClose();
  });
  const deleteAction = useAsyncAction(async () => {
    await dispatch(deleteEntry(id));
    sheetProps.onClose();
  });

  if (isConfirmingDelete) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t('progress.entry.deleteTitle')}
        subtitle={t('progress.entry.deleteMessage')}
      >
        {deleteAction.hasFailed && (
          <Notice variant="error" message={t('progress.entry.deleteFailed')} />
        )}
        <Button
          label={t('common.delete')}
          variant="destructive"
          isLoading={deleteAction.isPending}
          onPress={deleteAction.run}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => setIsConfirmingDelete(false)}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('common.page', { page })}
      subtitle={joinDetails(formatDate(entry.date, 'dayMonthYear'), formatEntryDetails(entry))}
    >
      <AppText role="heading" variant="bodyBold">
        {t('progress.entry.changeRating')}
      </AppText>
      <RatingPicker currentRating={entry.rating} onSelect={rerateAction.run} />
      {rerateAction.hasFailed && <Notice variant="error" message={t('common.saveFailed')} />}
      <TextButton
        label={t('progress.entry.delete')}
        icon="trash-outline"
        color="weak"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </BottomSheet>
  );
}
