import type { UnknownAction } from '@reduxjs/toolkit';

import { ApiError } from '../../api/ApiError';
import { getRetryDelayMs } from '../../sync/retry';
import { selectIsSignedIn } from '../session/selectors';
import type { AppThunk, StartListening } from '../types';

/** Joins triggers that arrive together, and keeps the job clear of the tap that caused it. */
export const DEBOUNCE_MS = 300;

interface AccountJob {
  isTrigger: (action: UnknownAction) => boolean;
  run: () => AppThunk<Promise<void>>;
}

/**
 * Runs a job after each trigger while a user is signed in, one run at a time.
 * A failed run is repeated with exponential backoff, until it succeeds or a trigger replaces it.
 */
export function addAccountJob(startListening: StartListening, { isTrigger, run }: AccountJob) {
  let currentRun = Promise.resolve();

  startListening({
    predicate: (action, state) => isTrigger(action) && selectIsSignedIn(state),
    effect: async (_action, { cancelActiveListeners, dispatch, extra, getState, pause }) => {
      // A cancelled listener stops at its next `pause`.
      cancelActiveListeners();
      let delayMs = DEBOUNCE_MS;
      for (let attempt = 1; ; attempt++) {
        await pause(Promise.allSettled([currentRun]));
        await pause(extra.services.timer.wait(delayMs));
        if (!selectIsSignedIn(getState())) return;
        try {
          currentRun = dispatch(run());
          return await currentRun;
        } catch (error) {
          if (!(error instanceof ApiError)) console.warn(error);
          delayMs = Math.max(getRetryDelayMs(attempt, Math.random()), getRetryAfterMs(error));
        }
      }
    },
  });
}

function getRetryAfterMs(error: unknown): number {
  const isRateLimited = error instanceof ApiError && error.status === 429;
  return isRateLimited ? (error.retryAfterSec ?? 0) * 1000 : 0;
}
