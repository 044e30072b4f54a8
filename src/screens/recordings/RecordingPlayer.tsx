import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SeekBar } from './SeekBar';
import { useRecordingPlayback } from './useRecordingPlayback';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MediaControlRow } from '../../components/MediaControlRow';
import { Notice } from '../../components/Notice';
import type { Recording } from '../../domain/recordings';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useColors } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

const SKIP_SEC = 5;
const PLAY_BUTTON_SIZE = 56;

export function RecordingPlayer({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { state, positionMs, play, pause, seekTo } = useRecordingPlayback(recording);
  const isPlaying = state === 'playing';

  if (state === 'failed' || state === 'downloadFailed') {
    return (
      <Notice
        variant="error"
        message={t(`recordings.playbackFailure.${state === 'failed' ? 'file' : 'download'}`)}
        action={{ label: t('common.retry'), onPress: play }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <SeekBar positionMs={positionMs} durationMs={recording.durationSec * 1000} onSeek={seekTo} />
      <MediaControlRow style={styles.controls}>
        <IconButton
          icon="play-back"
          label={t('recordings.skipBack', { seconds: SKIP_SEC })}
          onPress={() => seekTo(positionMs - SKIP_SEC * 1000)}
        />
        {state === 'loading' ? (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            color={colors.controlBackground}
            style={styles.playButton}
          />
        ) : (
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            iconSize={26}
            color="controlBackground"
            label={t(isPlaying ? 'recordings.pause' : 'recordings.play')}
            onPress={isPlaying ? pause : play}
            style={styles.playButton}
          />
        )}
        <IconButton
          icon="play-forward"
          label={t('recordings.skipForward', { seconds: SKIP_SEC })}
          onPress={() => seekTo(positionMs + SKIP_SEC * 1000)}
        />
      </MediaControlRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.xs },
  controls: { justifyContent: 'center', gap: spacing.xl },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: PLAY_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
