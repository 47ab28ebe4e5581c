import { screen, waitFor } from '@testing-library/react-native';

import { createProjectWithChallenge, joinChallenge } from '../factories/activities';
import { createContribution } from '../factories/contributions';
import { createProject } from '../factories/projects';
import { createTrace } from '../factories/traces';
import { createResident } from '../factories/users';
import { launchApp, restartApp } from '../support/app';
import { startEnvironment } from '../support/environment';
import { enterText, pressButton, pressControl } from '../support/interactions';

async function createFixture(overrides) {
  const { server, platform } = await startEnvironment();
  const fixture = await createProjectWithChallenge(server, overrides);
  const url = `nabura://challenge/${fixture.challenge.id}`;
  return { ...fixture, server, openChallenge: account => launchApp(platform, { account, url }) };
}

async function openNewChallenge() {
  const { server, platform } = await startEnvironment();
  const { project, organiser } = await createProject(server);
  const url = `nabura://challenges?projectId=${project.id}`;
  await launchApp(platform, { account: organiser, url });
  await pressButton('New challenge');
  await enterText('Title', 'Leave the car at home');
  return { platform, url };
}

test('shows the goal, the dates and the progress', async () => {
  const { project, member, openChallenge } = await createFixture({ target: 4 });
  await createContribution(member, project, { type: 'place' });

  await openChallenge(member);

  expect(await screen.findByText('10 Jan – 17 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Goal: 4 places · 6 days left')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Your progress' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test('does not round a distance up to the goal', async () => {
  const { member, challenge, openChallenge } = await createFixture({
    metric: 'trace_km',
    target: 2,
  });
  await createTrace(member, { distanceM: 1980, startedAt: challenge.startsAt });

  await openChallenge(member);

  expect(await screen.findByText('1.9 of 2 km')).toBeOnTheScreen();
});

test('offers a non-member to join the project, and then joins the challenge', async () => {
  const { server, openChallenge } = await createFixture();
  await openChallenge(await createResident(server));

  await pressButton('Join the challenge');
  await pressButton('Join');

  expect(await screen.findByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  await waitFor(() => expect(server.tables.challengeParticipations).toHaveLength(1));
});

test('congratulates a participant who has reached the goal', async () => {
  const { project, member, challenge, openChallenge } = await createFixture({ target: 1 });
  await joinChallenge(member, challenge);
  await createContribution(member, project, { type: 'place' });

  await openChallenge(member);

  expect(await screen.findByText('You did it!')).toBeOnTheScreen();
});

test('lets a participant leave', async () => {
  const { server, member, challenge, openChallenge } = await createFixture();
  await joinChallenge(member, challenge);
  await openChallenge(member);

  await pressButton('More options');
  await pressButton('Leave the challenge');

  expect(await screen.findByRole('button', { name: 'Join the challenge' })).toBeOnTheScreen();
  await waitFor(() => expect(server.tables.challengeParticipations).toEqual([]));
});

test('lets an organiser delete a challenge after a confirmation', async () => {
  const { server, organiser, openChallenge } = await createFixture();
  await openChallenge(organiser);

  await pressButton('More options');
  await pressButton('Delete challenge');
  await screen.findByText('Delete this challenge?');
  await pressButton('Delete challenge');

  await screen.findByRole('heading', { name: 'Around you' });
  expect(server.tables.challenges).toEqual([]);
});

test('opens a new challenge after publishing it', async () => {
  await openNewChallenge();

  await pressControl('radio', /Kilometres/);
  await enterText('Goal per person', ' 20 ');
  await pressButton('Publish');

  await screen.findByRole('button', { name: 'Join the challenge' });
  expect(screen.getByText('Goal: 20 km traced · 14 days left')).toBeOnTheScreen();
});

test('keeps a half-written challenge when the app is killed', async () => {
  const { platform, url } = await openNewChallenge();

  await restartApp(platform, { url });
  await pressButton('New challenge');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Leave the car at home');
});

test.each(['1.000', '0'])('explains why the goal %p is refused', async text => {
  await openNewChallenge();

  await enterText('Goal per person', text);
  await pressButton('Publish');

  expect(await screen.findByText('Enter a whole number from 1 to 10000')).toBeOnTheScreen();
});
