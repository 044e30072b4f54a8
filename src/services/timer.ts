export interface Timer {
  wait(delayMs: number): Promise<void>;
}

export const deviceTimer: Timer = {
  wait: (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
};
