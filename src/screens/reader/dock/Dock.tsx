import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DockButton } from './DockButton';
import { TimerButton } from './TimerButton';
import { Button } from '../../../components/Button';
import type { Stopwatch } from '../../../domain/reader/stopwatch';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/tokens';
import { ListenButton } from '../reciter/ListenButton';
import { PlayerBar } from '../reciter/PlayerBar';
import { RecordButton } from '../recording/RecordButton';
import { RecordingNotice } from '../recording/RecordingNotice';

interface DockProps {
  page: number;
  stopwatch: Stopwatch;
  isTextHidden: boolean;
  onToggleTimer: () => void;
  onToggleText: () => void;
  onFinish: () => void;
}

export const Dock = memo(function Dock({
  page,
  stopwatch,
  isTextHidden,
  onToggleTimer,
  onToggleText,
  onFinish,
}: DockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <PlayerBar page={page} />
      <RecordingNotice />
      <View style={styles.buttons}>
        <TimerButton stopwatch={stopwatch} onPress={onToggleTimer} />
        <RecordButton page={page} />
        <ListenButton page={page} />
        <DockButton
          label={t(isTextHidden ? 'reader.dock.showText' : 'reader.dock.hideText')}
          icon={isTextHidden ? 'eye' : 'eye-off-outline'}
          color={isTextHidden ? 'accent' : 'text'}
          onPress={onToggleText}
        />
        <Button label={t('reader.dock.finish')} onPress={onFinish} style={styles.finishButton} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  dock: {
    paddingHorizontal: spacing.md,
    borderTopStartRadius: radii.button,
    borderTopEndRadius: radii.button,
    backgroundColor: colors.primary,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingTop: 10 },
  finishButton: { minWidth: '25%', marginStart: spacing.xs, paddingHorizontal: spacing.md },
}));
