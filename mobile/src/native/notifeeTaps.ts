import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotifications } from '../platform/notifications';

type NotificationTaps = Pick<LocalNotifications, 'getInitialUrl' | 'subscribeToTaps'>;

function readUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/**
 * Must run while the entry point loads. iOS reports the tap that started the app as an ordinary
 * event, possibly before the app has subscribed, so a tap without a listener is buffered.
 */
export function observeNotificationTaps(): NotificationTaps {
  const listeners = new Set<(url: string) => void>();
  let bufferedUrl: string | null = null;

  function takeBufferedUrl(): string | null {
    const url = bufferedUrl;
    bufferedUrl = null;
    return url;
  }

  function flushBufferedUrl(): void {
    const url = listeners.size > 0 ? takeBufferedUrl() : null;
    if (url) {
      listeners.forEach(listener => listener(url));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      bufferedUrl = readUrl(detail.notification);
      flushBufferedUrl();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    getInitialUrl: async () => {
      const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      return takeBufferedUrl() ?? readUrl(initial?.notification);
    },

    subscribeToTaps: listener => {
      listeners.add(listener);
      flushBufferedUrl();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
