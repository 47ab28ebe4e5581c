import { getSeedId } from '../../seed/seedIds';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Posting offline',
    login: 'resident',
    run: async phone => {
      const { t, capture, fillField, openLink, setDeviceState, tapControl } = phone;
      await openLink('nabura://unsent');
      await capture('Unsent, empty');
      await tapControl(t('actions.back'));

      await tapControl(t('tabs.Map'));
      await tapControl(t('contributions:form.createTitle'));
      await setDeviceState({ isOnline: false });
      await tapControl(t('contributions:types.building'));
      await phone.pickPhotos(t('photos.choose'), ['pumpingHouse']);
      await fillField(t('contributions:form.title'), 'The lock keeper’s house');
      await tapControl(t('actions.save'));
      await capture('Detail, waiting to send');

      await tapControl(t('actions.back'));
      await tapControl(t('tabs.Feed'));
      await capture('Feed, offline');

      await phone.failRequests('/media', 'unsupported_media_type');
      await setDeviceState({ isOnline: true });
      await capture('Feed, upload failed');

      await openLink('nabura://unsent');
      await capture('Unsent');

      await tapControl(t('actions.more'));
      await capture('Unsent, menu');

      await tapControl(t('actions.edit'));
      await capture('Edit contribution');
    },
  },
  {
    name: 'Commenting offline',
    login: 'resident',
    run: async ({ t, capture, fillField, openLink, scrollToText, setDeviceState, tapControl }) => {
      await openLink(`nabura://contribution/${getSeedId('The humpback bridge')}`);
      await fillField(t('contributions:comments.add'), 'My grandparents met on this bridge.');
      await setDeviceState({ isOnline: false });
      await tapControl(t('actions.send'));
      await scrollToText(t('delivery.pending'));
      await capture('Comment, waiting to send');

      await openLink('nabura://unsent');
      await tapControl(t('actions.more'));
      await tapControl(t('actions.edit'));
      await capture('Edit unsent comment');
    },
  },
];
