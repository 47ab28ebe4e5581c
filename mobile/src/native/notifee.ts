import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';

import type { LocalNotification, LocalNotifications } from '../platform/notifications';
import type { PermissionResult } from '../platform/permissions';
import { observeNotificationTaps } from './notifeeTaps';

const ANDROID_ICON_COLOR = '#008B8B';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function requestPermission(): Promise<PermissionResult> {
  if (Platform.OS === 'android' && Platform.Version >= 33) {
    // Notifee does not report whether Android would prompt again.
    const { POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS;
    if ((await PermissionsAndroid.request(POST_NOTIFICATIONS)) === 'denied') {
      return 'denied';
    }
  } else {
    await notifee.requestPermission();
  }

  return (await hasPermission()) ? 'granted' : 'blocked';
}

/** Notifee parses the title and body as HTML on Android, and both can hold text from users. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Also creates or renames the Android channel, without which nothing is shown. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, channel, title, body, url } = notification;
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });

  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data: { url },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: ANDROID_ICON_COLOR,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createLocalNotifications(): LocalNotifications {
  return {
    ...observeNotificationTaps(),
    requestPermission,
    hasPermission,

    showNotification: async notification => {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    scheduleNotification: async (notification, fireAtMs) => {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAtMs,
        // An inexact alarm can be late, but needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    cancelNotifications: async ids => {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },

    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
