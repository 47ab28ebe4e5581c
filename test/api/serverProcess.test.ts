import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { systemClock } from '../../server/src/clock';
import { CLOSE_CODES } from '../../server/src/realtime/connection';
import { createClient, readBody } from '../factories/clients';
import { createResident } from '../factories/users';
import { startDatabaseProxy } from './support/databaseProxy';
import { expectMessagesStoredOnce, sendMessagesDuringFault, sendWithRetries } from './support/load';
import { startServerProcess } from './support/processes';
import { setUpApiServer } from './support/servers';
import { startSmtpServer } from './support/smtpServer';
import { subscribeToProjects } from './support/sockets';
import { waitUntil } from './support/waitUntil';

/** Runs inside the test process, on the database of `serverProcess`. */
const localServer = setUpApiServer({ clock: systemClock });

let databaseProxy;
let smtpServer;
let serverProcess;

beforeEach(async () => {
  await localServer.queryRows('DELETE FROM pgboss.job');
  databaseProxy = await startDatabaseProxy(localServer.environment.DATABASE_URL);
  smtpServer = await startSmtpServer();
  serverProcess = await startServerProcess({
    ...localServer.environment,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpServer.url,
  });
});

afterEach(async () => {
  await serverProcess.stop('SIGKILL');
  await databaseProxy.stop();
  await smtpServer.stop();
});

function waitForLogMessage(message) {
  return waitUntil(() => serverProcess.logLines.some(line => line.includes(message)));
}

test('killing one of two servers under load loses and duplicates no write', async () => {
  const { user } = await createResident(localServer);
  let activeServer = serverProcess;

  const acknowledgedIds = await sendMessagesDuringFault(
    () => createClient(activeServer, user.id),
    async () => {
      await serverProcess.stop('SIGKILL');
      activeServer = localServer;
    },
  );

  await expectMessagesStoredOnce(localServer, user.id, acknowledgedIds);
});

test('SIGTERM closes the sockets, finishes a running request and exits', async () => {
  const account = await createResident(localServer);
  const socket = await subscribeToProjects(serverProcess, account, []);
  const request = http.request(`${serverProcess.url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${account.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exitCode = serverProcess.stop('SIGTERM');
  expect(await socket.waitForClose()).toBe(CLOSE_CODES.serviceRestart);
  const [response] = await once(request.end('{"theme":"dark"}'), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a support message is mailed once after an SMTP outage', async () => {
  const { client, user } = await createResident(localServer);
  smtpServer.isFailing = true;
  await readBody(client.post('/support-messages', { id: randomUUID(), body: 'A question' }));
  await waitForLogMessage('Job failed');

  smtpServer.isFailing = false;
  await waitUntil(async () => {
    const [job] = await localServer.queryRows(
      'UPDATE pgboss.job SET start_after = now() RETURNING state',
    );
    return job.state === 'completed';
  });

  expect(smtpServer.messages).toEqual([expect.stringContaining(`Reply-To: ${user.email}`)]);
});

test('the process survives a database outage that starts during a job', async () => {
  const { client } = await createResident(localServer);
  smtpServer.onMessage = databaseProxy.startOutage;
  await readBody(client.post('/support-messages', { id: randomUUID(), body: 'A question' }));
  await waitForLogMessage('Recording the result of a job failed');

  databaseProxy.endOutage();

  const response = await sendWithRetries(() => createClient(serverProcess).get('/health'));
  expect(response.status).toBe(204);
});

test('the log holds no address, position, token or invite code', async () => {
  const { user } = await createResident(localServer);
  const client = createClient(serverProcess, user.id);
  smtpServer.isFailing = true;

  await client.post('/auth/code', { email: user.email });
  await client.get('/projects', { lat: 52.0987, lng: 5.1234 });
  await client.post('/invites/ABCDEFGH/accept');
  await serverProcess.stop();

  const log = serverProcess.logLines.join('\n');
  expect(log).toContain('"route":"/projects"');
  expect(log).toContain('SMTP delivery failed: EENVELOPE 451');
  expect(log).not.toMatch(/@example\.org|52\.0987|eyJ|ABCDEFGH/);
});
