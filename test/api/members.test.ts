import { randomUUID } from 'node:crypto';

import { bannedPersonSchema, memberSchema } from '@nabura/domain/members';

import { readAllPages, readBody } from '../factories/clients';
import { buildContributionInput, readAllIds } from '../factories/contributions';
import { createInvite } from '../factories/invites';
import {
  banPerson,
  createMember,
  createProject,
  createProjectWithMember,
} from '../factories/projects';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

function getMemberPath(project, account) {
  return `/projects/${project.id}/members/${account.user.id}`;
}

function getBanPath(project, account) {
  return `/projects/${project.id}/bans/${account.user.id}`;
}

function readProject(account, project) {
  return readBody(account.client.get(`/projects/${project.id}`));
}

describeBothStores('members', server => {
  describe('GET /projects/:id/members', () => {
    test('lists names and roles without e-mail addresses', async () => {
      const { project, organiser } = await createProject(server);

      const [member] = await readAllPages(organiser.client, `/projects/${project.id}/members`);

      expect(memberSchema.strict().parse(member)).toMatchObject({
        displayName: 'Olga Smit',
        role: 'organiser',
      });
    });

    test('lists each member once across pages', async () => {
      const { project, organiser } = await createProject(server);
      const members = await Promise.all(
        Array.from({ length: 22 }, () => createMember(server, project)),
      );

      const ids = await readAllIds(organiser, `/projects/${project.id}/members`);

      expect(ids.sort()).toEqual([organiser, ...members].map(({ user }) => user.id).sort());
    });

    test.each([{ q: 'ELODIE' }, { role: 'surveyor' }])('filters by %j', async query => {
      const { project, organiser } = await createProjectWithMember(server);
      const { user } = await createMember(server, project, {
        displayName: 'Élodie Roux',
        role: 'surveyor',
      });

      const ids = await readAllIds(organiser, `/projects/${project.id}/members`, query);

      expect(ids).toEqual([user.id]);
    });

    test('refuses a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      expectError(await member.client.get(`/projects/${project.id}/members`), 'forbidden');
    });
  });

  describe('PATCH /projects/:id/members/:userId', () => {
    test('sets the role', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);

      await organiser.client.patch(getMemberPath(project, member), { role: 'organiser' });

      expect(await readProject(member, project)).toMatchObject({ role: 'organiser' });
    });

    test('refuses a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      const path = getMemberPath(project, member);

      expectError(await member.client.patch(path, { role: 'organiser' }), 'forbidden');
    });

    test('refuses the organiser of another project', async () => {
      const { project, member } = await createProjectWithMember(server);
      const { organiser } = await createProject(server);

      const path = getMemberPath(project, member);

      expectError(await organiser.client.patch(path, { role: 'surveyor' }), 'forbidden');
    });

    test('returns 404 for a non-member', async () => {
      const { project, organiser } = await createProject(server);

      const path = getMemberPath(project, await createResident(server));

      expectError(await organiser.client.patch(path, { role: 'organiser' }), 'not_found');
    });

    test('refuses an unknown role', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);

      const path = getMemberPath(project, member);

      expectInvalidField(await organiser.client.patch(path, { role: 'mayor' }), 'role');
    });

    test('refuses to demote the last organiser', async () => {
      const { project, organiser } = await createProject(server);

      const path = getMemberPath(project, organiser);

      expectError(await organiser.client.patch(path, { role: 'member' }), 'last_organiser');
    });

    test('refuses a change in a closed project', async () => {
      const { project, organiser, member } = await createProjectWithMember(server, {
        status: 'closed',
      });

      const path = getMemberPath(project, member);

      expectError(await organiser.client.patch(path, { role: 'organiser' }), 'project_closed');
    });
  });

  describe('DELETE /projects/:id/members/:userId', () => {
    test('removes the member without a ban', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);

      await organiser.client.delete(getMemberPath(project, member));

      expect(await readProject(member, project)).toMatchObject({
        role: null,
        isBanned: false,
        memberCount: 1,
      });
    });

    test('refuses a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      const path = getMemberPath(project, await createMember(server, project));

      expectError(await member.client.delete(path), 'forbidden');
    });

    test('refuses to remove the last organiser', async () => {
      const { project, organiser } = await createProject(server);

      const response = await organiser.client.delete(getMemberPath(project, organiser));

      expectError(response, 'last_organiser');
    });
  });

  describe('a ban', () => {
    async function createProjectWithBan(overrides = {}) {
      const { project, organiser, member } = await createProjectWithMember(server, overrides);
      await banPerson(organiser, project, member);
      return { project, organiser, member };
    }

    test.each(['active', 'closed'])('ends the membership of a project that is %s', async status => {
      const { project, member } = await createProjectWithBan({ status });

      expect(await readProject(member, project)).toMatchObject({ role: null, isBanned: true });
    });

    test('is listed for the organiser', async () => {
      const { project, organiser, member } = await createProjectWithBan();

      const [person] = await readAllPages(organiser.client, `/projects/${project.id}/bans`);

      expect(bannedPersonSchema.strict().parse(person).id).toBe(member.user.id);
    });

    test('refuses joining', async () => {
      const { project, member } = await createProjectWithBan();

      expectError(await member.client.put(`/projects/${project.id}/membership`), 'user_banned');
    });

    test('refuses an invite', async () => {
      const { project, organiser, member } = await createProjectWithBan();
      const { code } = await createInvite(organiser, project);

      expectError(await member.client.post(`/invites/${code}/accept`), 'user_banned');
    });

    test('refuses a contribution', async () => {
      const { project, member } = await createProjectWithBan();

      const response = await member.client.post('/contributions', buildContributionInput(project));

      expectError(response, 'user_banned');
    });

    test('revokes the invites of the banned member', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      const { code } = await createInvite(member, project);

      await banPerson(organiser, project, member);

      expectError(await organiser.client.post(`/invites/${code}/accept`), 'invite_invalid');
    });

    test('allows joining again once it is lifted', async () => {
      const { project, organiser, member } = await createProjectWithBan();

      await organiser.client.delete(getBanPath(project, member));

      expect((await member.client.put(`/projects/${project.id}/membership`)).status).toBe(200);
    });

    test('cannot be lifted by the banned person', async () => {
      const { project, member } = await createProjectWithBan();

      expectError(await member.client.delete(getBanPath(project, member)), 'forbidden');
    });

    test('cannot be set by a member', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);

      expectError(await member.client.put(getBanPath(project, organiser)), 'forbidden');
    });

    test('cannot be listed by a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      expectError(await member.client.get(`/projects/${project.id}/bans`), 'forbidden');
    });

    test('cannot be set on oneself', async () => {
      const { project, organiser } = await createProject(server);

      expectError(await organiser.client.put(getBanPath(project, organiser)), 'forbidden');
    });

    test('returns 404 for an unknown user', async () => {
      const { project, organiser } = await createProject(server);

      const response = await organiser.client.put(`/projects/${project.id}/bans/${randomUUID()}`);

      expectError(response, 'not_found');
    });

    test('leaves one organiser when two ban each other concurrently', async () => {
      const { project, organiser } = await createProject(server);
      const otherOrganiser = await createMember(server, project, { role: 'organiser' });

      const responses = await Promise.all([
        organiser.client.put(getBanPath(project, otherOrganiser)),
        otherOrganiser.client.put(getBanPath(project, organiser)),
      ]);

      expect(responses.map(response => response.status).sort()).toEqual([204, 403]);
    });
  });
});
