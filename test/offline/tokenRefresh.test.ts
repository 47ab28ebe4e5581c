import { ACCESS_TOKEN_LIFETIME_MS } from '@nabura/domain/auth';
import { waitFor } from '@testing-library/react-native';

import { createClient } from '../factories/clients';
import { startMemberSession } from '../support/outboxSteps';

async function startWithExpiredToken() {
  const context = await startMemberSession();
  // In the background no socket reconnects, so only the test's requests refresh the token.
  context.platform.lifecycle.setInForeground(false);
  context.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
  return context;
}

function requestFeed(account) {
  return account.apiClient.sendRequest({ url: '/feed' });
}

test('concurrent requests share one refresh', async () => {
  const { account, platform } = await startWithExpiredToken();

  const pages = await Promise.all(
    ['/feed', '/me/projects', '/events'].map(url => account.apiClient.sendRequest({ url })),
  );

  expect(pages).toMatchObject(Array(3).fill({ nextCursor: null }));
  expect(platform.network.listRequests('POST', '/auth/refresh')).toHaveLength(1);
});

test.each(['dropRequest', 'dropResponse', 503, 401])(
  'a refresh that ends in the network fault %s signs nobody out',
  async fault => {
    const { account, platform } = await startWithExpiredToken();
    platform.network.interceptRequests(() => fault);
    await expect(requestFeed(account)).rejects.toThrow();
    platform.network.interceptRequests();

    await expect(requestFeed(account)).resolves.toMatchObject({ items: [] });
    expect(platform.tokenStore.credentials).not.toBeNull();
  },
);

test('a refused refresh token signs the user out', async () => {
  const { server, session, account, member } = await startWithExpiredToken();
  await createClient(server).post('/auth/sign-out', { refreshToken: member.refreshToken });

  await expect(requestFeed(account)).rejects.toThrow();

  expect(session.getAccount()).toBeNull();
});

test('a refresh for an account that was deleted elsewhere erases its device data', async () => {
  const { account, member, platform } = await startWithExpiredToken();
  await account.storage
    .getCollection({ name: 'notes', isKeptAfterSignOut: true })
    .putRecord('first', 'text');
  await member.client.post('/me/deletion-request', { shouldDeleteContent: false });

  await expect(requestFeed(account)).rejects.toThrow();

  await waitFor(() =>
    expect([...platform.keyValueStore.entries.keys()].join()).not.toContain(member.user.id),
  );
});

test('a refresh that ends after sign-out leaves the keychain empty', async () => {
  const { account, platform, session } = await startWithExpiredToken();
  platform.network.interceptRequests(({ path }) =>
    path === '/auth/refresh' ? session.signOut() : 'dropRequest',
  );

  await expect(requestFeed(account)).rejects.toThrow();

  expect(platform.tokenStore.credentials).toBeNull();
});
