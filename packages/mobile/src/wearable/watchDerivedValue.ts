// Observes a value that is computed from one or more stores.
import type { Unsubscribe } from '../devices/emitter';

interface ObservableStore {
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Calls `listener` whenever a store update changes the result of `getValue`. */
export function watchDerivedValue<Value>(
  stores: ObservableStore[],
  getValue: () => Value,
  listener: (value: Value) => void
): Unsubscribe {
  let previousValue = getValue();

  function handleUpdate(): void {
    const value = getValue();
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  }

  const subscriptions = stores.map(store => store.subscribe(handleUpdate));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
