import { PROJECTS } from '../../seed/projects';
import { getSeedId } from '../../seed/seedIds';
import type { Scenario } from '../scenario';

const PROJECT_URL = `nabura://project/${PROJECTS.molenbuurt.id}`;
const REPORT_URL = `nabura://contribution/${getSeedId('Street light out in the underpass')}`;

export const scenarios: Scenario[] = [
  {
    name: 'Overview and queue',
    login: 'organiser',
    run: async ({ t, capture, openLink, scrollToText, tapControl }) => {
      await openLink(`${PROJECT_URL}/overview`);
      await capture('Overview');
      await scrollToText(t('moderation:overview.activity'));
      await capture('Overview, activity');
      await scrollToText(t('moderation:overview.topIdeas'));
      await capture('Overview, ideas');

      await tapControl(t('moderation:overview.awaitingModeration.title'));
      await capture('Queue');
      await tapControl(t('moderation:queue.ban'));
      await capture('Queue, ban');
      await tapControl(t('actions.cancel'));

      await tapControl(t('moderation:queue.lists.hidden'));
      await capture('Hidden');
    },
  },
  {
    name: 'Official reply',
    login: 'organiser',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(REPORT_URL);
      await tapControl(t('contributions:detail.replyOfficially'));
      await capture('Official reply');

      await tapControl(t('contributions:reviewStatuses.completed'));
      await tapControl(t('moderation:review.publish'));
      await capture('Official reply, incomplete');
    },
  },
  {
    name: 'Flag',
    login: 'resident',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink(REPORT_URL);
      await tapControl(t('actions.more'));
      await tapControl(t('contributions:moderation.flag'));
      await capture('Flag');

      await tapControl(t('actions.send'));
      await capture('Flag, no reason');
    },
  },
  {
    name: 'Overview and queue, other states',
    login: 'organiser',
    run: async ({ t, capture, failRequests, holdRequests, openLink, tapControl }) => {
      const releaseRequests = await holdRequests('/projects/*/overview');
      await openLink(`nabura://project/${PROJECTS.orchard.id}/overview`);
      await capture('Overview, loading');
      await releaseRequests();
      await capture('Overview, new project');

      await tapControl(t('moderation:overview.awaitingModeration.title'));
      await capture('Queue, empty');

      const restoreRequests = await failRequests('/projects/*/hidden-content');
      await tapControl(t('moderation:queue.lists.hidden'));
      await capture('Hidden, error');
      await restoreRequests();
      await tapControl(t('actions.tryAgain'));
      await capture('Hidden, empty');
    },
  },
];
