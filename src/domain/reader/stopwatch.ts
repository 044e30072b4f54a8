/** Time is kept as timestamps in epoch milliseconds, so none is lost while the app is suspended. */
export interface Stopwatch {
  /** The total of the completed intervals. */
  completedMs: number;
  runningSince: number | null;
}

export const UNUSED_STOPWATCH: Stopwatch = { completedMs: 0, runningSince: null };

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.runningSince !== null;
}

export function isStopwatchUsed(stopwatch: Stopwatch): boolean {
  return isStopwatchRunning(stopwatch) || stopwatch.completedMs > 0;
}

export function startStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { ...stopwatch, runningSince: stopwatch.runningSince ?? now };
}

export function stopStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { completedMs: getElapsedMs(stopwatch, now), runningSince: null };
}

export function getElapsedMs({ completedMs, runningSince }: Stopwatch, now: number): number {
  // `now` precedes `runningSince` if the device clock was set back.
  return completedMs + Math.max(0, now - (runningSince ?? now));
}

/** Returns the total of `timer` if the user used it, and otherwise that of `foregroundTime`. */
export function getRevisionDurationSec(
  timer: Stopwatch,
  foregroundTime: Stopwatch,
  now: number,
): number {
  return Math.floor(getElapsedMs(isStopwatchUsed(timer) ? timer : foregroundTime, now) / 1000);
}
