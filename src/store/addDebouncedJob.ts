import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded } from './appEvents';
import type { AppThunk, StartListening } from './types';

interface DebouncedJob {
  isTrigger: (action: UnknownAction) => boolean;
  delayMs: number;
  /** `signal` is aborted by the next trigger. */
  run: (signal: AbortSignal) => AppThunk<Promise<void>>;
}

/**
 * Runs a job `delayMs` after its last trigger, one run at a time.
 * Timers stop in the background, so there the job runs without a delay.
 */
export function addDebouncedJob(startListening: StartListening, job: DebouncedJob): void {
  let isInBackground = false;
  let currentRun = Promise.resolve();

  startListening({
    matcher: isAnyOf(appBackgrounded, appForegrounded),
    effect(action) {
      isInBackground = appBackgrounded.match(action);
    },
  });

  startListening({
    predicate: job.isTrigger,
    effect: async (_action, { cancelActiveListeners, dispatch, pause, signal, take }) => {
      cancelActiveListeners();
      if (!isInBackground) await take(appBackgrounded.match, job.delayMs);
      await pause(Promise.allSettled([currentRun]));
      currentRun = dispatch(job.run(signal));
      await currentRun;
    },
  });
}
