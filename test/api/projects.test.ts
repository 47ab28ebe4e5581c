import { randomUUID } from 'node:crypto';

import { projectSchema } from '@nabura/domain/projects';

import { readAllPages } from '../factories/clients';
import {
  buildProjectInput,
  buildZone,
  createMember,
  createProject,
  createProjectWithMember,
} from '../factories/projects';
import { createOrganiser, createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

async function listIds(client, path, query) {
  return (await readAllPages(client, path, query)).map(project => project.id);
}

describeBothStores('projects', server => {
  describe('POST /projects', () => {
    test('makes the creator the organiser', async () => {
      const { client, user } = await createOrganiser(server);
      const input = buildProjectInput();

      const response = await client.post('/projects', input);

      expect(response.status).toBe(201);
      expect(projectSchema.strict().parse(response.body)).toMatchObject({
        ...input,
        createdBy: user.id,
        role: 'organiser',
        memberCount: 1,
      });
    });

    test('returns the stored project for a repeated request', async () => {
      const { project, organiser } = await createProject(server);

      const response = await organiser.client.post('/projects', { ...project, title: 'Changed' });

      expect(response).toMatchObject({ status: 200, body: project });
    });

    test("refuses the id of another user's project", async () => {
      const { project } = await createProject(server);
      const { client } = await createOrganiser(server);

      expectError(await client.post('/projects', project), 'id_conflict');
    });

    test('refuses a resident without a grant', async () => {
      const { client } = await createResident(server);

      expectError(await client.post('/projects', buildProjectInput()), 'forbidden');
    });

    test('names the invalid field', async () => {
      const { client } = await createOrganiser(server);

      expectInvalidField(
        await client.post('/projects', buildProjectInput({ title: 'a' })),
        'title',
      );
    });
  });

  describe('GET /projects', () => {
    test('lists the zones within 5 km, nearest first', async () => {
      const createAt = lat => createProject(server, { zone: buildZone({ lat, lng: 10 }) });
      const enclosing = await createAt(40);
      const nearby = await createAt(40.05);
      const distant = await createAt(40.06);

      const ids = await listIds(distant.organiser.client, '/projects', { lat: 40, lng: 10 });

      expect(ids).toEqual([enclosing.project.id, nearby.project.id]);
    });

    test('finds a title at any distance, ignoring case and accents', async () => {
      const { project, organiser } = await createProject(server, { title: 'Cité Fleurie' });

      const ids = await listIds(organiser.client, '/projects', { q: 'CITE', lat: 0, lng: 0 });

      expect(ids).toEqual([project.id]);
    });

    test.each(['0%', 'n_', 's\\'])('matches the search text %s literally', async q => {
      await createProject(server, { title: '100 green streets' });
      const { project, organiser } = await createProject(server, { title: `Plan ${q}` });

      expect(await listIds(organiser.client, '/projects', { q })).toEqual([project.id]);
    });

    test('omits a joined project with excludeJoined', async () => {
      const { organiser } = await createProject(server, { title: 'Harbour east' });
      const { project } = await createProject(server, { title: 'Harbour west' });

      const ids = await listIds(organiser.client, '/projects', {
        q: 'harbour',
        excludeJoined: true,
      });

      expect(ids).toEqual([project.id]);
    });

    test('lists each project once across pages', async () => {
      const organiser = await createOrganiser(server);
      const expectedIds = [];
      for (let index = 0; index < 25; index += 1) {
        const zone = buildZone({ lat: 30 + (index % 3) / 50, lng: 10 });
        expectedIds.push((await createProject(server, { organiser, zone })).project.id);
      }

      const ids = await listIds(organiser.client, '/projects', { lat: 30, lng: 10 });

      expect(ids.sort()).toEqual(expectedIds.sort());
    });

    test('refuses a malformed cursor', async () => {
      const { client } = await createResident(server);

      expectInvalidField(await client.get('/projects', { cursor: 'abc' }), 'cursor');
    });
  });

  describe('a draft', () => {
    test('is listed for its organiser', async () => {
      const { project, organiser } = await createProject(server, { status: 'draft' });

      expect(await listIds(organiser.client, '/me/projects')).toEqual([project.id]);
    });

    test('is invisible to a member', async () => {
      const { project, member } = await createProjectWithMember(server, { status: 'draft' });

      expectError(await member.client.get(`/projects/${project.id}`), 'not_found');
      expect(await listIds(member.client, '/me/projects')).toEqual([]);
      expect(await listIds(member.client, '/projects')).not.toContain(project.id);
    });
  });

  describe('PATCH /projects/:id', () => {
    test('changes only the given fields', async () => {
      const { project, organiser } = await createProject(server);

      const response = await organiser.client.patch(`/projects/${project.id}`, { title: 'New' });

      expect(response.body).toEqual({ ...project, title: 'New' });
    });

    test('refuses a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      const response = await member.client.patch(`/projects/${project.id}`, { title: 'New' });

      expectError(response, 'forbidden');
    });

    test('refuses an edit of a closed project', async () => {
      const { project, organiser } = await createProject(server, { status: 'closed' });

      const response = await organiser.client.patch(`/projects/${project.id}`, { title: 'New' });

      expectError(response, 'project_closed');
    });

    test('reopens a closed project', async () => {
      const { project, organiser } = await createProject(server, { status: 'closed' });

      const response = await organiser.client.patch(`/projects/${project.id}`, {
        status: 'active',
      });

      expect(response.body.status).toBe('active');
    });
  });

  describe('membership', () => {
    test('joining again keeps the role', async () => {
      const { project, organiser } = await createProject(server);

      const response = await organiser.client.put(`/projects/${project.id}/membership`);

      expect(response.body).toMatchObject({ role: 'organiser', memberCount: 1 });
    });

    test('joining an unknown project returns 404', async () => {
      const { client } = await createResident(server);

      expectError(await client.put(`/projects/${randomUUID()}/membership`), 'not_found');
    });

    test('leaving removes the project from the joined list', async () => {
      const { project, member } = await createProjectWithMember(server);

      await member.client.delete(`/projects/${project.id}/membership`);

      expect(await listIds(member.client, '/me/projects')).toEqual([]);
    });

    test('one organiser remains when two leave concurrently', async () => {
      const { project, organiser } = await createProject(server);
      const otherOrganiser = await createMember(server, project, { role: 'organiser' });
      const path = `/projects/${project.id}/membership`;

      const responses = await Promise.all([
        organiser.client.delete(path),
        otherOrganiser.client.delete(path),
      ]);

      expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
    });
  });
});
