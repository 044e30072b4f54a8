import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupControls } from './BackupControls';
import { formatRecordedAt } from './formatRecordedAt';
import { RecordingPlayer } from './RecordingPlayer';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { ItemSheetProps } from '../../components/useSheetItem';
import { formatSurahNames } from '../../i18n/surahNames';
import { useRootNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRevisedSurahNumbers } from '../../store/reader/selectors';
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
  const surahNumbers = useAppSelector((state) => selectRevisedSurahNumbers(state, recording.page));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isSignInRequested, setIsSignInRequested] = useState(false);
  const shareAction = useAsyncAction(() => dispatch(shareRecording(recording)));
  const deleteAction = useAsyncAction(async () => {
    await dispatch(deleteRecording(recording.id));
    sheetProps.onClose();
  });

  function requestSignIn() {
    setIsSignInRequested(true);
    sheetProps.onClose();
  }

  // Android shows no keyboard for a field that takes the focus while a modal is presented.
  function handleHidden() {
    sheetProps.onHidden();
    if (isSignInRequested) navigation.navigate('SignIn');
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
      subtitle={`${formatSurahNames(surahNumbers)}\n${formatRecordedAt(recording.createdAt)}`}
      onHidden={handleHidden}
    >
      {recording.isFileMissing ? (
        <Notice variant="error" message={t('recordings.fileMissingMessage')} />
      ) : (
        <>
          <RecordingPlayer recording={recording} />
          <BackupControls recording={recording} onSignIn={requestSignIn} />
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
