import { SECOND_MS } from '@nabura/domain/time';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../context/PlatformContext';

/** Renders again at each whole second. */
export function useCurrentTimeMs(): number {
  const { clock } = usePlatform();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(updateTime, SECOND_MS);

    function updateTime() {
      const nowMs = clock.getTimeMs();
      setTimeMs(nowMs);
      cancelTimer = clock.startTimer(updateTime, SECOND_MS - (nowMs % SECOND_MS));
    }
    return () => cancelTimer();
  }, [clock]);

  return timeMs;
}
