import { randomUUID } from 'node:crypto';

import { readBody } from '../factories/clients';
import { createProject, createProjectWithMember } from '../factories/projects';
import { createResident, signIn } from '../factories/users';
import { getDatabaseUrl } from './support/databases';
import { runEntryPoint } from './support/processes';
import { setUpApiServer } from './support/servers';

const server = setUpApiServer();

function runAdminCommand(...commandArguments) {
  return runEntryPoint('cli/admin.ts', commandArguments, server.environment);
}

describe('grant-organiser', () => {
  test('applies to an address that signs in later', async () => {
    await runAdminCommand('grant-organiser', 'Olga@Example.org');

    const { user } = await signIn(server, 'olga@example.org');

    expect(user.canCreateProjects).toBe(true);
  });

  test('with --project reopens a project that lost its last organiser', async () => {
    const { project, organiser, member } = await createProjectWithMember(server);
    await readBody(organiser.client.post('/me/deletion-request'));
    await server.runQueuedJobs();

    await runAdminCommand('grant-organiser', member.user.email, '--project', project.id);

    const response = await member.client.get(`/projects/${project.id}`);
    expect(response.body).toMatchObject({ status: 'active', role: 'organiser' });
  });

  test('fails for an unknown project', async () => {
    const { user } = await createResident(server);
    const projectId = randomUUID();

    const result = await runAdminCommand('grant-organiser', user.email, '--project', projectId);

    expect(result.exitCode).toBe(1);
    expect(result.stderr).toContain(`Project ${projectId} not found`);
  });
});

test('erase-accounts erases the marked accounts before it exits', async () => {
  const { organiser } = await createProject(server);
  await readBody(organiser.client.post('/me/deletion-request'));

  const result = await runAdminCommand('erase-accounts');

  expect(result).toMatchObject({ exitCode: 0, stdout: 'Accounts erased: 1\n' });
  expect(await server.queryRows('SELECT FROM users WHERE id = $1', [organiser.user.id])).toEqual(
    [],
  );
});

test('migrate changes nothing in a current database', async () => {
  const result = await runEntryPoint('cli/migrate.ts', [], server.environment);

  expect(result).toMatchObject({ exitCode: 0, stdout: 'The database is up to date.\n' });
});

test.each([
  ['JWT_SECRET: must have at least 32 bytes', { JWT_SECRET: 'short' }],
  ['run "npm run migrate"', { DATABASE_URL: getDatabaseUrl('postgres') }],
])('the server stops its start with the message %s', async (message, environment) => {
  const result = await runEntryPoint('main.ts', [], { ...server.environment, ...environment });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
});
