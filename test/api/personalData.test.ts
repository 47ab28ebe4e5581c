import { readdir } from 'node:fs/promises';

import JSZip from 'jszip';

import { SESSION_LIFETIME_MS } from '../../server/src/services/sessions';
import { createClient, readAllPages, readBody } from '../factories/clients';
import { readContribution } from '../factories/contributions';
import { createMember, createProject, createProjectWithMember } from '../factories/projects';
import {
  buildEmail,
  createOrganiser,
  createResident,
  requestCode,
  signIn,
} from '../factories/users';
import { expectError } from './support/errors';
import { createScenario } from './support/scenario';
import { runScheduledJob, setUpApiServer } from './support/servers';

const server = setUpApiServer({ hasRateLimits: true });

async function eraseAccount(account, body = {}) {
  await readBody(account.client.post('/me/deletion-request', body));
  await server.runQueuedJobs();
}

/** Searches every row of every table, as a search of a dump would, and the media directory. */
async function listStorageLocations(values) {
  const tables = await server.queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss') AND tablename <> 'spatial_ref_sys'`,
  );
  const files = await readdir(server.dependencies.config.mediaDirectory, { recursive: true });

  const locations = files.filter(file => values.some(value => file.includes(value)));
  for (const { name } of tables) {
    const rows = await server.queryRows(
      `SELECT FROM ${name} AS candidate, unnest($1::text[]) AS search_value WHERE strpos(candidate::text, search_value) > 0`,
      [values],
    );
    if (rows.length > 0) {
      locations.push(name);
    }
  }
  return locations;
}

describe('a deletion request', () => {
  test('revokes the refresh token', async () => {
    const { client, refreshToken } = await createResident(server);

    await client.post('/me/deletion-request');

    expectError(await client.post('/auth/refresh', { refreshToken }), 'session_account_deleted');
  });

  test('is reported to a session that refreshes after the erasure', async () => {
    const { client, refreshToken } = await createResident(server);
    await client.post('/me/deletion-request');
    await server.runQueuedJobs();

    const response = await client.post('/auth/refresh', { refreshToken });

    expectError(response, 'session_account_deleted');
  });

  test('refuses a new sign-in until the erasure', async () => {
    const { client, user } = await createResident(server);
    await client.post('/me/deletion-request');
    const verification = { email: user.email, code: await requestCode(server, user.email) };

    expectError(await createClient(server).post('/auth/verify', verification), 'account_deleted');
  });
});

