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

/** The user's timer, and the foreground time that is the duration if the timer is never started. */
export function useRevisionTimer() {
  const { clock } = useServices();
  const [stopwatch, setStopwatch] = useState(UNUSED_STOPWATCH);
  const startedAtRef = useRef(0);
  const foregroundTimeRef = useRef(UNUSED_STOPWATCH);

  useEffect(() => {
    // A preloaded reader renders long before it opens.
    startedAtRef.current = clock.now();
    foregroundTimeRef.current = startStopwatch(UNUSED_STOPWATCH, startedAtRef.current);
    const subscription = AppState.addEventListener('change', (status) => {
      const updateStopwatch = status === 'active' ? startStopwatch : stopStopwatch;
      foregroundTimeRef.current = updateStopwatch(foregroundTimeRef.current, clock.now());
    });
    return () => subscription.remove();
  }, [clock]);

  return {
    stopwatch,
    isRunning: isStopwatchRunning(stopwatch),
    start: () => setStopwatch(startStopwatch(stopwatch, clock.now())),
    stop: () => setStopwatch(stopStopwatch(stopwatch, clock.now())),
    getTiming: () => ({
      startedAt: startedAtRef.current,
      durationSec: getRevisionDurationSec(stopwatch, foregroundTimeRef.current, clock.now()),
    }),
  };
}
