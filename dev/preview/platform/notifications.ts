import { SECOND_MS } from '@nabura/domain/time';

import type {
  LocalNotification,
  LocalNotifications,
} from '../../../mobile/src/platform/notifications';
import { createEmitter } from '../../../mobile/src/platform/subscriptions';
import { showBanner } from '../device/banners';
import { clock } from './clock';
import { navigateToLink } from './links';
import { hasPermission, requestPermission } from './permissions';

export function createNotifications(): LocalNotifications {
  const tapEmitter = createEmitter<string>();
  const schedule = new Map<string, { notification: LocalNotification; fireAtMs: number }>();

  async function showNotification({ id, title, body, url }: LocalNotification) {
    function handlePress() {
      tapEmitter.emit(url);
      navigateToLink(url);
    }
    if (await hasPermission('notificationPermission')) {
      showBanner({ id, title, body, onPress: handlePress });
    }
  }

  // Polling follows the accelerated clock and has no maximum delay, unlike `setTimeout`.
  setInterval(() => {
    for (const { notification, fireAtMs } of schedule.values()) {
      if (fireAtMs <= clock.getTimeMs()) {
        schedule.delete(notification.id);
        void showNotification(notification);
      }
    }
  }, SECOND_MS);

  return {
    requestPermission: () => requestPermission('notificationPermission'),
    hasPermission: () => hasPermission('notificationPermission'),
    showNotification,
    scheduleNotification: async (notification, fireAtMs) => {
      schedule.set(notification.id, { notification, fireAtMs });
    },
    listScheduledIds: async () => [...schedule.keys()],
    cancelNotifications: async ids => ids.forEach(id => schedule.delete(id)),
    cancelAllNotifications: async () => schedule.clear(),
    getInitialUrl: async () => null,
    subscribeToTaps: tapEmitter.subscribe,
  };
}
