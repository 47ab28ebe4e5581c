import type { RealtimeEvent } from '@nabura/domain/realtime';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../context/AccountContext';

/** Subscribes the socket to `projectIds` while the component is mounted. */
export function useProjectSubscription(projectIds: (string | undefined)[]): void {
  const { realtime } = useAccount();
  const joinedIds = [...new Set(projectIds)].filter(Boolean).sort().join(',');

  useEffect(
    () => (joinedIds ? realtime.watchProjects(joinedIds.split(',')) : undefined),
    [realtime, joinedIds],
  );
}

/** Calls `listener` with the events of every subscribed project. */
export function useRealtimeEvents(listener: (event: RealtimeEvent) => void): void {
  const { realtime } = useAccount();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => realtime.subscribeToEvents(event => handleEvent(event)), [realtime]);
}