describe('erasure', () => {
  test('leaves no personal data in the database or the media directory', async () => {
    const scenario = await createScenario(server);
    const { author, trace, response } = scenario;
    await server.dependencies.repositories.users.insertOrganiserGrant(author.user.email);
    await requestCode(server, author.user.email);
    const personalValues = [
      author.user.email,
      author.user.displayName,
      scenario.avatarKey,
      trace.id,
      trace.tripAnswer.note,
      response.id,
      scenario.answerText,
      scenario.answerPhotoKey,
      scenario.flag.note,
      scenario.supportMessage.body,
    ];
    for (const value of personalValues) {
      expect(await listStorageLocations([value])).not.toEqual([]);
    }

    await eraseAccount(author);

    expect(await listStorageLocations(personalValues)).toEqual([]);
  });

  test("keeps the user's id only to refuse their remaining access tokens", async () => {
    const { author } = await createScenario(server);

    await eraseAccount(author);

    expect(await listStorageLocations([author.user.id])).toEqual(['public.account_revocations']);
    expectError(await author.client.patch('/me', {}), 'account_deleted');
  });

  test('keeps content and its photos under a former member', async () => {
    const { author, neighbour, contribution, comment } = await createScenario(server);

    await eraseAccount(author);

    expect(await readContribution(neighbour, contribution)).toMatchObject({
      author: null,
      likeCount: 1,
      commentCount: 2,
    });
    expect(
      await readAllPages(neighbour.client, `/contributions/${contribution.id}/comments`),
    ).toContainEqual({ ...comment, author: null, authorId: null });
    expect((await neighbour.client.get(`/media/${contribution.photoKeys[0]}`)).status).toBe(200);
  });

  test('removes content and its photos on request', async () => {
    const { author, contribution, comment } = await createScenario(server);

    await eraseAccount(author, { shouldDeleteContent: true });

    const { title, photoKeys } = contribution;
    const contentValues = [title, title.toLowerCase(), comment.body, ...photoKeys];
    expect(await listStorageLocations(contentValues)).toEqual([]);
  });

  test('lets the address start a new account', async () => {
    const account = await createOrganiser(server);
    await eraseAccount(account);

    const { user } = await signIn(server, account.user.email);

    expect(user).toMatchObject({ displayName: '', canCreateProjects: false });
  });

  test('closes a project that loses its last organiser', async () => {
    const { project, organiser, member } = await createProjectWithMember(server);

    await eraseAccount(organiser);

    const response = await member.client.get(`/projects/${project.id}`);
    expect(response.body).toMatchObject({ status: 'closed', createdBy: null, memberCount: 1 });
  });

  test('leaves a project with another organiser open', async () => {
    const { project, organiser } = await createProject(server);
    const { client } = await createMember(server, project, { role: 'organiser' });

    await eraseAccount(organiser);

    expect((await client.get(`/projects/${project.id}`)).body.status).toBe('active');
  });

  test('does not publish the draft of its last organiser', async () => {
    const { project, organiser, member } = await createProjectWithMember(server, {
      status: 'draft',
    });

    await eraseAccount(organiser);

    expectError(await member.client.get(`/projects/${project.id}`), 'not_found');
  });
});

describe('GET /me/export', () => {
  test('holds everything that the user did', async () => {
    const scenario = await createScenario(server);
    const { author, contribution, response } = scenario;

    expect(await readBody(author.client.get('/me/export'))).toMatchObject({
      email: author.user.email,
      memberships: [{ projectId: scenario.project.id, role: 'member' }],
      invites: [{ code: scenario.invite.code }],
      contributions: [{ title: contribution.title, photoKeys: contribution.photoKeys }],
      comments: [{ body: scenario.comment.body }],
      likes: [{ contributionId: contribution.id }],
      responses: [{ answers: response.answers }],
      rsvps: [{ eventId: scenario.event.id, answer: 'going' }],
      challengeParticipations: [{ challengeId: scenario.challenge.id }],
      flags: [scenario.flag],
      blocks: [{ blockedUserId: scenario.stranger.user.id }],
      supportMessages: [{ body: scenario.supportMessage.body }],
      traces: [scenario.trace],
    });
  });

  test("as a zip also holds the user's photos", async () => {
    const { author, avatarKey, answerPhotoKey, contribution } = await createScenario(server);
    const photoKeys = [avatarKey, answerPhotoKey, ...contribution.photoKeys];

    const request = author.client.get('/me/export', { format: 'zip' }).responseType('blob');
    const archive = await JSZip.loadAsync(await readBody(request));

    const expectedNames = ['data.json', ...photoKeys.map(key => `photos/${key}.jpg`)];
    expect(Object.keys(archive.files).sort()).toEqual(expectedNames.sort());
  });
});

describe('credentials', () => {
  test('a refresh token is stored only as a hash', async () => {
    const { refreshToken } = await signIn(server);

    expect(await listStorageLocations([refreshToken])).toEqual([]);
  });

  test('a job deletes the expired codes and sessions only', async () => {
    await signIn(server);
    await requestCode(server, buildEmail());
    server.clock.advanceTime(SESSION_LIFETIME_MS);
    const { user } = await signIn(server);
    await requestCode(server, user.email);

    await runScheduledJob(server, 'delete-expired-credentials');

    expect(await server.queryRows('SELECT user_id FROM sessions')).toEqual([{ user_id: user.id }]);
    expect(await server.queryRows('SELECT email FROM one_time_codes')).toEqual([
      { email: user.email },
    ]);
  });
});
