import { setImmediate } from 'node:timers/promises';

import type { TestDevice } from '../createTestStore';

/** Fires the pending timers, and waits for the jobs that they start on the in-memory server. */
export async function runDueJobs({ services }: TestDevice) {
  await waitUntilIdle();
  services.timer.firePendingTimers();
  await waitUntilIdle();
}

/** Runs jobs until none schedules another. */
export async function runAllJobs(device: TestDevice) {
  const { delaysMs } = device.services.timer;
  let timerCount;
  do {
    timerCount = delaysMs.length;
    await runDueJobs(device);
  } while (delaysMs.length > timerCount);
}

/** The fakes do no I/O, so their work is microtasks, which all run before the next macrotask. */
function waitUntilIdle() {
  return setImmediate();
}
