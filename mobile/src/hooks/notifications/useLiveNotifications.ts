import { SECOND_MS } from '@nabura/domain/time';
import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import type { CancelTimer } from '../../platform/clock';
import { baseApi } from '../../store/baseApi';

export const NOTIFICATION_REFETCH_DELAY_MS = 10 * SECOND_MS;

/**
 * Refetches Updates shortly after activity in the user's projects. A socket event does not say
 * whom it concerns, so the delay turns all the events of a busy project into one request.
 */
export function useLiveNotifications(): void {
  const { clock } = usePlatform();
  const { realtime, store } = useAccount();

  useEffect(() => {
    let cancelTimer: CancelTimer | null = null;

    function refetchNotifications() {
      cancelTimer = null;
      store.dispatch(baseApi.util.invalidateTags(['Notification']));
    }

    const unsubscribe = realtime.subscribeToEvents(() => {
      cancelTimer ??= clock.startTimer(refetchNotifications, NOTIFICATION_REFETCH_DELAY_MS);
    });

    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [clock, realtime, store]);
}
