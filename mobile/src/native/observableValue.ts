import { createEmitter, type Subscribe } from '../platform/subscriptions';

interface ObservableValue<Value> {
  getValue: () => Value;
  /** Notifies the subscribers only when `value` differs from the current value. */
  setValue: (value: Value) => void;
  subscribe: Subscribe<Value>;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        changes.emit(value);
      }
    },
    subscribe: changes.subscribe,
  };
}
