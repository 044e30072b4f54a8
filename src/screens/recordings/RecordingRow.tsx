import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BACKUP_APPEARANCE } from './backupAppearance';
import { formatRecordedAt } from './formatRecordedAt';
import { useSurahNames } from './useSurahNames';
import { AppText } from '../../components/AppText';
import { Chip, type ChipProps } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { StarBadge } from '../../components/StarBadge';
import { Touchable } from '../../components/Touchable';
import { formatDuration, formatElapsedTime, formatList } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import type { ListedRecording } from '../../store/recordings/queries';
import { selectBackupStatus } from '../../store/recordings/selectors';
import { sizes, spacing } from '../../theme/tokens';

interface RecordingRowProps {
  recording: ListedRecording;
  onPress: (recording: ListedRecording) => void;
}

export const RecordingRow = memo(function RecordingRow({ recording, onPress }: RecordingRowProps) {
  const { t } = useTranslation();
  const { page, durationSec, createdAt, isFileMissing } = recording;
  const surahNames = useSurahNames(page);
  const recordedAt = formatRecordedAt(createdAt);
  const backupStatus = useAppSelector((state) => selectBackupStatus(state, recording));
  const chip: ChipProps = isFileMissing
    ? { label: t('recordings.fileMissing'), icon: 'alert-circle-outline', color: 'weak' }
    : { label: t(`recordings.backup.status.${backupStatus}`), ...BACKUP_APPEARANCE[backupStatus] };
  const label = formatList([
    t('common.page', { page }),
    surahNames,
    recordedAt,
    formatDuration(durationSec),
    chip.label,
  ]);

  return (
    <Touchable aria-label={label} onPress={() => onPress(recording)} style={styles.row}>
      <StarBadge value={page} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {surahNames}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {recordedAt}
        </AppText>
        <View style={styles.status}>
          <Chip {...chip} />
        </View>
      </View>
      <View style={styles.duration}>
        <Icon name="play-circle" size={34} color={isFileMissing ? 'track' : 'accent'} />
        <AppText variant="caption">{formatElapsedTime(durationSec)}</AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  status: { flexDirection: 'row', marginTop: spacing.xs },
  duration: { minWidth: sizes.touchTarget, alignItems: 'center' },
});
