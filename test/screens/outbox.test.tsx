import { screen, waitFor } from '@testing-library/react-native';

import { changeDevice } from '../support/app';
import { launchAsMember, postContribution } from '../support/contributionSteps';
import { enterText, openTab, pressButton } from '../support/interactions';

async function postWithFault(fault) {
  const environment = await launchAsMember();
  const { network } = environment.platform;
  network.interceptRequests(({ path }) => (path === '/contributions' ? fault : undefined));

  await postContribution('Report', 'Loose paving stone');
  await screen.findByText(/Upload failed – retry|Waiting to send/);
  network.interceptRequests();
  await pressButton('Back');
  return environment;
}

function openUnsentScreen(platform) {
  return changeDevice(() => platform.links.emitUrl('nabura://unsent'));
}

test('"Upload failed – retry" on the feed card sends the contribution', async () => {
  await postWithFault(400);
  await openTab('Feed');

  await pressButton('Upload failed – retry');

  expect(await screen.findByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
});

test('"Retry all" empties the outbox', async () => {
  const { server, platform } = await postWithFault(400);
  await openUnsentScreen(platform);

  await pressButton('Retry all');

  await screen.findByText('Everything has been sent');
  expect(server.tables.contributions).toHaveLength(1);
});

test('a failed contribution can be edited and sent', async () => {
  const { server, platform } = await postWithFault(400);
  await openUnsentScreen(platform);
  await pressButton('More options');
  await pressButton('Edit');
  await enterText('Title', 'Three loose paving stones');

  await pressButton('Save');

  await screen.findByText('Everything has been sent');
  expect(server.tables.contributions).toMatchObject([{ title: 'Three loose paving stones' }]);
});

test('discarding also deletes the copy that a lost response left on the server', async () => {
  const { server, platform } = await postWithFault('dropResponse');
  await openUnsentScreen(platform);
  await pressButton('More options');
  await pressButton('Discard');
  await screen.findByText('Discard this?');

  await pressButton('Discard');

  await waitFor(() => expect(server.tables.contributions).toMatchObject([{ status: 'deleted' }]));
});
