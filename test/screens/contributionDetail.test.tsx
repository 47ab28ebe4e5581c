import { PAGE_SIZE } from '@nabura/domain/pagination';
import { screen, waitFor } from '@testing-library/react-native';

import { MAX_RETRY_DELAY_MS } from '../../mobile/src/api/backoff';
import { createComment, hideContribution, likeContribution } from '../factories/contributions';
import { changeDevice, restartApp } from '../support/app';
import { launchOnContribution } from '../support/contributionSteps';
import { enterText, pressButton, pressControl } from '../support/interactions';

async function sendComment(body) {
  await enterText('Add a comment', body);
  await pressButton('Send');
}

function reopenDetail({ platform, contribution }) {
  return restartApp(platform, { url: `nabura://contribution/${contribution.id}` });
}

describe('likes', () => {
  test('a like shows before the server answers', async () => {
    const { platform } = await launchOnContribution();
    platform.network.interceptRequests(() => new Promise(() => {}));

    await pressButton('Like, 0 likes');

    expect(screen.getByRole('button', { name: 'Remove like, 1 like' })).toBeOnTheScreen();
  });

  test('a refused like rolls back with a toast', async () => {
    const { organiser, project } = await launchOnContribution();
    await organiser.client.patch(`/projects/${project.id}`, { status: 'closed' });

    await pressButton('Like, 0 likes');

    await screen.findByText('This project is closed.');
    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();
  });

  test('sends only the last choice made offline', async () => {
    const { server, platform } = await launchOnContribution();
    await changeDevice(() => platform.network.setOnline(false));
    await pressButton('Like, 0 likes');
    await pressButton('Remove like, 1 like');
    await pressButton('Like, 0 likes');

    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(() => expect(server.tables.likes).toHaveLength(1));
    expect(platform.network.requests.filter(({ path }) => path.endsWith('/like'))).toHaveLength(1);
  });
});

describe('comments', () => {
  test('comments written offline arrive in order', async () => {
    const { server, platform } = await launchOnContribution();
    await changeDevice(() => platform.network.setOnline(false));
    await sendComment('First');
    await sendComment('Second');

    await changeDevice(() => platform.network.setOnline(true));

    await waitFor(() =>
      expect(server.tables.comments).toMatchObject([{ body: 'First' }, { body: 'Second' }]),
    );
  });

  test('a typed comment survives a restart', async () => {
    const environment = await launchOnContribution();
    await enterText('Add a comment', 'Half a thought');

    await reopenDetail(environment);

    expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Half a thought');
  });

  test('loads the next page of a long thread', async () => {
    const environment = await launchOnContribution();
    const { platform, author, contribution } = environment;
    await Promise.all(
      Array.from({ length: PAGE_SIZE + 1 }, () => createComment(author, contribution)),
    );
    await reopenDetail(environment);

    await pressButton('Show more');

    await waitFor(() =>
      expect(platform.network.requests.some(({ query }) => query.cursor)).toBe(true),
    );
  });

  test('the author deletes a comment', async () => {
    const { member, contribution } = await launchOnContribution();
    await createComment(member, contribution);

    await pressButton(/^Options for the comment/);
    await pressButton('Delete');
    await screen.findByText('Delete this comment?');
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
  });
});

describe('realtime', () => {
  test("shows another user's like and comment without a refresh", async () => {
    const { organiser, contribution } = await launchOnContribution();

    await likeContribution(organiser, contribution);
    await createComment(organiser, contribution, 'Good idea!');

    expect(await screen.findByText('Good idea!')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
  });

  test('shows what happened during a disconnect, in the detail and on the feed card', async () => {
    const { server, clock, organiser, contribution } = await launchOnContribution();
    await changeDevice(() => server.sockets.dropConnections());
    await likeContribution(organiser, contribution);
    await createComment(organiser, contribution, 'Good idea!');

    await changeDevice(() => clock.advanceTime(MAX_RETRY_DELAY_MS));

    expect(await screen.findAllByText('Good idea!')).toHaveLength(1);
    expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });
});

describe('moderation and deletion', () => {
  test('an organiser hides a contribution with a reason', async () => {
    await launchOnContribution('organiser');
    await pressButton('More options');
    await pressButton('Hide');
    await pressControl('radio', 'Advertising');

    await pressButton('Hide');

    await screen.findByText(/^Hidden\. Only the author/);
    expect(screen.getByText('Advertising')).toBeOnTheScreen();
  });

  test('an organiser restores a hidden contribution', async () => {
    const environment = await launchOnContribution('organiser');
    await hideContribution(environment.organiser, environment.contribution);
    await reopenDetail(environment);
    await screen.findByText(/^Hidden\. Only the author/);

    await pressButton('More options');
    await pressButton('Restore');

    await waitFor(() =>
      expect(environment.server.tables.contributions).toMatchObject([{ status: 'published' }]),
    );
  });

  test('an organiser hides a comment', async () => {
    const { author, contribution } = await launchOnContribution('organiser');
    await createComment(author, contribution);
    await pressButton('Options for the comment by Sanne');
    await pressButton('Hide');
    await enterText('Reason', 'Too rude');

    await pressButton('Hide');

    expect(await screen.findByText('Hidden · Too rude')).toBeOnTheScreen();
  });

  test.each(['Edit', 'Hide', 'Delete'])('another member is not offered "%s"', async label => {
    await launchOnContribution();

    await pressButton('More options');

    await screen.findByText('Flag as inappropriate');
    expect(screen.queryByText(label)).toBeNull();
  });

  test('a cached contribution that was hidden shows as no longer available', async () => {
    const environment = await launchOnContribution();
    await hideContribution(environment.organiser, environment.contribution);

    await reopenDetail(environment);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('the author deletes a contribution and returns to an empty Feed', async () => {
    await launchOnContribution('author');
    await pressButton('More options');
    await pressButton('Delete');
    await screen.findByText('Delete this contribution?');

    await pressButton('Delete');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});
