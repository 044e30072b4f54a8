import type { TestDevice } from '../createTestStore';
import { flushMicrotasks } from '../flushMicrotasks';

/** Fires the pending timers, and waits for the jobs that they start on the in-memory server. */
export async function runDueJobs({ services }: TestDevice) {
  await flushMicrotasks();
  services.timer.firePendingTimers();
  await flushMicrotasks();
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
