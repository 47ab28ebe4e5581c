import { SECOND_MS } from '@nabura/domain/time';

import { readBody } from '../factories/clients';
import {
  createComment,
  createProjectWithContribution,
  hideComment,
  hideContribution,
  likeContribution,
  reviewContribution,
} from '../factories/contributions';
import { readNotificationKinds, readNotifications } from '../factories/notifications';
import { createResident } from '../factories/users';
import { describeBothStores } from './support/servers';

describeBothStores('notifications about contributions', server => {
  /** The member is the author; the neighbour has done nothing yet. */
  async function createFixture() {
    const neighbour = await createResident(server, { displayName: 'Sanne' });
    return { ...(await createProjectWithContribution(server)), neighbour };
  }

  function createLaterComment(author, contribution, body) {
    server.clock.advanceTime(SECOND_MS);
    return createComment(author, contribution, body);
  }

  describe('likes', () => {
    test('share one notification that names the latest person', async () => {
      const { organiser, member, neighbour, contribution } = await createFixture();

      for (const account of [organiser, neighbour, member]) {
        server.clock.advanceTime(SECOND_MS);
        await likeContribution(account, contribution);
      }

      expect(await readNotifications(member)).toMatchObject([
        {
          kind: 'like',
          subjectId: contribution.id,
          actor: { displayName: 'Sanne' },
          otherActorCount: 1,
        },
      ]);
    });

    test('leave no notification once removed', async () => {
      const { member, neighbour, contribution } = await createFixture();
      await likeContribution(neighbour, contribution);

      await neighbour.client.delete(`/contributions/${contribution.id}/like`);

      expect(await readNotifications(member)).toEqual([]);
    });
  });

  describe('comments', () => {
    test('notify the author once, with the latest comment by someone else', async () => {
      const { project, member, neighbour, contribution } = await createFixture();

      await createLaterComment(neighbour, contribution, 'First');
      const comment = await createLaterComment(neighbour, contribution, 'Second');
      await createLaterComment(member, contribution, 'Thanks');

      expect(await readNotifications(member)).toEqual([
        {
          id: comment.id,
          kind: 'comment',
          subjectType: 'contribution',
          subjectId: contribution.id,
          subjectTitle: contribution.title,
          projectTitle: project.title,
          actor: comment.author,
          otherActorCount: 0,
          body: 'Second',
          reviewStatus: null,
          isRead: false,
          createdAt: comment.createdAt,
        },
      ]);
    });

    test('notify earlier commenters, but not later ones', async () => {
      const { organiser, neighbour, contribution } = await createFixture();

      await createLaterComment(neighbour, contribution, 'Question');
      await createLaterComment(organiser, contribution, 'Answer');

      expect(await readNotifications(neighbour)).toMatchObject([{ kind: 'reply', body: 'Answer' }]);
      expect(await readNotifications(organiser)).toEqual([]);
    });

    test('fall back to the previous comment when the latest is hidden', async () => {
      const { organiser, member, neighbour, contribution } = await createFixture();
      await createLaterComment(neighbour, contribution, 'Polite');

      await hideComment(organiser, await createLaterComment(neighbour, contribution, 'Rude'));

      expect(await readNotifications(member)).toMatchObject([{ body: 'Polite' }]);
    });

    test('of a former member have no name', async () => {
      const { member, neighbour, contribution } = await createFixture();
      await createComment(neighbour, contribution);

      await readBody(neighbour.client.post('/me/deletion-request', {}));

      expect(await readNotifications(member)).toMatchObject([{ kind: 'comment', actor: null }]);
    });
  });

  test('a blocked person causes none', async () => {
    const { member, neighbour, contribution } = await createFixture();
    await likeContribution(neighbour, contribution);
    await createComment(neighbour, contribution);

    await readBody(member.client.put(`/users/${neighbour.user.id}/block`));

    expect(await readNotifications(member)).toEqual([]);
  });

  describe('official replies', () => {
    test('reach the author and everyone who liked, once each', async () => {
      const { organiser, member, neighbour, contribution } = await createFixture();
      await member.client.patch('/me', { mutedNotificationCategories: ['likes'] });
      const accounts = [member, neighbour, organiser];
      await Promise.all(accounts.map(account => likeContribution(account, contribution)));

      await reviewContribution(organiser, contribution, 'planned');

      expect(await Promise.all(accounts.map(readNotificationKinds))).toEqual([
        ['review'],
        ['review'],
        [],
      ]);
    });

    test('show each step, newest first', async () => {
      const { organiser, member, contribution } = await createFixture();

      await reviewContribution(organiser, contribution, 'planned', 'This autumn.');
      server.clock.advanceTime(SECOND_MS);
      await reviewContribution(organiser, contribution, 'completed', 'Planted.');

      expect(await readNotifications(member)).toMatchObject([
        { reviewStatus: 'completed', body: 'Planted.' },
        { reviewStatus: 'planned', body: 'This autumn.' },
      ]);
    });

    test.each([
      ['is hidden', ({ organiser, contribution }) => hideContribution(organiser, contribution)],
      [
        'is deleted',
        ({ member, contribution }) => member.client.delete(`/contributions/${contribution.id}`),
      ],
      [
        'has a blocked author',
        ({ member, neighbour }) => neighbour.client.put(`/users/${member.user.id}/block`),
      ],
    ])('disappear for others when the contribution %s', async (_condition, applyCondition) => {
      const fixture = await createFixture();
      await likeContribution(fixture.neighbour, fixture.contribution);
      await reviewContribution(fixture.organiser, fixture.contribution, 'planned');

      await applyCondition(fixture);

      expect(await readNotifications(fixture.neighbour)).toEqual([]);
    });
  });

  describe('moderation', () => {
    test('tells the author of a contribution of each change of status, with the reason', async () => {
      const { organiser, member, contribution } = await createFixture();

      await hideContribution(organiser, contribution, 'Off topic');
      await hideContribution(organiser, contribution, 'Off topic');
      server.clock.advanceTime(SECOND_MS);
      await organiser.client.put(`/contributions/${contribution.id}/moderation`, {
        status: 'published',
      });

      expect(await readNotifications(member)).toMatchObject([
        { kind: 'contribution_restored', body: null },
        { kind: 'contribution_hidden', body: 'Off topic' },
      ]);
    });

    test('points the author of a hidden comment to its contribution', async () => {
      const { organiser, neighbour, contribution } = await createFixture();

      await hideComment(organiser, await createComment(neighbour, contribution), 'Insulting');

      expect(await readNotifications(neighbour)).toMatchObject([
        { kind: 'comment_hidden', subjectId: contribution.id, body: 'Insulting' },
      ]);
    });
  });

  test.each([
    ['likes', ['comment', 'contribution_hidden', 'review']],
    ['comments', ['contribution_hidden', 'like', 'review']],
    ['reviews', ['comment', 'contribution_hidden', 'like']],
  ])('muting %s leaves %j', async (category, expectedKinds) => {
    const { organiser, member, neighbour, contribution } = await createFixture();
    await likeContribution(neighbour, contribution);
    await createComment(neighbour, contribution);
    await reviewContribution(organiser, contribution, 'planned');
    await hideContribution(organiser, contribution);

    await readBody(member.client.patch('/me', { mutedNotificationCategories: [category] }));

    expect((await readNotificationKinds(member)).sort()).toEqual(expectedKinds);
  });
});
