const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** The server's limit. */
const MAX_BATCH_SIZE = 1000;
const MIN_BATCH_SIZE = 25;

/**
 * Returns the delay after `failureCount` consecutive failures, which is at least 1.
 * `jitter`, from 0 to 1, spreads the retries of all devices after an outage.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + jitter)) / 2;
}

/** Halves a push after each failure, so that it fits within the timeout on a slow network. */
export function getBatchSize(failureCount: number): number {
  return Math.max(MIN_BATCH_SIZE, Math.floor(MAX_BATCH_SIZE / 2 ** failureCount));
}
