import type { Timer } from '../../src/services/timer';

/** A timer that fires only when a test tells it to. */
export class FakeTimer implements Timer {
  /** Every requested delay, in order. */
  readonly delaysMs: number[] = [];
  private pendingCallbacks: (() => void)[] = [];

  wait(delayMs: number) {
    this.delaysMs.push(delayMs);
    return new Promise<void>((resolve) => this.pendingCallbacks.push(resolve));
  }

  firePendingTimers() {
    this.pendingCallbacks.splice(0).forEach((callback) => callback());
  }
}
