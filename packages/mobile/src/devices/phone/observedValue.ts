// A value that the OS reports repeatedly, emitted only when it changes.
import { createEmitter, type Subscribe } from '../emitter';

interface ObservedValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  watchValue: Subscribe<Value>;
}

export function createObservedValue<Value>(
  initialValue: Value
): ObservedValue<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value === currentValue) return;
      currentValue = value;
      changes.emit(value);
    },
    watchValue: changes.subscribe,
  };
}
