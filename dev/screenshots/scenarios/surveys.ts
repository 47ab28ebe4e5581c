import { getStreetPosition } from '../../neighbourhood/streets';
import { QUESTIONNAIRES } from '../../seed/questionnaires';
import { TOAST_DURATION_MS } from '../scenario';
import type { Scenario } from '../scenario';

const { buildings, quay } = QUESTIONNAIRES;

export const scenarios: Scenario[] = [
  {
    name: 'Survey in the field',
    login: 'surveyor',
    deviceState: { position: getStreetPosition('Touwslagerij', -1.8) },
    run: async phone => {
      const { t, advanceClock, capture, fillField, setDeviceState, tapControl } = phone;

      async function answerQuestions(address: string) {
        await tapControl(t('common:actions.next'));
        await fillField(t('questionnaires:form.textLabel'), address);
        for (const answer of ['Homes', '4', 'Gable']) {
          await tapControl(t('common:actions.next'));
          await tapControl(answer);
        }
        await tapControl(t('questionnaires:form.review'));
      }

      await phone.openLink(`nabura://questionnaire/${buildings.id}`);
      await capture('Own responses');
      await tapControl(t('questionnaires:survey.newResponse'));
      await phone.pickPhotos(t('photos.choose'), ['warehouse', 'facade', 'street']);
      await capture('Location and photos');
      await answerQuestions('Touwslagerij 11');
      await capture('Review');

      await phone.failRequests('/questionnaires/*/responses', 'payload_too_large');
      await setDeviceState({ position: getStreetPosition('Touwslagerij', 0.2) });
      await tapControl(t('questionnaires:form.submitAndStartNext'));
      await capture('Next response');
      await setDeviceState({ isOnline: false });
      await answerQuestions('Touwslagerij 23');
      await tapControl(t('questionnaires:form.submit'));
      await setDeviceState({ position: getStreetPosition('Touwslagerij', 2) });
      await advanceClock(TOAST_DURATION_MS);
      await capture('Upload states');
      await tapControl(t('questionnaires:viewModes.map'));
      await capture('Upload states on the map');
      await tapControl(t('questionnaires:viewModes.list'));
      await tapControl('Touwslagerij 11');
      await capture('Failed response');
    },
  },
  {
    name: 'Survey first opened offline',
    login: 'surveyor',
    run: async ({ t, capture, launchApp, scrollToText, setDeviceState, tapControl }) => {
      await tapControl(t('tabs.Traces'));
      await tapControl(t('traces:zones.title'));
      await tapControl(t('traces:zones.add'));
      await tapControl(t('actions.save'));
      await tapControl(t('actions.back'));
      await setDeviceState({ isOnline: false, locationSignal: 'weak' });
      await launchApp();

      await tapControl(t('tabs.Profile'));
      await capture('Me, with surveys');
      await tapControl(buildings.title);
      await capture('Earlier responses, offline');
      await tapControl(t('questionnaires:survey.newResponse'));
      await scrollToText(t('questionnaires:form.privacyZone'));
      await capture('Rough position in a privacy zone');
    },
  },
  {
    name: 'Survey without location permission',
    login: 'surveyor',
    deviceState: { locationPermission: 'blocked' },
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(`nabura://questionnaire/${quay.id}`);
      await capture('No responses yet');
      await tapControl(t('questionnaires:survey.newResponse'));
      await tapControl(t('common:actions.next'));
      await tapControl('Cracks');
      await tapControl(t('questionnaires:form.review'));
      await tapControl(t('questionnaires:form.submit'));
      await capture('Pin needed');
      await tapControl(t('actions.close'));
      await capture('Draft');
    },
  },
];
