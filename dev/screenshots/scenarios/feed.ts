import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Feed',
    login: 'resident',
    run: async ({ t, capture, failRequests, holdRequests, stubEmptyList, tapControl }) => {
      await capture('Feed');

      await tapControl(t('contributions:typeFilters.idea'));
      await capture('Feed, ideas');

      await stubEmptyList('/feed');
      await tapControl(t('contributions:typeFilters.place'));
      await capture('Feed, empty filter');

      await failRequests('/feed');
      await tapControl(t('contributions:typeFilters.report'));
      await capture('Feed, error');

      await holdRequests('/feed');
      await tapControl(t('contributions:typeFilters.building'));
      await capture('Feed, loading');
    },
  },
  {
    name: 'Feed without a project',
    login: 'resident',
    prepare: async ({ stubEmptyList }) => {
      await stubEmptyList('/feed');
      await stubEmptyList('/me/projects');
    },
    run: ({ capture }) => capture('Feed, no project'),
  },
  {
    name: 'Search',
    login: 'resident',
    run: async ({ t, capture, fillField, tapControl, waitForText }) => {
      await tapControl(t('search:title'));
      await capture('Search');

      await fillField(t('search:placeholder'), 'molen');
      await waitForText(t('contributions:list.title'));
      await capture('Search, results');

      await fillField(t('search:placeholder'), 'zeppelin');
      await waitForText(t('search:empty.title'));
      await capture('Search, nothing found');
    },
  },
];
