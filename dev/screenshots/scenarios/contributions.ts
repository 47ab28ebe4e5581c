import { PROJECTS } from '../../seed/projects';
import { getSeedId } from '../../seed/seedIds';
import { TOAST_DURATION_MS } from '../scenario';
import type { Scenario } from '../scenario';

function buildDetailLink(title: string): string {
  return `nabura://contribution/${getSeedId(title)}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'Detail',
    login: 'resident',
    run: async ({ t, capture, fillField, holdRequests, openLink, scrollToText, tapControl }) => {
      await openLink(buildDetailLink('Lime trees along the Kanaalstraat'));
      await capture('Contribution detail');

      await tapControl(t('photos.numbered', { number: 1, total: 3 }));
      await capture('Photo viewer');
      await tapControl(t('actions.close'));

      await fillField(t('contributions:comments.add'), 'Count me in for the watering rota.');
      await scrollToText(t('contributions:comments.title'));
      await capture('Comments');

      await openLink(buildDetailLink('A contribution that does not exist'));
      await capture('Detail, no longer available');

      await holdRequests('/contributions/*');
      await openLink(buildDetailLink('The humpback bridge'));
      await capture('Detail, loading');
    },
  },
  {
    name: 'Moderation',
    login: 'organiser',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(buildDetailLink('The van that is always on our pavement'));
      await capture('Detail, hidden');

      await openLink(buildDetailLink('Let the verges flower'));
      await tapControl(t('actions.more'));
      await capture('Detail, organiser menu');

      await tapControl(t('contributions:moderation.hide'));
      await tapControl(t('contributions:moderation.reasons.duplicate'));
      await capture('Hide contribution');
    },
  },
  {
    name: 'Form',
    login: 'resident',
    run: async ({ t, capture, fillField, pickPhotos, scrollToText, tapControl }) => {
      await tapControl(t('tabs.Map'));
      await tapControl(t('contributions:form.createTitle'));
      await capture('Create contribution');

      await tapControl(t('contributions:types.building'));
      await tapControl(t('actions.save'));
      await capture('Create, errors');

      await tapControl(t('photos.take'));
      await capture('Camera');
      await tapControl(t('photos.shutter'));
      await pickPhotos(t('photos.choose'), ['garden']);
      await tapControl(t('contributions:types.idea'));
      await fillField(t('contributions:form.title'), 'A front garden for every door');
      await tapControl(t('contributions:themes.greenery'));
      await capture('Create, filled in');

      await scrollToText(t('contributions:form.address'));
      await capture('Create, location');

      await tapControl(t('actions.close'));
      await capture('Create, discard');
    },
  },
  {
    name: 'Form without permissions',
    login: 'resident',
    deviceState: { locationPermission: 'blocked', cameraPermission: 'blocked' },
    prepare: phone => phone.stubEmptyList('/me/contributions'),
    run: async ({ t, capture, fillField, openLink, tapControl }) => {
      await openLink('nabura://me/contributions');
      await capture('My contributions, empty');

      await tapControl(t('contributions:form.createTitle'));
      await fillField(t('contributions:form.title'), 'More benches');
      await capture('Create, camera denied');

      await tapControl(t('actions.save'));
      await capture('Create, pin missing');
    },
  },
  {
    name: 'Pin in a privacy zone',
    // The surveyor has no seeded trace that a zone would trim.
    login: 'surveyor',
    run: async ({
      t,
      advanceClock,
      capture,
      openLink,
      scrollToText,
      tapControl,
      waitUntilIdle,
    }) => {
      await openLink('nabura://privacy-zones');
      await tapControl(t('traces:zones.add'));
      await tapControl(t('actions.save'));
      await tapControl(t('actions.back'));
      await advanceClock(TOAST_DURATION_MS);

      await tapControl(t('tabs.Map'));
      await waitUntilIdle();
      await tapControl(t('contributions:form.createTitle'));
      await scrollToText(t('contributions:form.privacyZoneTitle'));
      await capture('Create, pin in a privacy zone');
    },
  },
  {
    name: 'Lists',
    login: 'resident',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink('nabura://me/discussions');
      await capture('My discussions');

      await openLink(`nabura://project/${PROJECTS.molenbuurt.id}/contributions?sort=likes`);
      await capture('Project contributions');

      await tapControl(`${t('contributions:form.theme')}, ${t('all')}`);
      await capture('Project contributions, theme');
    },
  },
];
