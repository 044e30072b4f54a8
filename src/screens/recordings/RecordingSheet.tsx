import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupControls } from './BackupControls';
import { formatRecordedAt } from './formatRecordedAt';
import { RecordingPlayer } from './RecordingPlayer';
import { useSurahNames } from './useSurahNames';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ItemSheetProps } from '../../components/useSheetItem';
import { useRootNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import type { ListedRecording } from '../../store/recordings/queries';
import { deleteRecording, shareRecording } from '../../store/recordings/thunks';
import { spacing } from '../../theme/tokens';

/** Plays a recording and offers its actions. The same sheet asks before a deletion. */
export function RecordingSheet({
  recording,
  ...sheetProps
}: ItemSheetProps & { recording: ListedRecording }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const surahNames = useSurahNames(recording.page);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const shareAction = useAsyncAction(() => dispatch(shareRecording(recording)));
  const deleteAction = useAsyncAction(async () => {
    await dispatch(deleteRecording(recording.id));
    sheetProps.onClose();
  });

  function openSignIn() {
    sheetProps.onClose();
    navigation.navigate('SignIn');
  }

  if (isConfirmingDeletion) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t('recordings.deleteTitle')}
        subtitle={t(
          recording.remoteKey ? 'recordings.deleteWithBackupMessage' : 'recordings.deleteMessage',
        )}
      >
        {deleteAction.hasFailed && (
          <Notice variant="error" message={t('recordings.deleteFailed')} />
        )}
        <Button
          label={t('common.delete')}
          variant="destructive"
          isLoading={deleteAction.isPending}
          onPress={() => void deleteAction.run()}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={t('common.page', { page: recording.page })}
      subtitle={`${surahNames}\n${formatRecordedAt(recording.createdAt)}`}
    >
      {recording.isFileMissing ? (
        <Notice variant="error" message={t('recordings.fileMissingMessage')} />
      ) : (
        <>
          <RecordingPlayer recording={recording} />
          <BackupControls recording={recording} onSignIn={openSignIn} />
        </>
      )}
      {shareAction.hasFailed && <Notice variant="error" message={t('recordings.shareFailed')} />}
      <View style={styles.actions}>
        {!recording.isFileMissing && (
          <Button
            label={t('recordings.share')}
            variant="secondary"
            startIcon="share-outline"
            isLoading={shareAction.isPending}
            onPress={() => void shareAction.run()}
            style={styles.action}
          />
        )}
        <Button
          label={t('common.delete')}
          variant="secondary"
          startIcon="trash-outline"
          onPress={() => setIsConfirmingDeletion(true)}
          style={styles.action}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
