import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '../../components/AppSlider';
import { AppText } from '../../components/AppText';
import { MediaControlRow } from '../../components/MediaControlRow';
import { formatElapsedTime } from '../../i18n/format';
import { spacing } from '../../theme/tokens';

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  // During a drag, playback must not move the thumb.
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownPositionMs = dragPositionMs ?? Math.min(positionMs, durationMs);
  const positionText = formatElapsedTime(shownPositionMs / 1000);

  function completeDrag(targetMs: number) {
    setDragPositionMs(null);
    onSeek(targetMs);
  }

  return (
    <View>
      <AppSlider
        accessibilityLabel={t('recordings.position')}
        aria-valuenow={Math.round(shownPositionMs)}
        aria-valuetext={positionText}
        maximumValue={durationMs}
        value={shownPositionMs}
        tapToSeek
        // Playback runs left to right in every language.
        direction="ltr"
        onSlidingStart={setDragPositionMs}
        onValueChange={(targetMs) =>
          setDragPositionMs((current) => (current === null ? null : targetMs))
        }
        onSlidingComplete={completeDrag}
      />
      <MediaControlRow style={styles.times}>
        <AppText role="timer" variant="caption" color="textMuted">
          {positionText}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatElapsedTime(durationMs / 1000)}
        </AppText>
      </MediaControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
