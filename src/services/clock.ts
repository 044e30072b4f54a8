const MINUTE_MS = 60_000;

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  now(): number;
  /** Calls `listener` at the start of each minute. Returns the function that unsubscribes. */
  subscribeToMinutes(listener: () => void): () => void;
}

export const deviceClock: Clock = {
  now: () => Date.now(),

  subscribeToMinutes(listener) {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timeout = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeout);
  },
};
