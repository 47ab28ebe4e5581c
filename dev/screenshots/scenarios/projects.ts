import { PROJECTS } from '../../seed/projects';
import type { Scenario } from '../scenario';

const { molenbuurt, playStreets, stationSquare } = PROJECTS;

export const scenarios: Scenario[] = [
  {
    name: 'Projects tab and people',
    login: 'resident',
    run: async ({ t, capture, page, scrollToText, stubEmptyList, tapControl }) => {
      await tapControl(t('tabs.Projects'));
      await capture('Projects');

      await tapControl(t('projects:form.create'));
      await capture('Projects, not an organiser');
      await tapControl(t('actions.notNow'));

      await page.getByRole('searchbox').fill('st');
      await page
        .getByRole('heading', { name: t('projects:list.joined') })
        .waitFor({ state: 'hidden' });
      await capture('Projects, search');
      await page.getByRole('searchbox').fill('lighthouse');
      await scrollToText(t('projects:list.noMatchTitle'));
      await capture('Projects, no match');
      await tapControl(t('actions.clear'));

      await scrollToText(t('people:discoverability.label'));
      await capture('Projects, people nearby');
      await tapControl(t('actions.seeAll'));
      await capture('People nearby');
      await tapControl('Sanne Visser');
      await capture('Person');

      await tapControl(t('actions.back'));
      await stubEmptyList('/users/*/contributions');
      await tapControl('Sanne Visser');
      await capture('Person, no contributions');
    },
  },
  {
    name: 'Projects tab without location',
    login: 'resident',
    deviceState: { locationPermission: 'blocked' },
    prepare: ({ stubEmptyList }) => stubEmptyList('/me/projects'),
    run: async ({ t, capture, openLink, tapControl }) => {
      await tapControl(t('tabs.Projects'));
      await capture('Projects, no location');
      await openLink('nabura://people');
      await capture('People nearby, no location');
    },
  },
  {
    name: 'Projects tab, loading, error and empty',
    login: 'resident',
    prepare: ({ stubEmptyList }) =>
      Promise.all([stubEmptyList('/me/projects'), stubEmptyList('/users/nearby')]),
    run: async phone => {
      const { t, capture, failRequests, holdRequests, stubEmptyList, tapControl } = phone;
      await failRequests('/projects');
      await tapControl(t('tabs.Projects'));
      await capture('Projects, error');

      await holdRequests('/projects');
      await tapControl(t('actions.tryAgain'));
      await capture('Projects, loading');

      await stubEmptyList('/projects');
      await phone.launchApp();
      await tapControl(t('tabs.Projects'));
      await capture('Projects, empty');
      await phone.openLink('nabura://people');
      await capture('People nearby, empty');
    },
  },
  {
    name: 'Project detail',
    login: 'resident',
    run: async ({ t, capture, openLink, scrollToText, setDeviceState, tapControl }) => {
      await openLink(`nabura://project/${stationSquare.id}`);
      await capture('Project, not joined');
      await openLink(`nabura://project/${playStreets.id}`);
      await capture('Project, closed');
      await openLink(`nabura://project/${PROJECTS.orchard.id}`);
      await capture('Project, not available');

      await openLink(`nabura://project/${molenbuurt.id}`);
      await capture('Project, joined');
      await setDeviceState({ isOnline: false });
      await capture('Project, offline');
      await scrollToText(t('projects:leave.action'));
      await capture('Project, scrolled');
      await tapControl(t('projects:leave.action'));
      await capture('Project, leave');
    },
  },
  {
    name: 'Project detail, banned',
    login: 'resident',
    run: async ({ capture, openLink, stubResponse }) => {
      const counts = { memberCount: 12, contributionCount: 4, completedCount: 0 };
      const project = { ...stationSquare, ...counts, role: null, isBanned: true };
      await stubResponse(`/projects/${project.id}`, project);
      await openLink(`nabura://project/${project.id}`);
      await capture('Project, banned');
    },
  },
];
