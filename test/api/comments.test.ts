import { randomUUID } from 'node:crypto';

import { commentSchema } from '@nabura/domain/comments';

import { readAllPages, readBody } from '../factories/clients';
import {
  createComment,
  createContribution,
  createProjectWithContribution,
  hideComment,
  hideContribution,
  readAllIds,
  readContribution,
} from '../factories/contributions';
import { createResident } from '../factories/users';
import { blockUser, createMany, getIds, setProjectStatus } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('comments', server => {
  /** `commenter` is not a member and has written `comment`. */
  async function createThread() {
    const fixture = await createProjectWithContribution(server);
    const { organiser, contribution } = fixture;
    const commenter = await createResident(server);

    return {
      ...fixture,
      commenter,
      comment: await createComment(commenter, contribution),
      path: `/contributions/${contribution.id}/comments`,
      readCommentCount: async () => (await readContribution(organiser, contribution)).commentCount,
    };
  }

  describe('POST /contributions/:id/comments', () => {
    test('stores the trimmed comment and counts it', async () => {
      const { member, path, readCommentCount } = await createThread();

      const response = await member.client.post(path, { id: randomUUID(), body: ' Thanks! ' });

      expect(response.status).toBe(201);
      expect(commentSchema.strict().parse(response.body)).toMatchObject({
        body: 'Thanks!',
        authorId: member.user.id,
      });
      expect(await readCommentCount()).toBe(2);
    });

    test('returns the stored comment for a repeated request', async () => {
      const { commenter, comment, path, readCommentCount } = await createThread();

      const response = await commenter.client.post(path, comment);

      expect([response.status, response.body]).toEqual([200, comment]);
      expect(await readCommentCount()).toBe(1);
    });

    test("refuses the id of another user's comment", async () => {
      const { member, comment, path } = await createThread();

      expectError(await member.client.post(path, comment), 'id_conflict');
    });

    test('refuses the id of a comment on another contribution', async () => {
      const { project, member, commenter, comment } = await createThread();
      const { id } = await createContribution(member, project);

      expectError(
        await commenter.client.post(`/contributions/${id}/comments`, comment),
        'id_conflict',
      );
    });

    test.each([' ', 'a'.repeat(1001)])(
      'refuses a body outside the length limits (%#)',
      async body => {
        const { member, path } = await createThread();

        expectInvalidField(await member.client.post(path, { id: randomUUID(), body }), 'body');
      },
    );

    test('stores nothing in a closed project', async () => {
      const { project, organiser, member, path, readCommentCount } = await createThread();
      await setProjectStatus(organiser, project, 'closed');

      const response = await member.client.post(path, { id: randomUUID(), body: 'Too late' });

      expectError(response, 'project_closed');
      expect(await readCommentCount()).toBe(1);
    });

    test('refuses the author of a hidden contribution', async () => {
      const { organiser, member, contribution, path } = await createThread();
      await hideContribution(organiser, contribution);

      expectError(await member.client.post(path, { id: randomUUID(), body: 'Why?' }), 'forbidden');
    });
  });

  describe('GET /contributions/:id/comments', () => {
    test('pages from oldest to newest', async () => {
      const { member, contribution, comment, path } = await createThread();
      const laterComments = await createMany(21, () => {
        server.clock.advanceTime(1);
        return createComment(member, contribution);
      });

      expect(await readAllIds(member, path)).toEqual(getIds([comment, ...laterComments]));
    });

    test('leaves out the comments of a blocked user', async () => {
      const { member, commenter, path } = await createThread();

      await blockUser(member, commenter);

      expect(await readAllIds(member, path)).toEqual([]);
    });

    test('gives a former member as a null author', async () => {
      const { member, commenter, path } = await createThread();

      await readBody(commenter.client.post('/me/deletion-request', {}));

      expect(await readAllPages(member.client, path)).toMatchObject([
        { author: null, authorId: null },
      ]);
    });
  });

  describe('DELETE /comments/:id', () => {
    test('removes the comment and lowers the count once, however often it is sent', async () => {
      const { organiser, commenter, comment, path, readCommentCount } = await createThread();

      await readBody(commenter.client.delete(`/comments/${comment.id}`));
      await readBody(commenter.client.delete(`/comments/${comment.id}`));

      expect(await readAllIds(organiser, path)).toEqual([]);
      expect(await readCommentCount()).toBe(0);
    });

    test('refuses an organiser', async () => {
      const { organiser, comment } = await createThread();

      expectError(await organiser.client.delete(`/comments/${comment.id}`), 'forbidden');
    });

    test('returns 404 for an unknown id', async () => {
      const { client } = await createResident(server);

      expectError(await client.delete(`/comments/${randomUUID()}`), 'not_found');
    });
  });

  describe('PUT /comments/:id/moderation', () => {
    const sendStatus = (account, comment, status) =>
      account.client.put(`/comments/${comment.id}/moderation`, { status });

    test('shows a hidden comment to its author and organisers only', async () => {
      const { organiser, member, commenter, comment, path } = await createThread();

      const hiddenComment = await hideComment(organiser, comment, 'Insulting');

      expect(hiddenComment).toEqual({
        ...comment,
        status: 'hidden',
        moderationReason: 'Insulting',
      });
      expect(await readAllPages(commenter.client, path)).toEqual([hiddenComment]);
      expect(await readAllPages(organiser.client, path)).toEqual([hiddenComment]);
      expect(await readAllPages(member.client, path)).toEqual([]);
    });

    test('restores a hidden comment', async () => {
      const { organiser, member, comment, path, readCommentCount } = await createThread();
      await hideComment(organiser, comment);

      await sendStatus(organiser, comment, 'published');

      expect(await readAllPages(member.client, path)).toEqual([comment]);
      expect(await readCommentCount()).toBe(1);
    });

    test('cannot restore a deleted comment', async () => {
      const { organiser, commenter, comment } = await createThread();
      await commenter.client.delete(`/comments/${comment.id}`);

      expectError(await sendStatus(organiser, comment, 'published'), 'not_found');
    });

    test("refuses the contribution's author", async () => {
      const { member, comment } = await createThread();

      expectError(await sendStatus(member, comment, 'hidden'), 'forbidden');
    });
  });
});
