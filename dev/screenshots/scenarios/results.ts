import { QUESTIONNAIRES } from '../../seed/questionnaires';
import type { Scenario } from '../scenario';

const { square, market, trees, buildings, quay } = QUESTIONNAIRES;

export const scenarios: Scenario[] = [
  {
    name: 'Results',
    login: 'organiser',
    run: async ({ t, capture, openLink, page, scrollToText, tapControl }) => {
      const seeAllLinks = page.getByRole('button', { name: t('actions.seeAll') });

      await openLink(`nabura://questionnaire/${square.id}`);
      await capture('Questionnaire, organiser');
      await tapControl(t('results:title'));
      await capture('Results');
      await scrollToText('Where is crossing hardest?');
      await capture('Scale and map');
      await scrollToText('What should we certainly keep?');
      await capture('Photos and texts');
      await seeAllLinks.last().click();
      await capture('All texts');
      await tapControl(/R-[\dA-F]{8}/);
      await capture('One response');
      await tapControl(t('actions.back'));
      await tapControl(t('actions.back'));
      await seeAllLinks.nth(1).click();
      await capture('All photos');
      await tapControl(t('actions.back'));
      await tapControl(t('results:export.action'));
      await capture('Export');
    },
  },
  {
    name: 'Survey results and states',
    login: 'organiser',
    run: async ({ t, capture, failRequests, holdRequests, openLink, tapControl }) => {
      await openLink(`nabura://questionnaire/${buildings.id}/results`);
      await capture('Survey results');
      await tapControl(new RegExp(t('actions.seeAll')));
      await capture('All responses');
      await tapControl(t('questionnaires:viewModes.map'));
      await capture('All responses on the map');
      await openLink(`nabura://questionnaire/${market.id}/results`);
      await capture('No responses');

      const releaseRequests = await holdRequests('/questionnaires/*/results');
      await openLink(`nabura://questionnaire/${trees.id}/results`);
      await capture('Loading');
      await releaseRequests();
      await failRequests('/questionnaires/*/results');
      await openLink(`nabura://questionnaire/${quay.id}/results`);
      await capture('Error');
    },
  },
  {
    name: 'Published totals',
    login: 'resident',
    run: async ({ capture, openLink }) => {
      await openLink(`nabura://questionnaire/${trees.id}/results`);
      await capture('Published totals, member');
    },
  },
];
