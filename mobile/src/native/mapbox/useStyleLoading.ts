import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { systemClock } from '../../platform/clock';

const STYLE_TIMEOUT_MS = 8000;

interface StyleLoading {
  isStyleLoaded: boolean;
  handleLoad: () => void;
  handleError: () => void;
}

/**
 * Calls `onFailure` when an error or the timeout precedes the style. Later errors concern single
 * tiles, and the layers are still drawn.
 */
export function useStyleLoading(onFailure: () => void): StyleLoading {
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [hasError, setHasError] = useState(false);
  const handleLoad = useCallback(() => setIsStyleLoaded(true), []);
  const handleError = useCallback(() => setHasError(true), []);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => systemClock.startTimer(handleError, STYLE_TIMEOUT_MS), [handleError]);

  useEffect(() => {
    if (hasError && !isStyleLoaded) {
      reportFailure();
    }
  }, [hasError, isStyleLoaded]);

  return { isStyleLoaded, handleLoad, handleError };
}
