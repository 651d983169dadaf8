// A single-event emitter: the subscription shape of every device and feature.
export type Unsubscribe = () => void;
export type Subscribe<Value> = (
  listener: (value: Value) => void
) => Unsubscribe;

export interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
  getListenerCount: () => number;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
    getListenerCount: () => listeners.size,
  };
}
