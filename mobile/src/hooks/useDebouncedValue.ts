import { useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';

export const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once it has not changed for `DEBOUNCE_DELAY_MS`. */
export function useDebouncedValue<Value>(value: Value): Value {
  const { clock } = usePlatform();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(
    () => clock.startTimer(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS),
    [clock, value],
  );
  return debouncedValue;
}
