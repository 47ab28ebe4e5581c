import { DAY_MS } from '@nabura/domain/time';

import { LANDMARKS } from '../../neighbourhood/landmarks';
import { EVENTS } from '../../seed/activities';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Updates',
    login: 'resident',
    deviceState: { notificationPermission: 'granted' },
    prepare: phone => phone.stubResponse('/me/notifications/read-marker', {}),
    run: async ({ t, capture, page, tapControl }) => {
      await capture('Unread badge');
      await tapControl(t('notifications:title'));
      await capture('Updates');
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 1400);
      await capture('Updates, earlier');
    },
  },
  {
    name: 'Updates states',
    login: 'resident',
    run: async ({ t, capture, failRequests, openLink, stubEmptyList, tapControl }) => {
      await failRequests('/me/notifications');
      await openLink('nabura://updates');
      await capture('Updates, error');

      await stubEmptyList('/me/notifications');
      await tapControl(t('actions.tryAgain'));
      await capture('Updates, empty, without permission');
    },
  },
  {
    name: 'Zone alert',
    login: 'resident',
    deviceState: { notificationPermission: 'granted' },
    run: async ({ t, capture, setDeviceState, waitForText }) => {
      await waitForText(EVENTS.breakfast.title);
      await setDeviceState({ position: LANDMARKS.sportsGround });
      await waitForText(t('notifications:zoneAlert.body'));
      await capture('Zone alert');
    },
  },
  {
    name: 'Reminder',
    login: 'resident',
    deviceState: { notificationPermission: 'granted' },
    run: async ({ advanceClock, capture, waitForText }) => {
      await waitForText(EVENTS.breakfast.title);
      await advanceClock(2 * DAY_MS);
      await waitForText(EVENTS.planting.title);
      await capture('Reminder');
    },
  },
];
