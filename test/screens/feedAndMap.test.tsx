import { getZoneBoundingBox } from '@nabura/domain/zones';
import { screen, waitFor } from '@testing-library/react-native';

import { DEBOUNCE_DELAY_MS } from '../../mobile/src/hooks/useDebouncedValue';
import { createContribution, likeContribution } from '../factories/contributions';
import { createMember, createProjectWithMember } from '../factories/projects';
import { createResident } from '../factories/users';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { launchAsMember, listPinProperties, postContribution } from '../support/contributionSteps';
import { startEnvironment } from '../support/environment';
import {
  enterText,
  fireMapEvent,
  getMapSource,
  openTab,
  pressButton,
  pressControl,
} from '../support/interactions';

async function createNeighbourhood() {
  const environment = await startEnvironment();
  const { project, organiser, member } = await createProjectWithMember(environment.server);
  const idea = await createContribution(organiser, project, {
    title: 'Café terrace',
    theme: 'culture',
  });
  const report = await createContribution(organiser, project, {
    type: 'report',
    title: 'Broken lamp',
  });
  return { ...environment, project, organiser, member, idea, report };
}

describe('Feed', () => {
  test('filters by type', async () => {
    const { platform, member } = await createNeighbourhood();
    await launchApp(platform, { account: member });

    await pressControl('radio', 'Reports');

    await screen.findByText('Broken lamp');
    expect(screen.queryByText('Café terrace')).toBeNull();
  });

  test('shows "Join a project nearby" above nearby items to a non-member', async () => {
    const { server, platform } = await createNeighbourhood();

    await launchApp(platform, { account: await createResident(server) });

    await screen.findByText('Broken lamp');
    expect(await screen.findByText('Join a project nearby')).toBeOnTheScreen();
  });

  test("holds another user's new item behind the New button", async () => {
    const { organiser, project } = await launchAsMember();

    await createContribution(organiser, project, { title: 'Fresh idea' });
    await screen.findByRole('button', { name: 'New' });
    expect(screen.queryByText('Fresh idea')).toBeNull();

    await pressButton('New');
    expect(await screen.findByText('Fresh idea')).toBeOnTheScreen();
  });

  test('loads after "Try again"', async () => {
    const { platform, member } = await createNeighbourhood();
    platform.network.interceptRequests(({ path }) => (path === '/feed' ? 503 : undefined));
    await launchApp(platform, { account: member });
    await screen.findByText('That didn’t load');
    platform.network.interceptRequests();

    await pressButton('Try again');

    expect(await screen.findByText('Broken lamp')).toBeOnTheScreen();
  });
});

describe('Map', () => {
  test('a tap on a pin opens the contribution', async () => {
    const { platform, member, report } = await createNeighbourhood();
    await launchApp(platform, { account: member, url: 'nabura://map' });
    await pressControl('radio', 'Reports');
    await waitFor(() => expect(listPinProperties('pins')).toHaveLength(1));
    const { data, onFeaturePress } = getMapSource('pins');

    await changeDevice(() => onFeaturePress(data.features[0]));

    expect(await screen.findByRole('heading', { name: report.title })).toBeOnTheScreen();
  });

  test('a popular idea has its own pin with its like count', async () => {
    const { server, platform, project, organiser, member, idea } = await createNeighbourhood();
    const accounts = [organiser, member, await createMember(server, project)];
    await Promise.all(accounts.map(account => likeContribution(account, idea)));

    await launchApp(platform, { account: member, url: 'nabura://map' });

    await waitFor(() =>
      expect(listPinProperties('popular-pins')).toMatchObject([
        { contributionId: idea.id, likeCount: 3 },
      ]),
    );
  });

  test('centres on the project zone without the location permission', async () => {
    const { project } = await launchAsMember({ locationPermission: 'denied' });

    await openTab('Map');

    await waitFor(() =>
      expect(screen.getByTestId('map').props.viewport.bounds).toEqual(
        getZoneBoundingBox(project.zone),
      ),
    );
  });

  test('moves to the first joined project, also after the user has panned', async () => {
    const { server, platform, project } = await createNeighbourhood();
    const account = await createResident(server);
    await launchApp(platform, { account, url: 'nabura://map', locationPermission: 'denied' });
    await fireMapEvent('gestureStart');
    await changeDevice(() => platform.links.emitUrl(`nabura://project/${project.id}`));
    await pressButton('Join');

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByTestId('map').props.viewport.bounds).toEqual(
        getZoneBoundingBox(project.zone),
      ),
    );
  });

  test('shows an unsent contribution as a pin', async () => {
    const { platform } = await launchAsMember();
    await changeDevice(() => platform.network.setOnline(false));
    await postContribution('Place', 'The quiet bench');

    await pressButton('Back');

    expect(listPinProperties('unsent-pins')).toMatchObject([{ type: 'place' }]);
  });
});

test('no request holds a coordinate of the device with more than two decimals', async () => {
  const { platform, member } = await createNeighbourhood();
  platform.location.position = { lat: 52.091234, lng: 5.121234 };
  await launchApp(platform, { account: member });
  await openTab('Projects');

  await openTab('Map');

  await waitFor(() => expect(listPinProperties('pins')).toHaveLength(2));
  expect(JSON.stringify(platform.network.requests.map(({ query }) => query))).not.toMatch(
    /\.\d{3}/,
  );
});

describe('offline cold start', () => {
  async function browseThenRestartOffline() {
    const { platform, member } = await createNeighbourhood();
    await launchApp(platform, { account: member });
    await pressButton(/Broken lamp/);
    await screen.findByText('No comments yet.');
    await pressButton('Back');
    await openTab('Map');
    await waitFor(() => expect(listPinProperties('pins')).toHaveLength(2));

    await changeDevice(() => platform.network.setOnline(false));
    platform.location.position = { lat: 52.097, lng: 5.12 };
    await restartApp(platform);
  }

  test('shows the Feed and an opened detail', async () => {
    await browseThenRestartOffline();

    await pressButton(/Broken lamp/);

    expect(screen.getByText('The quay has no shade in summer.')).toBeOnTheScreen();
  });

  test('shows the pins, also after the device has moved', async () => {
    await browseThenRestartOffline();

    await openTab('Map');

    await waitFor(() => expect(listPinProperties('pins')).toHaveLength(2));
  });

  test('shows the joined projects', async () => {
    await browseThenRestartOffline();

    await openTab('Projects');

    expect(await screen.findByText('Greener Canal Street')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  test.each([
    ['CAFE', 'Café terrace'],
    ['greener', 'Greener Canal Street'],
  ])('a search for "%s" finds "%s"', async (text, expected) => {
    const { clock, platform, member } = await createNeighbourhood();
    await launchApp(platform, { account: member, url: 'nabura://search' });

    await enterText('Ideas, places, streets, projects', text);
    await changeDevice(() => clock.advanceTime(DEBOUNCE_DELAY_MS));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("filters a project's contributions by theme", async () => {
    const { platform, project, member } = await createNeighbourhood();
    await launchApp(platform, {
      account: member,
      url: `nabura://project/${project.id}/contributions`,
    });

    await pressButton('Theme, All');
    await pressControl('radio', 'Culture');

    await screen.findByText('Café terrace');
    expect(screen.queryByText('Broken lamp')).toBeNull();
  });
});
