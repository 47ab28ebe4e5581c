import type { RealtimeEvent } from '@nabura/domain/realtime';

import { PROJECTS } from '../../seed/projects';
import { getSeedId } from '../../seed/seedIds';
import type { Scenario } from '../scenario';

const NEW_ITEM_EVENT: RealtimeEvent = {
  type: 'feed.item',
  projectId: PROJECTS.molenbuurt.id,
  itemId: getSeedId('A new idea'),
  itemType: 'idea',
  authorId: getSeedId('Its author'),
};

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
    name: 'Feed with a new item',
    login: 'resident',
    prepare: ({ page }) =>
      page.routeWebSocket('**/ws', socket =>
        socket.onMessage(() => socket.send(JSON.stringify(NEW_ITEM_EVENT))),
      ),
    run: async ({ t, capture, setDeviceState, waitForText }) => {
      // Reconnects the socket, so that the event arrives while the Feed is mounted.
      await setDeviceState({ isOnline: false });
      await setDeviceState({ isOnline: true });
      await waitForText(new RegExp(`^${t('feed:newItems')}$`));
      await capture('Feed, new item');
    },
  },
  {
    name: 'Crash',
    login: 'resident',
    prepare: ({ stubResponse }) =>
      stubResponse('/feed', { items: [{ id: 'malformed', type: 'idea' }], nextCursor: null }),
    run: async ({ t, capture, errors, waitForText }) => {
      await waitForText(t('crash.title'));
      await capture('Crash');

      // React logs the expected render error.
      errors.length = 0;
    },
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
