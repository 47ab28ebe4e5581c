import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { readDatabaseUrl } from '../../dev/stack/database';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';

function runDevCommand(databaseUrl, basePort) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts', '--no-metro', '--base-port', String(basePort)],
    { env: { ...process.env, DATABASE_URL: databaseUrl }, encoding: 'utf8', timeout: 50_000 },
  );
  return { status, errorLines: stderr.trim().split('\n') };
}

function expectRemedy(result, problem, remedy) {
  expect(result).toEqual({
    status: 1,
    errorLines: [expect.stringContaining(problem), expect.stringContaining(remedy)],
  });
}

test('prints a remedy when PostgreSQL is unreachable', async () => {
  const databaseUrl = `postgres://${LOOPBACK_HOST}:${await findFreePort()}/nabura_dev`;

  const result = runDevCommand(databaseUrl, await findFreePort());

  expectRemedy(result, 'No connection to PostgreSQL', 'Start PostgreSQL');
});

test('prints a remedy when PostgreSQL refuses the login', async () => {
  const databaseUrl = Object.assign(new URL(readDatabaseUrl()), { username: 'unknown_role' }).href;

  const result = runDevCommand(databaseUrl, await findFreePort());

  expectRemedy(result, 'refused the login of role "unknown_role"', 'Set DATABASE_URL');
});

test('prints a remedy when the port is in use', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();

  const result = runDevCommand(readDatabaseUrl(), port);
  server.close();

  expectRemedy(result, `Port ${port} is in use`, '--base-port');
});
