import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BACKUP_APPEARANCE } from './backupAppearance';
import { formatRecordedAt } from './formatRecordedAt';
import { AppText } from '../../components/AppText';
import type { ChipProps } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PageRow } from '../../components/PageRow';
import { formatDuration, formatElapsedTime } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectRevisedSurahNumbers } from '../../store/reader/selectors';
import type { ListedRecording } from '../../store/recordings/queries';
import { selectBackupStatus } from '../../store/recordings/selectors';
import { sizes } from '../../theme/tokens';

interface RecordingRowProps {
  recording: ListedRecording;
  onPress: (recording: ListedRecording) => void;
}

export const RecordingRow = memo(function RecordingRow({ recording, onPress }: RecordingRowProps) {
  const { t } = useTranslation();
  const { page, durationSec, createdAt, isFileMissing } = recording;
  const surahNumbers = useAppSelector((state) => selectRevisedSurahNumbers(state, page));
  const backupStatus = useAppSelector((state) => selectBackupStatus(state, recording));
  const status: ChipProps = isFileMissing
    ? { label: t('recordings.fileMissing'), icon: 'alert-circle-outline', color: 'weak' }
    : { label: t(`recordings.backup.status.${backupStatus}`), ...BACKUP_APPEARANCE[backupStatus] };
  const duration = (
    <View style={styles.duration}>
      <Icon name="play-circle" size={34} color={isFileMissing ? 'track' : 'accent'} />
      <AppText variant="caption">{formatElapsedTime(durationSec)}</AppText>
    </View>
  );

  return (
    <PageRow
      page={page}
      surahNumbers={surahNumbers}
      description={formatRecordedAt(createdAt)}
      status={status}
      accessory={{ element: duration, label: formatDuration(durationSec) }}
      onPress={() => onPress(recording)}
    />
  );
});

const styles = StyleSheet.create({
  duration: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
