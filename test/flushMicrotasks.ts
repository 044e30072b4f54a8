import { setImmediate } from 'node:timers/promises';

/** Waits for all pending work. The fakes do no I/O, so it ends before the next macrotask. */
export function flushMicrotasks(): Promise<void> {
  return setImmediate();
}
