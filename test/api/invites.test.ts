import { INVITE_LIFETIME_MS, inviteSchema } from '@nabura/domain/invites';
import sharp from 'sharp';

import { createClient, readAllPages } from '../factories/clients';
import { createInvite } from '../factories/invites';
import { createMember, createProject, createProjectWithMember } from '../factories/projects';
import { createResident } from '../factories/users';
import { expectError } from './support/errors';
import { describeBothStores, runScheduledJob } from './support/servers';

describeBothStores('invites', server => {
  async function createProjectWithInvite({ status = 'active', ...overrides } = {}) {
    const { project, organiser, member } = await createProjectWithMember(server, overrides);
    const invite = await createInvite(member, project);
    await organiser.client.patch(`/projects/${project.id}`, { status });
    return { project, organiser, member, invite, code: invite.code };
  }

  async function acceptAsNewResident(code) {
    const { client } = await createResident(server);
    return client.post(`/invites/${encodeURIComponent(code)}/accept`);
  }

  async function listCodes(account, project, query = {}) {
    const invites = await readAllPages(account.client, `/projects/${project.id}/invites`, query);
    return invites.map(invite => invite.code).sort();
  }

  describe('POST /projects/:id/invites', () => {
    test('gives a member a code and a link that last 30 days', async () => {
      const { invite, code } = await createProjectWithInvite();

      expect(inviteSchema.strict().parse(invite)).toMatchObject({
        url: `https://nabura.example/invite/${code}`,
        expiresAt: new Date(server.clock.getTimeMs() + 30 * 86_400_000).toISOString(),
      });
    });

    test.each([
      ['active', 'membership_required'],
      ['closed', 'project_closed'],
      ['draft', 'not_found'],
    ])('refuses a non-member of a project that is %s', async (status, expectedCode) => {
      const { project } = await createProject(server, { status });
      const { client } = await createResident(server);

      expectError(await client.post(`/projects/${project.id}/invites`), expectedCode);
    });
  });

  describe('POST /invites/:code/accept', () => {
    test('admits more than one person', async () => {
      const { project, code } = await createProjectWithInvite();
      await acceptAsNewResident(code);

      const response = await acceptAsNewResident(code);

      expect(response.body).toMatchObject({ id: project.id, role: 'member', memberCount: 4 });
    });

    test('accepts lower case and a space', async () => {
      const { code } = await createProjectWithInvite();

      const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

      expect((await acceptAsNewResident(typedCode)).status).toBe(200);
    });

    test('keeps the role of an existing member', async () => {
      const { organiser, code } = await createProjectWithInvite();

      expect((await organiser.client.post(`/invites/${code}/accept`)).body.role).toBe('organiser');
    });

    test('accepts a code until the end of its lifetime', async () => {
      const { code } = await createProjectWithInvite();

      server.clock.advanceTime(INVITE_LIFETIME_MS - 1);

      expect((await acceptAsNewResident(code)).status).toBe(200);
    });

    test('refuses an expired code', async () => {
      const { code } = await createProjectWithInvite();

      server.clock.advanceTime(INVITE_LIFETIME_MS);

      expectError(await acceptAsNewResident(code), 'invite_invalid');
    });

    test.each(['ABCD2345', 'short', 'ABCD234\0'])('refuses the unknown code %j', async code => {
      expectError(await acceptAsNewResident(code), 'invite_invalid');
    });

    test.each([
      ['draft', 'invite_invalid'],
      ['closed', 'project_closed'],
    ])('refuses the code of a project that is %s', async (status, expectedCode) => {
      const { code } = await createProjectWithInvite({ status });

      expectError(await acceptAsNewResident(code), expectedCode);
    });
  });

  describe('GET /projects/:id/invites', () => {
    test('shows a member only their own invites', async () => {
      const { project, organiser, member, code } = await createProjectWithInvite();
      await createInvite(organiser, project);

      expect(await listCodes(member, project)).toEqual([code]);
    });

    test('shows an organiser every invite once across pages', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      const invites = await Promise.all(
        Array.from({ length: 22 }, () => createInvite(member, project)),
      );

      expect(await listCodes(organiser, project)).toEqual(invites.map(({ code }) => code).sort());
    });

    test("omits other members' invites with ownOnly", async () => {
      const { project, organiser } = await createProjectWithInvite();

      expect(await listCodes(organiser, project, { ownOnly: true })).toEqual([]);
    });
  });

  describe('DELETE /invites/:code', () => {
    test.each(['member', 'organiser'])("lets the %s revoke the member's invite", async role => {
      const { code, ...accounts } = await createProjectWithInvite();

      await accounts[role].client.delete(`/invites/${code}`);

      expectError(await acceptAsNewResident(code), 'invite_invalid');
    });

    test('refuses another member', async () => {
      const { project, code } = await createProjectWithInvite();
      const { client } = await createMember(server, project);

      expectError(await client.delete(`/invites/${code}`), 'forbidden');
    });
  });

  test('the daily job deletes only expired invites', async () => {
    const { project, member } = await createProjectWithInvite();
    server.clock.advanceTime(INVITE_LIFETIME_MS);
    const { code } = await createInvite(member, project);

    await runScheduledJob(server, 'delete-expired-invites');

    const { invites } = server.dependencies.repositories;
    const storedInvites = await invites.listValid({ projectId: project.id }, project.createdAt);
    expect(storedInvites).toMatchObject([{ code }]);
  });

  describe('GET /invite/:code', () => {
    test("shows the project and the code in the reader's language", async () => {
      const { code } = await createProjectWithInvite({ title: 'Bomen <b>& banken' });

      const { text } = await createClient(server)
        .get(`/invite/${code.toLowerCase()}`)
        .set('Accept-Language', 'nl-BE');

      expect(text).toContain('<h1>Bomen &lt;b&gt;&amp; banken</h1>');
      expect(text).toContain(`href="nabura://invite/${code}">Openen in Nabura`);
    });

    test('says that an expired invite is no longer valid', async () => {
      const { code } = await createProjectWithInvite();
      server.clock.advanceTime(INVITE_LIFETIME_MS);

      const response = await createClient(server).get(`/invite/${code}`);

      expect(response.status).toBe(404);
      expect(response.text).toContain('Invite no longer valid');
    });

    test('does not name a draft', async () => {
      const { project, code } = await createProjectWithInvite({ status: 'draft' });

      expect((await createClient(server).get(`/invite/${code}`)).text).not.toContain(project.title);
    });
  });

  describe('the permanent link', () => {
    test.each([
      ['active', 200],
      ['closed', 200],
      ['draft', 404],
    ])('of a project that is %s returns %i', async (status, expectedStatus) => {
      const { project } = await createProject(server, { status });

      const response = await createClient(server).get(`/project/${project.id}`);

      expect(response.status).toBe(expectedStatus);
      expect(response.text.includes(project.title)).toBe(response.ok);
    });

    test('returns a page for a malformed id', async () => {
      const response = await createClient(server).get('/project/cut-off');

      expect(response).toMatchObject({ status: 404, type: 'text/html' });
    });

    test('has a QR code as a PNG image for print', async () => {
      const { project, member } = await createProjectWithMember(server);

      const response = await member.client.get(`/projects/${project.id}/qr-code`);

      expect(response).toMatchObject({ status: 200, type: 'image/png' });
      expect((await sharp(response.body).metadata()).width).toBeGreaterThan(900);
    });

    test('of a draft has no QR code for a member', async () => {
      const { project, member } = await createProjectWithMember(server, { status: 'draft' });

      expectError(await member.client.get(`/projects/${project.id}/qr-code`), 'not_found');
    });
  });
});
