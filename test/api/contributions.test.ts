import { randomUUID } from 'node:crypto';

import { contributionSchema } from '@nabura/domain/contributions';
import { DAY_MS } from '@nabura/domain/time';

import { readBody } from '../factories/clients';
import {
  buildContributionInput,
  createComment,
  createContribution,
  createProjectWithContribution,
  hideContribution,
  readAllIds,
  readContribution,
} from '../factories/contributions';
import { uploadPhoto } from '../factories/photos';
import { banPerson, createProjectWithMember } from '../factories/projects';
import { createResident } from '../factories/users';
import { setProjectStatus } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores, runScheduledJob } from './support/servers';

describeBothStores('contributions', server => {
  describe('POST /contributions', () => {
    async function postAsMember(overrides, projectOverrides = {}) {
      const { project, member } = await createProjectWithMember(server, projectOverrides);
      return member.client.post('/contributions', buildContributionInput(project, overrides));
    }

    test('stores an idea with its photos in order', async () => {
      const { project, member } = await createProjectWithMember(server);
      const photoKeys = [await uploadPhoto(member.client), await uploadPhoto(member.client)];
      const input = buildContributionInput(project, { theme: 'greenery', photoKeys });

      const response = await member.client.post('/contributions', input);

      expect(response.status).toBe(201);
      expect(contributionSchema.strict().parse(response.body)).toMatchObject({
        ...input,
        authorId: member.user.id,
        likeCount: 0,
        status: 'published',
        projectTitle: project.title,
      });
      expect(await readContribution(member, input)).toEqual(response.body);
    });

    test('returns the stored contribution for a repeat, even after the project closed', async () => {
      const { project, organiser, member, contribution } =
        await createProjectWithContribution(server);
      await setProjectStatus(organiser, project, 'closed');

      const response = await member.client.post('/contributions', {
        ...contribution,
        title: 'Other',
      });

      expect(response.status).toBe(200);
      expect(response.body).toMatchObject({ id: contribution.id, title: contribution.title });
    });

    test('stores two concurrent copies of a request once', async () => {
      const { project, member } = await createProjectWithMember(server);
      const photoKeys = [await uploadPhoto(member.client)];
      const input = buildContributionInput(project, { title: 'Losse stoeptegel', photoKeys });

      const responses = await Promise.all(
        [1, 2].map(() => member.client.post('/contributions', input)),
      );

      expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
      expect(await readAllIds(member, '/me/contributions')).toEqual([input.id]);
    });

    test("refuses the id of another user's contribution", async () => {
      const { organiser, contribution } = await createProjectWithContribution(server);

      expectError(await organiser.client.post('/contributions', contribution), 'id_conflict');
    });

    test('accepts a title of 80 code points that ends in an emoji', async () => {
      const title = `${'a'.repeat(79)}🌳`;

      expect((await postAsMember({ title })).body.title).toBe(title);
    });

    test.each([
      ['a title of 81 code points', { title: `${'a'.repeat(80)}🌳` }, 'title'],
      ['a title of 2 emoji', { title: '🌳🌳' }, 'title'],
      ['a building without a photo', { type: 'building' }, 'photoKeys'],
      ['a place with a theme', { type: 'place', theme: 'culture' }, 'theme'],
      ['a latitude of 91', { lat: 91 }, 'lat'],
    ])('refuses %s', async (_case, overrides, field) => {
      expectInvalidField(await postAsMember(overrides), field);
    });

    test.each([
      ['closed', 'project_closed'],
      ['draft', 'not_found'],
    ])('refuses a member of a %s project', async (status, code) => {
      expectError(await postAsMember({}, { status }), code);
    });

    test('refuses an unknown project', async () => {
      expectError(await postAsMember({ projectId: randomUUID() }), 'not_found');
    });

    test('refuses a resident who is not a member', async () => {
      const { project } = await createProjectWithMember(server);

      expectError(await postAsMember({ projectId: project.id }), 'membership_required');
    });

    test('refuses a banned user', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      await banPerson(organiser, project, member);

      const response = await member.client.post('/contributions', buildContributionInput(project));

      expectError(response, 'user_banned');
    });

    test("stores nothing when a photo is another user's upload", async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      const photoKeys = [await uploadPhoto(organiser.client)];

      const response = await member.client.post(
        '/contributions',
        buildContributionInput(project, { photoKeys }),
      );

      expectError(response, 'photo_unavailable');
      expect(await readAllIds(member, '/me/contributions')).toEqual([]);
    });
  });

  describe('GET /contributions/:id', () => {
    test('is open to a resident who is not a member', async () => {
      const { contribution } = await createProjectWithContribution(server);

      const detail = await readContribution(await createResident(server), contribution);

      expect(detail.projectAccess).toEqual({ status: 'active', role: null, isBanned: false });
    });

    test('gives a former member as a null author', async () => {
      const { organiser, member, contribution } = await createProjectWithContribution(server);
      await readBody(member.client.post('/me/deletion-request', {}));

      const detail = await readContribution(organiser, contribution);

      expect(detail).toMatchObject({ author: null, authorId: null });
    });

    test('returns 404 for an unknown id', async () => {
      const { client } = await createResident(server);

      expectError(await client.get(`/contributions/${randomUUID()}`), 'not_found');
    });
  });

  describe('PATCH /contributions/:id', () => {
    const sendUpdate = (account, contribution, update) =>
      account.client.patch(`/contributions/${contribution.id}`, update);

    test('changes only the given fields', async () => {
      const { member, contribution } = await createProjectWithContribution(server, {
        theme: 'greenery',
      });
      server.clock.advanceTime(1000);

      const response = await sendUpdate(member, contribution, { title: 'Plant elms' });

      const updatedAt = new Date(server.clock.getTimeMs()).toISOString();
      expect(response.body).toEqual({ ...contribution, title: 'Plant elms', updatedAt });
    });

    test('stops serving a photo that was removed', async () => {
      const { project, organiser, member } = await createProjectWithMember(server);
      const photoKey = await uploadPhoto(member.client);
      const contribution = await createContribution(member, project, { photoKeys: [photoKey] });

      await readBody(sendUpdate(member, contribution, { photoKeys: [] }));

      expectError(await organiser.client.get(`/media/${photoKey}`), 'not_found');
    });

    test('refuses to remove the last photo of a building', async () => {
      const { project, member } = await createProjectWithMember(server);
      const photoKeys = [await uploadPhoto(member.client)];
      const building = await createContribution(member, project, { type: 'building', photoKeys });

      expectInvalidField(await sendUpdate(member, building, { photoKeys: [] }), 'photoKeys');
    });

    test('leaves a hidden contribution hidden', async () => {
      const { organiser, member, contribution } = await createProjectWithContribution(server);
      await hideContribution(organiser, contribution);

      const response = await sendUpdate(member, contribution, {
        title: 'Plant elms',
        status: 'published',
      });

      expect(response.body.status).toBe('hidden');
    });

    test('refuses an organiser', async () => {
      const { organiser, contribution } = await createProjectWithContribution(server);

      expectError(await sendUpdate(organiser, contribution, { title: 'Other' }), 'forbidden');
    });

    test('refuses a closed project', async () => {
      const { project, organiser, member, contribution } =
        await createProjectWithContribution(server);
      await setProjectStatus(organiser, project, 'closed');

      expectError(await sendUpdate(member, contribution, { title: 'Other' }), 'project_closed');
    });
  });

  describe('DELETE /contributions/:id', () => {
    test('hides the contribution from everyone, in a closed project too', async () => {
      const { project, organiser, member, contribution } =
        await createProjectWithContribution(server);
      const path = `/contributions/${contribution.id}`;
      await setProjectStatus(organiser, project, 'closed');

      await readBody(member.client.delete(path));

      expectError(await member.client.get(path), 'not_found');
      expectError(await organiser.client.get(path), 'not_found');
    });

    test('can be repeated', async () => {
      const { member, contribution } = await createProjectWithContribution(server);
      await member.client.delete(`/contributions/${contribution.id}`);

      expect((await member.client.delete(`/contributions/${contribution.id}`)).status).toBe(204);
    });

    test('refuses an organiser', async () => {
      const { organiser, contribution } = await createProjectWithContribution(server);

      expectError(await organiser.client.delete(`/contributions/${contribution.id}`), 'forbidden');
    });
  });

  describe('the purge job', () => {
    async function deleteAndPurgeAfter(dayCount) {
      const { project, member } = await createProjectWithMember(server);
      const photoKey = await uploadPhoto(member.client);
      const contribution = await createContribution(member, project, { photoKeys: [photoKey] });
      const comment = await createComment(member, await createContribution(member, project));
      await member.client.delete(`/contributions/${contribution.id}`);
      await member.client.delete(`/comments/${comment.id}`);

      server.clock.advanceTime(dayCount * DAY_MS);
      await runScheduledJob(server, 'purge-deleted-content');

      const { comments, contributions, photos } = server.dependencies.repositories;
      return {
        hasContribution: (await contributions.findById(contribution.id, member.user.id)) !== null,
        hasComment: (await comments.findById(comment.id)) !== null,
        isPhotoAttached: (await photos.findByKey(photoKey)).owners.length > 0,
      };
    }

    test.each([
      ['keeps', 30, true],
      ['removes', 31, false],
    ])('%s content that was deleted %i days ago', async (_action, dayCount, expected) => {
      expect(await deleteAndPurgeAfter(dayCount)).toEqual({
        hasContribution: expected,
        hasComment: expected,
        isPhotoAttached: expected,
      });
    });
  });
});
