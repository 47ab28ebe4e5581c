import { SEEDED_INVITE_CODES } from '../../seed/invites';
import { PROJECTS } from '../../seed/projects';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Inviting',
    login: 'organiser',
    run: async ({ t, capture, holdRequests, openLink, tapControl }) => {
      const releaseRequests = await holdRequests('/projects/*/invites');
      await openLink(`nabura://project/${PROJECTS.molenbuurt.id}/invite`);
      await capture('Invite, loading');
      await releaseRequests();
      await capture('Invite');

      await tapControl(t('invites:list.title'));
      await capture('Active invites');
      await openLink(`nabura://project/${PROJECTS.orchard.id}/link`);
      await capture('Permanent link, draft');
    },
  },
  {
    name: 'Using an invite',
    login: 'resident',
    run: async ({ t, capture, fillField, openLink, scanCode, setDeviceState, tapControl }) => {
      await openLink('nabura://invite');
      await capture('Use an invite');

      await tapControl(t('invites:entry.scan'));
      await capture('Scanner');
      await scanCode('https://example.org/menu');
      await capture('Scanner, other code');
      await scanCode(`nabura://invite/${SEEDED_INVITE_CODES.expired}`);
      await capture('Invite no longer valid');

      await setDeviceState({ cameraPermission: 'blocked' });
      await tapControl(t('invites:invalid.changeCode'));
      await tapControl(t('invites:entry.scan'));
      await fillField(t('invites:entry.code'), 'abc');
      await tapControl(t('actions.join'));
      await capture('Use an invite, no camera and short code');

      await setDeviceState({ isOnline: false });
      await fillField(t('invites:entry.code'), SEEDED_INVITE_CODES.valid);
      await tapControl(t('actions.join'));
      await capture('Invite, offline');
    },
  },
];
