import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import {
  getRevisionDurationSec,
  isStopwatchRunning,
  startStopwatch,
  stopStopwatch,
  UNUSED_STOPWATCH,
} from '../../domain/reader/stopwatch';
import { useServices } from '../../services/ServicesContext';

export type RevisionTimer = ReturnType<typeof useRevisionTimer>;

/** The user's timer, and the foreground time that is the duration if the timer is never started. */
export function useRevisionTimer() {
  const { clock } = useServices();
  const [startedAt] = useState(() => clock.now());
  const [stopwatch, setStopwatch] = useState(UNUSED_STOPWATCH);
  const foregroundTimeRef = useRef(startStopwatch(UNUSED_STOPWATCH, startedAt));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const updateStopwatch = status === 'active' ? startStopwatch : stopStopwatch;
      foregroundTimeRef.current = updateStopwatch(foregroundTimeRef.current, clock.now());
    });
    return () => subscription.remove();
  }, [clock]);

  return {
    startedAt,
    stopwatch,
    isRunning: isStopwatchRunning(stopwatch),
    start: () => setStopwatch(startStopwatch(stopwatch, clock.now())),
    stop: () => setStopwatch(stopStopwatch(stopwatch, clock.now())),
    getDurationSec: () => getRevisionDurationSec(stopwatch, foregroundTimeRef.current, clock.now()),
  };
}
