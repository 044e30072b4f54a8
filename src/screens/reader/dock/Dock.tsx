import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DockButton } from './DockButton';
import { TimerButton } from './TimerButton';
import { Button } from '../../../components/Button';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/tokens';
import { ListenButton } from '../reciter/ListenButton';
import { PlayerBar } from '../reciter/PlayerBar';
import { RecordButton } from '../recording/RecordButton';
import { RecordingNotice } from '../recording/RecordingNotice';
import type { RevisionTimer } from '../useRevisionTimer';

interface DockProps {
  page: number;
  timer: RevisionTimer;
  isTextHidden: boolean;
  onToggleText: () => void;
  onFinish: () => void;
}

export function Dock({ page, timer, isTextHidden, onToggleText, onFinish }: DockProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <PlayerBar page={page} />
      <RecordingNotice />
      <View style={styles.buttons}>
        <TimerButton stopwatch={timer.stopwatch} onStart={timer.start} onStop={timer.stop} />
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
}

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
