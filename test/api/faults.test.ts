import { randomUUID } from 'node:crypto';

import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createClient, readBody } from '../factories/clients';
import { buildImage } from '../factories/photos';
import { createProject } from '../factories/projects';
import { buildEmail, createResident } from '../factories/users';
import { expectError } from './support/errors';
import { startDatabaseProxy } from './support/databaseProxy';
import { expectMessagesStoredOnce, sendMessagesDuringFault, sendWithRetries } from './support/load';
import { setUpApiServer, startApiServer } from './support/servers';
import { startSmtpServer } from './support/smtpServer';
import { subscribeToProjects } from './support/sockets';

/** Shares the database, but no fault reaches it. */
const healthyServer = setUpApiServer();

let databaseProxy;
let smtpServer;
let server;

beforeEach(async () => {
  databaseProxy = await startDatabaseProxy(healthyServer.environment.DATABASE_URL);
  smtpServer = await startSmtpServer();
  server = await startApiServer({
    hasRateLimits: true,
    environment: {
      ...healthyServer.environment,
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: smtpServer.url,
      LOG_LEVEL: 'silent',
    },
  });
  server.dependencies.mailer = createSmtpMailer(server.dependencies.config);
});

afterEach(async () => {
  databaseProxy.endOutage();
  await server.stop();
  await databaseProxy.stop();
  await smtpServer.stop();
});

describe('a database outage', () => {
  test('fails the health check until it ends', async () => {
    const client = createClient(server);

    databaseProxy.startOutage();
    expectError(await client.get('/health'), 'service_unavailable');

    databaseProxy.endOutage();
    expect((await sendWithRetries(() => client.get('/health'))).status).toBe(204);
  });

  test('under load loses and duplicates no write', async () => {
    const { user } = await createResident(healthyServer);
    const client = createClient(server, user.id);

    const acknowledgedIds = await sendMessagesDuringFault(
      () => client,
      async () => {
        databaseProxy.startOutage();
        await client.get('/health');
        databaseProxy.endOutage();
      },
    );

    await expectMessagesStoredOnce(healthyServer, user.id, acknowledgedIds);
  });

  test('makes sockets reconnect, after which events arrive again', async () => {
    const { project, organiser } = await createProject(healthyServer);
    const previousSocket = await subscribeToProjects(server, organiser, [project.id]);
    const event = { type: 'like.count', projectId: project.id, contributionId: randomUUID() };

    databaseProxy.startOutage();
    databaseProxy.endOutage();
    await previousSocket.waitForClose();
    const socket = await subscribeToProjects(server, organiser, [project.id]);
    healthyServer.dependencies.realtime.publish(event);

    expect(await socket.readMessage()).toEqual(event);
  });

  test('does not hide a deletion request that another server took meanwhile', async () => {
    const account = await createResident(healthyServer);
    const socket = await subscribeToProjects(server, account, []);

    databaseProxy.startOutage();
    await readBody(account.client.post('/me/deletion-request'));
    databaseProxy.endOutage();
    await socket.waitForClose();

    expectError(await createClient(server, account.user.id).patch('/me', {}), 'account_deleted');
  });
});

describe('an SMTP outage', () => {
  test('fails a code request until it ends', async () => {
    const requestCode = () => createClient(server).post('/auth/code', { email: buildEmail() });

    smtpServer.isFailing = true;
    expectError(await requestCode(), 'service_unavailable');

    smtpServer.isFailing = false;
    expect((await requestCode()).status).toBe(204);
    expect(smtpServer.messages).toEqual([expect.stringMatching(/text\/plain.*text\/html/s)]);
  });

  test("does not use up an address's codes", async () => {
    const email = buildEmail();
    const requestCode = () => createClient(server).post('/auth/code', { email });
    smtpServer.isFailing = true;
    await Promise.all(Array.from({ length: 5 }, requestCode));

    smtpServer.isFailing = false;

    expect((await requestCode()).status).toBe(204);
  });
});

test('a full media disk fails an upload, and its retry succeeds', async () => {
  const client = createClient(server, (await createResident(healthyServer)).user.id);
  const file = await buildImage().jpeg().toBuffer();
  const diskError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  jest.spyOn(server.dependencies.mediaStorage, 'savePhoto').mockRejectedValueOnce(diskError);

  expectError(await client.upload(file), 'service_unavailable');

  const { key } = await readBody(client.upload(file));
  expect((await client.get(`/media/${key}`)).status).toBe(200);
});
