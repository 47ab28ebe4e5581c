import { DAY_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import { DEBOUNCE_DELAY_MS } from '../../mobile/src/hooks/useDebouncedValue';
import { readBody } from '../factories/clients';
import { createContribution, readAllIds } from '../factories/contributions';
import {
  banPerson,
  buildZone,
  createProject,
  createProjectWithMember,
  PROJECT_CENTER,
} from '../factories/projects';
import { createResident } from '../factories/users';
import { changeDevice, launchApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl, toggleSwitch } from '../support/interactions';
import {
  buildPeriod,
  createProjectWithChallenge,
  createProjectWithEvent,
} from '../factories/activities';
import { createQuestionnaire } from '../factories/questionnaires';

const DISTANT_PROJECT = { title: 'Cité Fleurie', zone: buildZone({ lat: 48.8, lng: 2.3 }) };

async function startWithProject(overrides = {}) {
  const environment = await startEnvironment();
  const accounts = await createProjectWithMember(environment.server, overrides);
  const visitor = await createResident(environment.server, { displayName: 'Vera Gast' });
  return { ...environment, ...accounts, visitor, url: `nabura://project/${accounts.project.id}` };
}

async function openProjectsTabAt(platform, account, position) {
  await launchApp(platform, { account, url: 'nabura://projects' });
  await screen.findByText('People nearby');
  await changeDevice(() => platform.location.emitSample(position));
}

describe('the Projects tab', () => {
  test('lists a nearby project with the distance to its zone', async () => {
    const { platform, visitor } = await startWithProject();

    await openProjectsTabAt(platform, visitor, { ...PROJECT_CENTER, lat: 52.11 });

    expect(await screen.findByText('2 neighbours · 1.1 km')).toBeOnTheScreen();
  });

  test('lists a joined project once', async () => {
    const { platform, project, member } = await startWithProject();

    await openProjectsTabAt(platform, member, PROJECT_CENTER);

    await screen.findByText('No other projects here');
    expect(await screen.findAllByText(project.title)).toHaveLength(1);
  });

  test('loads the joined projects too on "Try again"', async () => {
    const { platform, project, member } = await startWithProject();
    platform.network.interceptRequests(() => 503);
    await launchApp(platform, { account: member, url: 'nabura://projects' });
    await screen.findByText('That didn’t load');
    platform.network.interceptRequests(() => undefined);

    await pressButton('Try again');

    expect(await screen.findByText(project.title)).toBeOnTheScreen();
  });

  test('finds a project by name without the location permission', async () => {
    const { server, platform, clock, project, visitor } = await startWithProject();
    await createProject(server, DISTANT_PROJECT);
    await launchApp(platform, {
      account: visitor,
      url: 'nabura://projects',
      locationPermission: 'blocked',
    });

    await enterText('Search by name', 'cite');
    await changeDevice(() => clock.advanceTime(DEBOUNCE_DELAY_MS));

    expect(await screen.findByText(DISTANT_PROJECT.title)).toBeOnTheScreen();
    expect(screen.queryByText(project.title)).toBeNull();
  });

  test('points a resident who wants to create a project to support', async () => {
    const { platform, visitor } = await startWithProject();
    await launchApp(platform, { account: visitor, url: 'nabura://projects' });

    await pressButton('Create project');

    expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  });

  test('leads from a person nearby to their contributions', async () => {
    const { platform, project, member, visitor } = await startWithProject();
    await member.client.patch('/me', { isDiscoverable: true });
    await createContribution(member, project, { title: 'A bench by the lock' });
    await openProjectsTabAt(platform, visitor, PROJECT_CENTER);

    await pressButton('Robin');

    expect(await screen.findByText('A bench by the lock')).toBeOnTheScreen();
  });

  test('saves "Let neighbours find me"', async () => {
    const { platform, member } = await startWithProject();
    await launchApp(platform, { account: member, url: 'nabura://projects' });

    await toggleSwitch('Let neighbours find me');

    await waitFor(async () =>
      expect(await readBody(member.client.get('/me'))).toMatchObject({ isDiscoverable: true }),
    );
  });
});

describe('Project detail', () => {
  test('loads its contributions on "Try again"', async () => {
    const { platform, project, member, url } = await startWithProject();
    await createContribution(member, project, { title: 'A bench by the lock' });
    const contributionsPath = `/projects/${project.id}/contributions`;
    platform.network.interceptRequests(({ path }) =>
      path === contributionsPath ? 503 : undefined,
    );
    await launchApp(platform, { account: member, url });
    await screen.findByText('That didn’t load');
    platform.network.interceptRequests();

    await pressButton('Try again');

    expect(await screen.findByText('A bench by the lock')).toBeOnTheScreen();
  });

  test('joins the project', async () => {
    const { platform, project, visitor, url } = await startWithProject();
    await launchApp(platform, { account: visitor, url });

    await pressButton('Join');

    await screen.findByRole('button', { name: 'Contribute' });
    expect(await readAllIds(visitor, '/me/projects')).toEqual([project.id]);
  });

  test('leaves the project after a confirmation', async () => {
    const { platform, member, url } = await startWithProject();
    await launchApp(platform, { account: member, url });

    await pressButton('Leave project');
    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  test('tells the last organiser why they cannot leave', async () => {
    const { platform, organiser, url } = await startWithProject();
    await launchApp(platform, { account: organiser, url });

    await pressButton('More options');
    await pressButton('Leave project');
    await pressButton('Leave');

    expect(await screen.findByText(/^A project needs an organiser/)).toBeOnTheScreen();
  });

  test('offers no Join in a closed project', async () => {
    const { platform, visitor, url } = await startWithProject({ status: 'closed' });

    await launchApp(platform, { account: visitor, url });

    await screen.findByText('This project is closed');
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('offers no Join to a banned person', async () => {
    const { platform, project, organiser, member, url } = await startWithProject();
    await banPerson(organiser, project, member);

    await launchApp(platform, { account: member, url });

    await screen.findByText('You can’t take part in this project');
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('shows a past event when none is coming up', async () => {
    const { server, platform } = await startEnvironment();
    const { project, member, event } = await createProjectWithEvent(
      server,
      buildPeriod(server, -DAY_MS),
    );

    await launchApp(platform, { account: member, url: `nabura://project/${project.id}` });

    expect(await screen.findByText(event.title)).toBeOnTheScreen();
  });

  test('shows an ended challenge when none is open', async () => {
    const { server, platform } = await startEnvironment();
    const { project, member, challenge } = await createProjectWithChallenge(
      server,
      buildPeriod(server, -DAY_MS),
    );

    await launchApp(platform, { account: member, url: `nabura://project/${project.id}` });

    expect(await screen.findByText(challenge.title)).toBeOnTheScreen();
  });

  test('opens offline for a joined project that was never opened', async () => {
    const { platform, project, member } = await startWithProject();
    await launchApp(platform, { account: member, url: 'nabura://projects' });
    await screen.findByText(project.title);
    await changeDevice(() => platform.network.setOnline(false));

    await pressButton(new RegExp(project.title));

    expect(await screen.findByText(project.description)).toBeOnTheScreen();
  });
});

test('"Manage project" leads to the results of a questionnaire', async () => {
  const { server, platform } = await startEnvironment();
  const { project, organiser } = await createQuestionnaire(server);
  await launchApp(platform, { account: organiser, url: `nabura://project/${project.id}/manage` });

  await pressButton(/0.responses/);

  expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
});

describe('Members', () => {
  async function openMemberMenu(name, overrides = {}) {
    const { platform, organiser, url } = await startWithProject(overrides);
    await launchApp(platform, { account: organiser, url: `${url}/members` });
    await pressButton(name);
  }

  test('is refused to a member', async () => {
    const { platform, member, url } = await startWithProject();

    await launchApp(platform, { account: member, url: `${url}/members` });

    expect(await screen.findByText('Not open to you')).toBeOnTheScreen();
  });

  test('changes a role', async () => {
    await openMemberMenu(/Robin Visser/, { isProfessional: true });

    await pressButton('Change role');
    await pressControl('radio', /^Surveyor/);

    expect(await screen.findByText('Surveyor')).toBeOnTheScreen();
  });

  test('removes a member', async () => {
    await openMemberMenu(/Robin Visser/);

    await pressButton('Remove from project');
    await pressButton('Remove from project');

    await screen.findByText('Robin Visser was removed');
    await waitFor(() => expect(screen.queryByText('Robin Visser')).not.toBeOnTheScreen());
  });

  test('lifts a ban', async () => {
    await openMemberMenu(/Robin Visser/);
    await pressButton('Ban from project');
    await pressButton('Ban from project');
    await screen.findByText('Robin Visser is banned');

    await pressControl('radio', 'Banned');
    await pressButton(/^Banned on/);
    await pressButton('Lift ban');

    expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
  });
});
