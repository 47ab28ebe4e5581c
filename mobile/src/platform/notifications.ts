import type { PermissionResult } from './permissions';
import type { Subscribe } from './subscriptions';

export interface LocalNotification {
  /** Showing or scheduling the same id again replaces the notification. */
  id: string;
  /** The Android channel. `name` is translated and appears in the system settings. */
  channel: { id: string; name: string };
  title: string;
  body: string;
  /** The `nabura://` link that a tap opens. */
  url: string;
}

export interface LocalNotifications {
  requestPermission: () => Promise<PermissionResult>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** `fireAtMs` must be in the future. */
  scheduleNotification: (notification: LocalNotification, fireAtMs: number) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancelNotifications: (ids: string[]) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
  /** Resolves with the `url` of the notification whose tap started the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports the `url` of each tapped notification. */
  subscribeToTaps: Subscribe<string>;
}
