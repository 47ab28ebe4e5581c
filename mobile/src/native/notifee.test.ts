import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { PermissionsAndroid } from 'react-native';

import { setOperatingSystem } from '../../../test/native/fakes/operatingSystem';
import { createLocalNotifications } from './notifee';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const URL = 'nabura://event/1';
const NOTIFICATION = {
  id: 'event-1',
  channel: { id: 'reminders', name: 'Reminders' },
  title: 'Bring & share <3',
  body: 'Starts at 09:30',
  url: URL,
};

function emitEvent(registerListener, type) {
  const [listener] = registerListener.mock.lastCall;
  listener({ type, detail: { notification: { data: { url: URL } } } });
}

function subscribeToTaps(notifications = createLocalNotifications()) {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', 33, 'granted', 'AUTHORIZED', 'granted'],
  ['android', 33, 'denied', 'DENIED', 'denied'],
  ['android', 33, 'never_ask_again', 'DENIED', 'blocked'],
  ['android', 32, null, 'DENIED', 'blocked'],
  ['ios', 26, null, 'AUTHORIZED', 'granted'],
  ['ios', 26, null, 'DENIED', 'blocked'],
])(
  'on %s %d, the prompt result %s and status %s give %s',
  async (name, version, result, status, expected) => {
    setOperatingSystem(name, version);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createLocalNotifications().requestPermission()).toBe(expected);
  },
);

test('creates the channel that the notification uses', async () => {
  await createLocalNotifications().showNotification(NOTIFICATION);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject(NOTIFICATION.channel);
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('reminders');
});

test.each([
  ['android', 'Bring &amp; share &lt;3'],
  ['ios', 'Bring & share <3'],
])('on %s, passes the title as %s', async (operatingSystem, expectedTitle) => {
  setOperatingSystem(operatingSystem);

  await createLocalNotifications().showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expectedTitle);
});

test('schedules with an alarm that needs no exact-alarm permission', async () => {
  await createLocalNotifications().scheduleNotification(NOTIFICATION, 5000);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('cancels only the given notifications', async () => {
  await createLocalNotifications().cancelNotifications(['event-1', 'event-2']);

  expect(notifee.cancelNotification.mock.calls).toEqual([['event-1'], ['event-2']]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', method => {
  const listener = subscribeToTaps();

  emitEvent(notifee[method], EventType.PRESS);

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('does not report a delivery as a tap', () => {
  const listener = subscribeToTaps();

  emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('delivers a tap that arrived before the subscription', () => {
  const notifications = createLocalNotifications();

  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(subscribeToTaps(notifications)).toHaveBeenCalledWith(URL);
});

test('does not deliver the initial tap again', async () => {
  const notifications = createLocalNotifications();

  emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(await notifications.getInitialUrl()).toBe(URL);
  expect(subscribeToTaps(notifications)).not.toHaveBeenCalled();
});

test('reads the initial URL from the launch notification on Android', async () => {
  setOperatingSystem('android');
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: { url: URL } } });

  expect(await createLocalNotifications().getInitialUrl()).toBe(URL);
});
