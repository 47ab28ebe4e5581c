import { DAY_MS } from '@nabura/domain/time';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildZone,
  createMember,
  createProject,
  createProjectWithMember,
  PROJECT_CENTER,
} from '../factories/projects';
import { movePosition } from '../factories/traces';
import { changeDevice, launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { createResident } from '../factories/users';
import { pressButton } from '../support/interactions';

const ZONE_WITH_HOLE = {
  type: 'Polygon',
  coordinates: [...buildZone().coordinates, ...buildZone(PROJECT_CENTER, 0.002).coordinates],
};
const IN_HOLE = PROJECT_CENTER;
const INSIDE = movePosition(PROJECT_CENTER, 600);
const OUTSIDE = movePosition(PROJECT_CENTER, 2000);
const ALERT_TITLE = 'You’re in the area of Greener Canal Street';

async function launchOutsideZone({ permission = 'granted', ...profile } = {}) {
  const { server, platform, clock } = await startEnvironment();
  const { project } = await createProject(server, { zone: ZONE_WITH_HOLE });
  const account = await createMember(server, project, profile);
  platform.location.position = movePosition(PROJECT_CENTER, 9000);
  platform.notifications.permission.status = permission;

  // From this distance, the list shows the project only once the joined projects have loaded.
  await launchApp(platform, { account, url: 'nabura://projects' });
  await screen.findByText(project.title);
  return { platform, clock };
}

async function moveDevice(platform, ...positions) {
  for (const position of positions) {
    await changeDevice(() => platform.location.emitSample(position));
  }
}

test('alerts once when the user enters the zone twice on one day', async () => {
  const { platform } = await launchOutsideZone();

  await moveDevice(platform, INSIDE, OUTSIDE, INSIDE);

  expect(platform.notifications.shown).toMatchObject([{ title: ALERT_TITLE }]);
});

test('remembers the alert across a restart until the next day', async () => {
  const { platform, clock } = await launchOutsideZone();
  await moveDevice(platform, INSIDE);

  await restartApp(platform);
  await moveDevice(platform, OUTSIDE, INSIDE);
  expect(platform.notifications.shown).toHaveLength(1);

  await changeDevice(() => clock.advanceTime(DAY_MS));
  await moveDevice(platform, OUTSIDE, INSIDE);
  expect(platform.notifications.shown).toHaveLength(2);
});

test.each([
  ['outside', OUTSIDE, 1],
  ['inside', INSIDE, 0],
])(
  'counts the alerts in the zone after joining from %s',
  async (_side, position, expectedCount) => {
    const { server, platform } = await startEnvironment();
    const { project } = await createProject(server, { zone: ZONE_WITH_HOLE });
    platform.location.position = position;
    platform.notifications.permission.status = 'granted';
    await launchApp(platform, { account: await createResident(server), url: 'nabura://projects' });
    await pressButton(project.title);
    await pressButton('Join');
    await pressButton('Back');
    await screen.findByText('Your projects');

    await moveDevice(platform, movePosition(INSIDE, 50));

    expect(platform.notifications.shown).toHaveLength(expectedCount);
  },
);

test.each([
  ['in a hole of the zone', IN_HOLE],
  ['with an accuracy of 1 km', { ...INSIDE, accuracyM: 1000 }],
])('does not count a position %s as an entry', async (_description, position) => {
  const { platform } = await launchOutsideZone();

  await moveDevice(platform, position);
  expect(platform.notifications.shown).toEqual([]);

  await moveDevice(platform, INSIDE);
  expect(platform.notifications.shown).toHaveLength(1);
});

test('does not alert a user who has muted zone alerts', async () => {
  const { platform } = await launchOutsideZone({ mutedNotificationCategories: ['zoneAlerts'] });

  await moveDevice(platform, INSIDE);

  expect(platform.notifications.shown).toEqual([]);
});

test('shows a toast instead of prompting for the permission', async () => {
  const { platform } = await launchOutsideZone({ permission: 'undetermined' });

  await moveDevice(platform, INSIDE);

  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  expect(platform.notifications.permission.promptCount).toBe(0);
});

describe('a joined zone that the list simplifies', () => {
  /** Enters repeatedly, since the zone is watched only once it has been downloaded. */
  function enterUntilAlerted(platform, position, expectedAlertCount) {
    return waitFor(async () => {
      await changeDevice(() => platform.location.emitSample({ lat: 50, lng: 4 }));
      await changeDevice(() => platform.location.emitSample(position));
      expect(platform.notifications.shown).toHaveLength(expectedAlertCount);
    });
  }

  /** Lists the zone as a small square, and enters the exact zone outside that square. */
  async function enterExactZone() {
    const environment = await startEnvironment();
    const context = { ...environment, ...(await createProjectWithMember(environment.server)) };
    const { server, platform, member } = context;
    const { projects } = server.dependencies.repositories;
    const { listJoined } = projects;
    const simplification = { zone: buildZone(PROJECT_CENTER, 0.001), isZoneSimplified: true };
    projects.listJoined = async (...args) =>
      (await listJoined(...args)).map(project => ({ ...project, ...simplification }));
    platform.notifications.permission.status = 'granted';

    await launchApp(platform, { account: member, url: 'nabura://projects' });
    await screen.findByText('Your projects');
    await enterUntilAlerted(platform, { ...PROJECT_CENTER, lat: 52.095 }, 1);
    return context;
  }

  test('is not downloaded again after a restart', async () => {
    const { server, platform } = await enterExactZone();
    const findById = jest.spyOn(server.dependencies.repositories.projects, 'findById');
    server.tables.projects[0].title = 'Renamed project';

    await restartApp(platform, { url: 'nabura://projects' });

    await screen.findByText('Renamed project');
    expect(findById).not.toHaveBeenCalled();
  });

  test('triggers the zone alert with its new outline after an edit', async () => {
    const { platform, clock, project, organiser } = await enterExactZone();
    const position = { lat: 52.2, lng: 5.3 };
    await changeDevice(() => platform.network.setOnline(false));
    await changeDevice(() => clock.advanceTime(DAY_MS));

    await organiser.client.patch(`/projects/${project.id}`, { zone: buildZone(position) });
    await changeDevice(() => platform.network.setOnline(true));

    await enterUntilAlerted(platform, position, 2);
    expect(platform.notifications.shown[1].title).toContain(project.title);
  });
});
