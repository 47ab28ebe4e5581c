import type { Notification } from '@nabura/domain/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import { READ_MARKER_ITEM_ID, readMarkerKind } from '../../store/outbox/activityKinds';
import { useEnqueue } from '../useOutbox';

/**
 * Marks `notifications`, which are sorted newest first, as read while the screen is focused.
 * Returns how many of them were unread during this visit, so that they stay highlighted.
 */
export function useReadMarker(notifications: Notification[]): number {
  const { crashReporter } = usePlatform();
  const isFocused = useIsFocused();
  const enqueueMarker = useEnqueue(readMarkerKind);
  const [newSince, setNewSince] = useState<string>();

  const unreadTimes = notifications.filter(item => !item.isRead).map(item => item.createdAt);
  const readUntil = unreadTimes[0];
  const oldestUnreadTime = unreadTimes.at(-1);
  if (oldestUnreadTime && (!newSince || oldestUnreadTime < newSince)) {
    setNewSince(oldestUnreadTime);
  }

  useEffect(() => {
    if (isFocused && readUntil) {
      const entry = { id: READ_MARKER_ITEM_ID, payload: { readUntil } };
      enqueueMarker(entry).catch(crashReporter.recordError);
    }
  }, [isFocused, readUntil, enqueueMarker, crashReporter]);

  return notifications.filter(item => newSince && item.createdAt >= newSince).length;
}
