import { screen, waitFor } from '@testing-library/react-native';

import { changeDevice, launchApp } from '../support/app';
import {
  launchAsMember,
  launchOnContribution,
  listPinProperties,
  openContributionForm,
  postContribution,
} from '../support/contributionSteps';
import { startEnvironment } from '../support/environment';
import { enterText, openTab, pressButton, pressControl } from '../support/interactions';
import { completeProfileSetup, signInInApp } from '../support/onboardingSteps';

test('check 1: a new account on a fresh install sees "Join a project nearby"', async () => {
  const { server, platform } = await startEnvironment();
  await launchApp(platform);

  await signInInApp(server, 'new@example.org');
  await completeProfileSetup('Robin');
  await pressButton('Allow location');

  expect(await screen.findByRole('button', { name: 'Join a project nearby' })).toBeOnTheScreen();
});

test('check 2: an idea with a theme and 2 photos appears on the Map and in the Feed', async () => {
  const { server, platform } = await launchAsMember();
  platform.photoPicker.colors = ['red', 'blue'];
  await openContributionForm();
  await enterText('Title', 'Lime trees on the quay');
  await pressControl('radio', 'Greenery');
  await pressButton('Choose');
  await screen.findByText('2 of 5');

  await pressButton('Save');
  await screen.findByText('No comments yet.');

  await pressButton('Back');
  await waitFor(() =>
    expect(listPinProperties('pins')).toMatchObject([{ type: 'idea', likeCount: 0 }]),
  );
  await openTab('Feed');
  expect(await screen.findByText('Idea · Greenery')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  expect(server.tables.contributions[0].photoKeys).toHaveLength(2);
});

test('check 3: a building without a photo is blocked', async () => {
  const { platform } = await launchAsMember();
  await openContributionForm();
  await pressControl('radio', 'Building');
  await enterText('Title', 'The old pumping house');

  await pressButton('Save');

  expect(await screen.findByText('Add at least one photo')).toBeOnTheScreen();
  expect(platform.network.listRequests('POST', '/contributions')).toEqual([]);
});

test('check 4: tapping like twice leaves the count unchanged and stores no like', async () => {
  const { server } = await launchOnContribution();

  await pressButton('Like, 0 likes');
  await waitFor(() => expect(server.tables.likes).toHaveLength(1));
  await pressButton('Remove like, 1 like');

  await waitFor(() => expect(server.tables.likes).toEqual([]));
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
});

test('check 8: a report made offline is pending, and published on reconnecting', async () => {
  const { server, platform } = await launchAsMember();
  await changeDevice(() => platform.network.setOnline(false));

  await postContribution('Report', 'Loose paving stone');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('Offline – will send later')).toBeOnTheScreen();

  // The clock does not advance, so no backoff or polling interval can have passed.
  await changeDevice(() => platform.network.setOnline(true));
  await screen.findByText('No comments yet.');
  expect(server.tables.contributions).toMatchObject([{ type: 'report', status: 'published' }]);
});
