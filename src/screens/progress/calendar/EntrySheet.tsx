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
import type { RevisionEntry } from '../../../domain/entries';
import { formatDate, joinDetails } from '../../../i18n/format';
import { useAppDispatch } from '../../../store/hooks';
import { deleteEntry, rerateEntry } from '../../../store/plan/thunks';
import type { AppThunk } from '../../../store/types';
import { formatEntryDetails } from '../formatEntry';

/** Re-rates `entry`, or deletes it after a confirmation in the same sheet. */
export function EntrySheet({ entry, ...sheetProps }: ItemSheetProps & { entry: RevisionEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const saveAction = useAsyncAction(async (change: AppThunk<Promise<void>>) => {
    await dispatch(change);
    sheetProps.onClose();
  });
  const { id, page } = entry;
  const errorNotice = saveAction.hasFailed && (
    <Notice variant="error" message={t('common.saveFailed')} />
  );

  if (isConfirmingDelete) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t('progress.entry.deleteTitle')}
        subtitle={t('progress.entry.deleteMessage')}
      >
        {errorNotice}
        <Button
          label={t('common.delete')}
          variant="destructive"
          isLoading={saveAction.isPending}
          onPress={() => saveAction.run(deleteEntry(id))}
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
      <RatingPicker
        currentRating={entry.rating}
        onSelect={(rating) => saveAction.run(rerateEntry(id, rating))}
      />
      {errorNotice}
      <TextButton
        label={t('progress.entry.delete')}
        icon="trash-outline"
        color="weak"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </BottomSheet>
  );
}
