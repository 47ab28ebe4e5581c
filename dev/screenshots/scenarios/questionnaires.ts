import { QUESTIONNAIRES } from '../../seed/questionnaires';
import type { Scenario } from '../scenario';

const { square, market, trees, buildings } = QUESTIONNAIRES;

export const scenarios: Scenario[] = [
  {
    name: 'Answering',
    login: 'resident',
    run: async ({
      t,
      capture,
      fillField,
      openLink,
      pickPhotos,
      stubResponse,
      tapControl,
      waitForText,
    }) => {
      const openNextPage = () => tapControl(t('common:actions.next'));

      await openLink(`nabura://questionnaire/${square.id}`);
      await capture('Introduction');
      await tapControl(t('questionnaires:intro.start'));
      await tapControl('A few times a week');
      await capture('Single choice');
      await openNextPage();
      await tapControl('More shade');
      await tapControl('Places to sit');
      await capture('Multiple choice');
      await openNextPage();
      await openNextPage();
      await tapControl(t('location.locate'));
      await capture('Location');
      await openNextPage();
      await pickPhotos(t('photos.choose'), ['bench', 'mill']);
      await waitForText(t('countOfTotal', { value: 2, total: 5 }));
      await capture('Photo');
      await openNextPage();
      await fillField(t('questionnaires:form.textLabel'), 'The flower stall on Saturdays.');
      await capture('Text');
      await tapControl(t('questionnaires:form.review'));
      await capture('Review, answer missing');
      await tapControl(t('questionnaires:form.submit'));
      await capture('Required question');
      await tapControl('4');
      await capture('Scale');
      await tapControl(t('questionnaires:discard.action'));
      await capture('Discard the draft');
      await tapControl(t('actions.cancel'));
      await tapControl(t('questionnaires:form.review'));
      await stubResponse('/questionnaires/*/responses', {
        id: square.id,
        questionnaireId: square.id,
        answers: {},
        lat: null,
        photoKeys: [],
      });
      await tapControl(t('questionnaires:form.submit'));
      await capture('Thank you');
    },
  },
  {
    name: 'Answering offline',
    login: 'resident',
    run: async ({ t, capture, failRequests, openLink, setDeviceState, tapControl }) => {
      await openLink(`nabura://questionnaire/${square.id}`);
      await tapControl(t('questionnaires:intro.start'));
      await setDeviceState({ isOnline: false });
      for (const answer of ['Every day', 'More shade', '3']) {
        await tapControl(answer);
        await tapControl(t('common:actions.next'));
      }
      await tapControl(t('common:actions.next'));
      await tapControl(t('common:actions.next'));
      await tapControl(t('questionnaires:form.review'));
      await tapControl(t('questionnaires:form.submit'));
      await capture('Thank you, offline');
      await failRequests('/questionnaires/*/responses', 'questionnaire_closed');
      await setDeviceState({ isOnline: true });
      await capture('Thank you, refused');

      await setDeviceState({ isOnline: false });
      await tapControl(t('delivery.failed'));
      await tapControl(t('actions.done'));
      await capture('Answered, waiting to send');

      await failRequests('/questionnaires/*/responses', 'invalid_input');
      await setDeviceState({ isOnline: true });
      await tapControl(t('questionnaires:intro.continue'));
      await capture('Returned draft');
    },
  },
  {
    name: 'Drafts on the Me tab',
    login: 'resident',
    run: async ({ t, capture, failRequests, launchApp, openLink, stubEmptyList, tapControl }) => {
      await openLink(`nabura://questionnaire/${square.id}`);
      await tapControl(t('questionnaires:intro.start'));
      await tapControl('Every day');
      await openLink('nabura://me');
      await capture('Me, with a draft');

      await stubEmptyList('/me/questionnaires');
      await failRequests('/questionnaires/*', 'not_found');
      await launchApp();
      await tapControl(t('tabs.Profile'));
      await capture('Me, draft of a deleted questionnaire');
    },
  },
  {
    name: 'Questionnaire states',
    login: 'resident',
    run: async ({ capture, failRequests, holdRequests, openLink, scrollToText }) => {
      await openLink(`nabura://project/${square.projectId}`);
      await scrollToText(market.title);
      await capture('In the project');
      await openLink(`nabura://questionnaire/${market.id}`);
      await capture('Not open yet');
      await openLink(`nabura://questionnaire/${trees.id}`);
      await capture('Closed and answered');

      const releaseRequests = await holdRequests('/questionnaires/*');
      await openLink(`nabura://questionnaire/${buildings.id}`);
      await capture('Loading');
      await releaseRequests();
      await capture('Survey, seen by a resident');

      await openLink(`nabura://questionnaire/${square.projectId}`);
      await capture('No longer available');
      await failRequests('/questionnaires/*');
      await openLink(`nabura://questionnaire/${buildings.projectId}`);
      await capture('Error');
    },
  },
];
