// A promise that is resolved from outside or by a timeout, whichever comes first.
import type { CancelTimer, Clock } from '../devices/clock';

export interface Deferred<Value> {
  promise: Promise<Value>;
  /** Only the first call has an effect. It cancels the pending timeouts. */
  resolve: (value: Value) => void;
  resolveAfter: (delayMs: number, value: Value) => void;
}

export function createDeferred<Value>(clock: Clock): Deferred<Value> {
  const timers: CancelTimer[] = [];
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>(resolve => {
    resolvePromise = resolve;
  });

  function resolve(value: Value): void {
    timers.forEach(cancelTimer => cancelTimer());
    resolvePromise(value);
  }

  return {
    promise,
    resolve,
    resolveAfter: (delayMs, value) => {
      timers.push(clock.startTimeout(() => resolve(value), delayMs));
    },
  };
}
