// The app's only source of time. Its timers run while the screen is locked.
export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => CancelTimer;
  startInterval: (callback: () => void, intervalMs: number) => CancelTimer;
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimeout(resolve, delayMs));
}
