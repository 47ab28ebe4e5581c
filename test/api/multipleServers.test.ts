import { randomUUID } from 'node:crypto';

import { WRITE_BATCH_SIZE } from '../../server/src/auth/rateLimiters';
import { createClient, readBody } from '../factories/clients';
import { uploadPhoto } from '../factories/photos';
import { createProject } from '../factories/projects';
import { buildEmail, signIn } from '../factories/users';
import { expectError } from './support/errors';
import { countSuccesses } from './support/load';
import { setUpApiServer, startApiServer } from './support/servers';
import { subscribeToProjects } from './support/sockets';

const firstServer = setUpApiServer({ hasRateLimits: true });
let secondServer;

beforeEach(async () => {
  secondServer = await startApiServer({
    environment: firstServer.environment,
    hasRateLimits: true,
  });
});
afterEach(() => secondServer.stop());

function selectServer(requestIndex) {
  return requestIndex % 2 === 0 ? firstServer : secondServer;
}

test("an event reaches the other server's sockets", async () => {
  const { project, organiser } = await createProject(firstServer);
  const socket = await subscribeToProjects(secondServer, organiser, [project.id]);
  const event = { type: 'like.count', projectId: project.id, contributionId: randomUUID() };

  firstServer.dependencies.realtime.publish(event);

  expect(await socket.readMessage()).toEqual(event);
});

test('the other server reads an uploaded photo', async () => {
  const { client, user } = await signIn(firstServer);
  const key = await uploadPhoto(client);

  expect((await createClient(secondServer, user.id).get(`/media/${key}`)).status).toBe(200);
});

test('the servers share the limit on sign-in codes', async () => {
  const email = buildEmail();

  const successCount = await countSuccesses(8, index =>
    createClient(selectServer(index)).post('/auth/code', { email }),
  );

  expect(successCount).toBe(5);
});

test('the servers share the write limit to within one batch', async () => {
  const { user } = await signIn(firstServer);

  const successCount = await countSuccesses(660, index =>
    createClient(selectServer(index), user.id).delete(`/users/${user.id}/block`),
  );

  expect(successCount).toBeGreaterThanOrEqual(600);
  expect(successCount).toBeLessThanOrEqual(600 + WRITE_BATCH_SIZE);
});

test('the other server refuses writes after a deletion request', async () => {
  const account = await signIn(firstServer);
  const socket = await subscribeToProjects(secondServer, account, []);

  await readBody(account.client.post('/me/deletion-request'));
  await socket.waitForClose();

  const response = await createClient(secondServer, account.user.id).patch('/me', {});
  expectError(response, 'account_deleted');
});
