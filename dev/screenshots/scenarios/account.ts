import { SECOND_MS } from '@nabura/domain/time';

import { PEOPLE } from '../../seed/people';
import { getSeedId } from '../../seed/seedIds';
import type { Scenario } from '../scenario';

const BLOCKED_PEOPLE = [PEOPLE.pieter, PEOPLE.annemarie].map(({ displayName }) => ({
  id: getSeedId(displayName),
  displayName,
  avatarUrl: null,
}));

export const scenarios: Scenario[] = [
  {
    name: 'Me and Settings',
    login: 'resident',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await openLink('nabura://me');
      await capture('Me');
      await scrollToText(t('settings:summary'));
      await capture('Me, end');

      await tapControl(t('settings:title'));
      await capture('Settings');
      await scrollToText(t('settings:signOut.label'));
      await capture('Settings, end');

      await tapControl(t('profile:edit'));
      await capture('Edit profile');
      await tapControl(t('actions.close'));

      await tapControl(t('settings:notifications.title'));
      await capture('Notification settings');
      await tapControl(t('actions.back'));

      await tapControl(t('settings:about.title'));
      await capture('About');
      await tapControl(t('settings:licenses.title'));
      await capture('Licences');
      await tapControl('@babel/runtime');
      await capture('One licence');
    },
  },
  {
    name: 'Me, other states',
    login: 'resident',
    run: async phone => {
      const { t, capture, failRequests, holdRequests, openLink, stubEmptyList, tapControl } = phone;

      await holdRequests('/me/contributions');
      await failRequests('/me/discussions');
      await openLink('nabura://me');
      await capture('Me, loading and error');

      for (const path of ['/me/contributions', '/me/discussions', '/me/events', '/me/challenges']) {
        await stubEmptyList(path);
      }
      await phone.launchApp();
      await tapControl(t('tabs.Profile'));
      await capture('Me, empty');
    },
  },
  {
    name: 'Support and sign-out',
    login: 'resident',
    run: async phone => {
      const { t, capture, failRequests, fillField, openLink, setDeviceState, tapControl } = phone;

      await openLink('nabura://me');
      await tapControl(t('settings:title'));
      await tapControl(t('settings:support.title'));
      await capture('Contact support');

      await setDeviceState({ isOnline: false });
      await fillField(t('settings:support.body'), 'How do I start a project for our street?');
      await tapControl(t('actions.send'));
      await phone.waitForText(t('delivery.queued'));
      await phone.advanceClock(5 * SECOND_MS);
      await tapControl(t('settings:signOut.label'));
      await capture('Sign out with an unsent item');

      await tapControl(t('actions.cancel'));
      await tapControl(t('actions.back'));
      await capture('Me, offline with an unsent item');

      await failRequests('/support-messages', 'invalid_input');
      await setDeviceState({ isOnline: true });
      await capture('Me, failed item');
    },
  },
  {
    name: 'Account blocking',
    login: 'resident',
    run: async ({ t, capture, openLink, stubResponse, tapControl }) => {
      await openLink('nabura://settings');
      await tapControl(t('moderation:block.title'));
      await capture('Blocked people, empty');

      await tapControl(t('actions.back'));
      await stubResponse('/me/blocks', { items: BLOCKED_PEOPLE, nextCursor: null });
      await tapControl(t('moderation:block.title'));
      await capture('Blocked people');

      await openLink(`nabura://contribution/${getSeedId('The cycle path floods after rain')}`);
      await tapControl(PEOPLE.jonas.displayName);
      await capture('Profile of a neighbour');
      await tapControl(t('actions.more'));
      await tapControl(t('moderation:block.action'));
      await capture('Block, confirmation');
    },
  },
  {
    name: 'Account deletion',
    login: 'organiser',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await openLink('nabura://settings');
      await tapControl(t('settings:deletion.title'));
      await capture('Delete account, organiser');

      await tapControl(t('settings:deletion.includeContent'));
      await scrollToText(t('settings:download.label'));
      await capture('Delete account, with content');
      await tapControl(t('settings:deletion.title'));
      await capture('Delete account, confirmation');
    },
  },
];
