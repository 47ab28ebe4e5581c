import { waitFor } from '@testing-library/react-native';

import { MAX_ATTEMPT_COUNT } from '../../mobile/src/offline/outboxItem';
import { createMember } from '../factories/projects';
import {
  observeAttempt,
  observeRetry,
  queueContribution,
  startMemberSession,
  startSession,
} from '../support/outboxSteps';

function failContributionRequests({ platform }, fault) {
  platform.network.interceptRequests(({ path }) => (path === '/contributions' ? fault : undefined));
}

function queueAndObserve(context, overrides) {
  return observeAttempt(context.account.outbox, () => queueContribution(context, overrides));
}

function waitUntilEmpty(outbox) {
  return waitFor(() => expect(outbox.listItems()).toEqual([]));
}

describe('retries', () => {
  test('a retry after a lost response stores the contribution once', async () => {
    const context = await startMemberSession();
    failContributionRequests(context, 'dropResponse');
    await queueAndObserve(context, { type: 'report', title: 'Losse stoeptegel' });
    context.platform.network.interceptRequests();

    await observeRetry(context);

    expect(context.server.tables.contributions).toHaveLength(1);
    expect(context.account.outbox.listItems()).toEqual([]);
  });

  test('an item fails at its fifth attempt', async () => {
    const context = await startMemberSession();
    failContributionRequests(context, 503);
    const results = [await queueAndObserve(context)];

    while (results.length < MAX_ATTEMPT_COUNT) {
      results.push(await observeRetry(context));
    }

    expect(results.map(({ item }) => item.status)).toEqual([...Array(4).fill('pending'), 'failed']);
  });

  test('time offline uses no attempt', async () => {
    const context = await startMemberSession();
    context.platform.network.setOnline(false);
    await queueContribution(context);

    context.clock.advanceTime(86_400_000);

    expect(context.account.outbox.listItems()).toMatchObject([{ status: 'pending', attempts: 0 }]);
  });

  test('reconnecting sends without waiting for the backoff', async () => {
    const context = await startMemberSession();
    const { network } = context.platform;
    failContributionRequests(context, 503);
    await queueAndObserve(context);
    network.setOnline(false);
    network.interceptRequests();

    const { failure } = await observeAttempt(context.account.outbox, () => network.setOnline(true));

    expect(failure).toBeNull();
  });

  test('a refused item fails at once and keeps its content', async () => {
    const context = await startMemberSession();
    await context.organiser.client.patch(`/projects/${context.project.id}`, { status: 'closed' });

    await queueAndObserve(context, { title: 'Too late' });

    expect(context.account.outbox.listItems()).toMatchObject([
      { status: 'failed', lastError: 'project_closed', payload: { input: { title: 'Too late' } } },
    ]);
  });

  test('an edit after a lost response replaces the stored version', async () => {
    const context = await startMemberSession();
    failContributionRequests(context, 'dropResponse');
    const { item } = await queueAndObserve(context, { title: 'First version' });
    context.platform.network.interceptRequests();

    await queueAndObserve(context, { id: item.id, title: 'Second version', operation: 'upsert' });

    expect(context.server.tables.contributions).toMatchObject([{ title: 'Second version' }]);
  });
});

describe('photos', () => {
  test('a retry does not upload a photo again', async () => {
    const context = await startMemberSession();
    failContributionRequests(context, 503);
    await queueAndObserve(context, { photoColors: ['red', 'blue'] });

    await observeRetry(context);

    expect(context.platform.network.listRequests('POST', '/media')).toHaveLength(2);
  });

  test('a photo whose key the server has removed is uploaded again', async () => {
    const context = await startMemberSession();
    failContributionRequests(context, 503);
    await queueAndObserve(context, { photoColors: ['red'] });
    context.server.tables.photos.splice(0);
    context.platform.network.interceptRequests();

    await observeRetry(context);
    await observeRetry(context);

    expect(context.server.tables.contributions[0].photoKeys).toHaveLength(1);
  });

  test("a queued photo survives a restart and the loss of the picker's file", async () => {
    const context = await startMemberSession();
    const { server, platform, session } = context;
    platform.network.setOnline(false);
    await queueContribution(context, { type: 'building', photoColors: ['red'] });
    platform.photoFiles.temporaryFiles.clear();
    session.close();
    const { outbox } = (await startSession(platform)).getAccount();

    await observeAttempt(outbox, () => platform.network.setOnline(true));

    expect(server.tables.contributions[0].photoKeys).toHaveLength(1);
  });

  test('an item whose photo file is missing fails and blocks no other item', async () => {
    const context = await startMemberSession();
    context.platform.network.setOnline(false);
    await queueContribution(context, { photoColors: ['red'] });
    context.platform.photoFiles.storedFiles.clear();
    await queueContribution(context, { photoColors: ['blue'] });

    context.platform.network.setOnline(true);

    await waitFor(() =>
      expect(context.account.outbox.listItems()).toMatchObject([
        { status: 'failed', lastError: 'photo_missing' },
      ]),
    );
  });

  test('the local files are deleted after sending', async () => {
    const context = await startMemberSession();

    await queueAndObserve(context, { photoColors: ['red'] });

    expect(context.platform.photoFiles.storedFiles.size).toBe(0);
  });
});

describe('two accounts on one device', () => {
  async function queueOfflineAndSignOut() {
    const context = await startMemberSession();
    context.platform.network.setOnline(false);
    await queueContribution(context);
    await context.session.signOut();
    return context;
  }

  test("the second account does not see or send the first account's item", async () => {
    const context = await queueOfflineAndSignOut();
    const { server, platform, project, session } = context;
    await session.signIn(await createMember(server, project));
    platform.network.setOnline(true);
    const account = session.getAccount();

    await queueContribution({ ...context, account }, { title: 'By the second account' });

    await waitUntilEmpty(account.outbox);
    expect(server.tables.contributions).toMatchObject([{ title: 'By the second account' }]);
  });

  test('the first account sends its item when it returns', async () => {
    const { server, platform, session, member } = await queueOfflineAndSignOut();

    await session.signIn(member);
    platform.network.setOnline(true);

    await waitUntilEmpty(session.getAccount().outbox);
    expect(server.tables.contributions).toMatchObject([{ authorId: member.user.id }]);
  });

  test("sign-out removes the account's profile from the device", async () => {
    const { platform, member } = await queueOfflineAndSignOut();

    expect([...platform.keyValueStore.entries.values()].join()).not.toContain(member.user.email);
  });
});
