import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DockButton } from './DockButton';
import {
  getElapsedMs,
  isStopwatchRunning,
  isStopwatchUsed,
  type Stopwatch,
} from '../../../domain/reader/stopwatch';
import { formatElapsedTime } from '../../../i18n/format';
import { useServices } from '../../../services/ServicesContext';

const TICK_INTERVAL_MS = 250;

interface TimerButtonProps {
  stopwatch: Stopwatch;
  onPress: () => void;
}

/** Ticks by itself, so that the page does not render with it. */
export function TimerButton({ stopwatch, onPress }: TimerButtonProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const isRunning = isStopwatchRunning(stopwatch);

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, isRunning]);

  const elapsedTime = formatElapsedTime(getElapsedMs(stopwatch, now) / 1000);
  return (
    <DockButton
      label={t(isRunning ? 'reader.dock.stopTimer' : 'reader.dock.startTimer')}
      caption={isStopwatchUsed(stopwatch) ? elapsedTime : t('reader.dock.timer')}
      icon={isRunning ? 'timer' : 'timer-outline'}
      color={isRunning ? 'accent' : 'text'}
      onPress={onPress}
    />
  );
}
