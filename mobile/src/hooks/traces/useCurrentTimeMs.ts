import { SECOND_MS } from '@nabura/domain/time';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../context/PlatformContext';

/** Renders again at each whole second. */
export function useCurrentTimeMs(): number {
  const { clock } = usePlatform();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(
    () => clock.startTimer(() => setTimeMs(clock.getTimeMs()), SECOND_MS - (timeMs % SECOND_MS)),
    [clock, timeMs],
  );
  return timeMs;
}
