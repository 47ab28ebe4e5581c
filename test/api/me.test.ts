import { randomUUID } from 'node:crypto';

import { userSchema } from '@nabura/domain/users';

import { readAllPages, readBody } from '../factories/clients';
import { uploadPhoto } from '../factories/photos';
import { createResident } from '../factories/users';
import { TEST_START_TIME } from '../fakeServer/testDependencies';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('the own account', server => {
  test('GET /me returns the fields of a user', async () => {
    const { client } = await createResident(server);

    const user = userSchema.strict().parse(await readBody(client.get('/me')));

    expect(user).toMatchObject({
      avatarUrl: null,
      theme: 'system',
      isDiscoverable: false,
      canCreateProjects: false,
      termsAcceptedAt: TEST_START_TIME,
    });
  });

  describe('PATCH /me', () => {
    test('changes only the given fields', async () => {
      const { client } = await createResident(server);
      const user = await readBody(client.patch('/me', { avatarKey: await uploadPhoto(client) }));
      const update = { theme: 'dark', language: 'fr', mutedNotificationCategories: ['likes'] };

      const response = await client.patch('/me', update);

      expect(response.body).toEqual({ ...user, ...update });
    });

    test('ignores fields that the user may not set', async () => {
      const { client, user } = await createResident(server);

      const response = await client.patch('/me', {
        email: 'a@example.org',
        canCreateProjects: true,
      });

      expect(response.body).toEqual(user);
    });

    test('counts a name in code points', async () => {
      const { client } = await createResident(server);

      expect((await client.patch('/me', { displayName: '🌳'.repeat(40) })).status).toBe(200);
      expectInvalidField(await client.patch('/me', { displayName: '🌳' }), 'displayName');
    });

    test('shows the avatar to other users', async () => {
      const { client } = await createResident(server);
      const reader = await createResident(server);

      const user = await readBody(client.patch('/me', { avatarKey: await uploadPhoto(client) }));

      expect((await reader.client.get(user.avatarUrl)).status).toBe(200);
    });

    test('stops showing a removed avatar', async () => {
      const { client } = await createResident(server);
      const reader = await createResident(server);
      const user = await readBody(client.patch('/me', { avatarKey: await uploadPhoto(client) }));

      const response = await client.patch('/me', { avatarKey: null });

      expect(response.body.avatarUrl).toBeNull();
      expectError(await reader.client.get(user.avatarUrl), 'not_found');
    });

    test("changes nothing when the avatar is another user's upload", async () => {
      const { client, user } = await createResident(server);
      const avatarKey = await uploadPhoto((await createResident(server)).client);

      expectError(await client.patch('/me', { avatarKey, theme: 'dark' }), 'photo_unavailable');
      expect(await readBody(client.get('/me'))).toEqual(user);
    });
  });

  describe('blocks', () => {
    test('lists a person once after blocking twice', async () => {
      const { client } = await createResident(server);
      const { id, displayName } = (await createResident(server)).user;

      await readBody(client.put(`/users/${id}/block`));
      await readBody(client.put(`/users/${id}/block`));

      expect(await readAllPages(client, '/me/blocks')).toEqual([
        { id, displayName, avatarUrl: null },
      ]);
    });

    test('unblocks a person', async () => {
      const { client } = await createResident(server);
      const { user } = await createResident(server);
      await readBody(client.put(`/users/${user.id}/block`));

      await client.delete(`/users/${user.id}/block`);

      expect(await readAllPages(client, '/me/blocks')).toEqual([]);
    });

    test('refuses to block the caller', async () => {
      const { client, user } = await createResident(server);

      expectInvalidField(await client.put(`/users/${user.id}/block`), 'id');
    });

    test('returns 404 for an unknown user', async () => {
      const { client } = await createResident(server);

      expectError(await client.put(`/users/${randomUUID()}/block`), 'not_found');
    });
  });

  describe('POST /support-messages', () => {
    test('mails a repeated message once, with the sender as Reply-To', async () => {
      const { client, user } = await createResident(server);
      const message = { id: randomUUID(), body: 'How do I start a <project>?' };

      const firstResponse = await client.post('/support-messages', message);
      const secondResponse = await client.post('/support-messages', message);
      await server.runQueuedJobs();

      expect([firstResponse.status, secondResponse.status]).toEqual([201, 200]);
      expect(server.mails.filter(mail => mail.replyTo === user.email)).toMatchObject([
        { to: 'support@nabura.example', text: expect.stringContaining(message.body) },
      ]);
    });

    test("refuses the id of another user's message", async () => {
      const sender = await createResident(server);
      const { client } = await createResident(server);
      const message = { id: randomUUID(), body: 'A private question' };
      await readBody(sender.client.post('/support-messages', message));

      expectError(await client.post('/support-messages', message), 'id_conflict');
    });

    test('refuses an empty message', async () => {
      const { client } = await createResident(server);

      const response = await client.post('/support-messages', { id: randomUUID(), body: ' ' });

      expectInvalidField(response, 'body');
    });
  });
});
