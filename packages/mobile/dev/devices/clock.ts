// A manually advanced clock. Tests step it; the preview drives it from real time.
import type { CancelTimer, Clock } from '../../src/devices/clock';

// Enough microtask turns for the longest promise chain that a timer starts.
const MICROTASK_FLUSH_COUNT = 200;

export interface SimulatedClock extends Clock {
  /** Fires the due timers in order, settling promises after each. */
  advanceTime: (durationMs: number) => Promise<void>;
}

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_FLUSH_COUNT; turn++)
    await Promise.resolve();
}

export function createSimulatedClock(startMs: number): SimulatedClock {
  const timers = new Set<Timer>();
  let timeMs = startMs;

  function addTimer(
    callback: () => void,
    delayMs: number,
    intervalMs: number | null
  ): CancelTimer {
    const timer = {
      dueMs: timeMs + Math.max(0, delayMs),
      intervalMs,
      callback,
    };
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findNextTimer(endMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getTimeMs: () => timeMs,
    startTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    startInterval: (callback, intervalMs) =>
      addTimer(callback, intervalMs, intervalMs),
    advanceTime: async durationMs => {
      const endMs = timeMs + durationMs;
      await flushMicrotasks();
      for (
        let timer = findNextTimer(endMs);
        timer;
        timer = findNextTimer(endMs)
      ) {
        timeMs = timer.dueMs;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueMs += timer.intervalMs;
        timer.callback();
        await flushMicrotasks();
      }
      timeMs = endMs;
    },
  };
}
