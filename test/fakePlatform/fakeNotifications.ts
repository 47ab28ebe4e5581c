import { createEmitter } from '../../mobile/src/platform/subscriptions';
import { createFakePermission } from './fakePermission';

export function createFakeNotifications(clock) {
  const permission = createFakePermission();
  const taps = createEmitter();
  const shown = [];
  const scheduled = new Map();

  return {
    permission,
    shown,
    scheduled,
    tapNotification: notification => taps.emit(notification.url),

    requestPermission: permission.request,
    hasPermission: permission.isGranted,
    showNotification: async notification => void shown.push(notification),

    async scheduleNotification(notification, fireAtMs) {
      if (fireAtMs <= clock.getTimeMs()) {
        throw new Error(`fireAtMs must be in the future, received ${fireAtMs}`);
      }
      scheduled.set(notification.id, { ...notification, fireAtMs });
    },

    listScheduledIds: async () => [...scheduled.keys()],
    cancelNotifications: async ids => ids.forEach(id => scheduled.delete(id)),
    cancelAllNotifications: async () => scheduled.clear(),
    getInitialUrl: async () => null,
    subscribeToTaps: taps.subscribe,
  };
}
