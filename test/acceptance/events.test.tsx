import { screen, waitFor } from '@testing-library/react-native';

import { createProjectWithEvent, sendRsvp } from '../factories/activities';
import { readAllIds } from '../factories/contributions';
import { createProject } from '../factories/projects';
import { fillNewEvent, pickDateTime } from '../support/activitySteps';
import { launchApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { pressButton, pressControl } from '../support/interactions';

test('check 9: answering "going" lists the user and raises the going count by 1', async () => {
  const { server, platform } = await startEnvironment();
  const { organiser, member, event, path } = await createProjectWithEvent(server);
  await sendRsvp(organiser, event);
  await launchApp(platform, { account: member });
  await pressButton(/Street breakfast/);
  await screen.findByText('Olga Smit');
  expect(screen.getAllByText('1 going')[0]).toBeOnTheScreen();

  await pressControl('radio', 'Going');

  expect(await screen.findByText('Robin Visser · You')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readAllIds(organiser, `${path}/attendees`)).toContain(member.user.id),
  );
  expect(screen.getAllByText('2 going')[0]).toBeOnTheScreen();
});

test.each([
  {
    date: '2027-03-28',
    expectedPeriod: { startsAt: '2027-03-27T23:15:00.000Z', endsAt: '2027-03-28T02:00:00.000Z' },
    expectedDate: /^Sunday,? 28 March$/,
    expectedCard: /^Mar28Night walkSun 00:15–04:00/,
  },
  {
    date: '2027-10-31',
    expectedPeriod: { startsAt: '2027-10-30T22:15:00.000Z', endsAt: '2027-10-31T03:00:00.000Z' },
    expectedDate: /^Sunday,? 31 October$/,
    expectedCard: /^Oct31Night walkSun 00:15–04:00/,
  },
])(
  'an event across the clock change of $date keeps its date and times',
  async ({ date, expectedPeriod, expectedDate, expectedCard }) => {
    const { server, platform } = await startEnvironment();
    const { project, organiser } = await createProject(server);
    await launchApp(platform, {
      account: organiser,
      url: `nabura://events?projectId=${project.id}`,
    });

    await fillNewEvent('Night walk');
    await pickDateTime(platform, 'Starts', `${date}T00:15`);
    await pickDateTime(platform, 'Ends', `${date}T04:00`);
    await pressButton('Publish');

    expect(await screen.findByText(expectedDate)).toBeOnTheScreen();
    expect(screen.getByText('00:15–04:00')).toBeOnTheScreen();
    expect(server.tables.events).toMatchObject([expectedPeriod]);

    for (const screenTitle of ['Events', 'Around you']) {
      await pressButton('Back');
      await screen.findByRole('heading', { name: screenTitle });
      expect(await screen.findByRole('button', { name: /Night walk/ })).toHaveTextContent(
        expectedCard,
      );
    }
  },
);
