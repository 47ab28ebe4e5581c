import { randomUUID } from 'node:crypto';

import { flaggedItemSchema } from '@nabura/domain/flags';
import { hiddenItemSchema } from '@nabura/domain/moderation';

import { readAllPages, readBody } from '../factories/clients';
import {
  createComment,
  createProjectWithContribution,
  hideComment,
  hideContribution,
  readContribution,
} from '../factories/contributions';
import { buildFlagInput, createFlag } from '../factories/flags';
import { banPerson, createProject } from '../factories/projects';
import { createResident } from '../factories/users';
import { setProjectStatus } from './support/content';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('flags', server => {
  async function createFixture() {
    const fixture = await createProjectWithContribution(server);
    const { client } = fixture.organiser;
    const projectPath = `/projects/${fixture.project.id}`;

    return {
      ...fixture,
      projectPath,
      reporter: await createResident(server),
      readQueue: () => readAllPages(client, `${projectPath}/flags`),
      sendResolution: (action, targetType, { id: targetId }) =>
        client.post(`${projectPath}/flag-resolutions`, {
          action,
          targetType,
          targetId,
          reason: 'Spam',
        }),
    };
  }

  describe('POST /flags', () => {
    test('mails a flag to support once, however often it is sent', async () => {
      const { reporter, contribution } = await createFixture();
      const input = buildFlagInput('contribution', contribution, { note: 'Advertises a shop' });

      const responses = await Promise.all([1, 2].map(() => reporter.client.post('/flags', input)));
      await server.runQueuedJobs();

      expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
      expect(server.mails.filter(mail => mail.text.includes(contribution.id))).toEqual([
        {
          to: 'support@nabura.example',
          replyTo: reporter.user.email,
          subject: 'Nabura: contribution flagged (spam)',
          text: expect.stringMatching(/Advertises a shop[^]*Plant trees along the canal/),
        },
      ]);
    });

    test('accepts a repeat after the target was hidden', async () => {
      const { organiser, reporter, contribution } = await createFixture();
      const flag = await createFlag(reporter, 'contribution', contribution);
      await hideContribution(organiser, contribution);

      expect((await reporter.client.post('/flags', flag)).body).toEqual(flag);
    });

    test('is allowed in a closed project', async () => {
      const { project, organiser, reporter, contribution, readQueue } = await createFixture();
      await setProjectStatus(organiser, project, 'closed');

      await createFlag(reporter, 'contribution', contribution);

      expect(await readQueue()).toHaveLength(1);
    });

    test("refuses the id of another user's flag", async () => {
      const { organiser, reporter, contribution } = await createFixture();
      const flag = await createFlag(reporter, 'contribution', contribution);

      expectError(await organiser.client.post('/flags', flag), 'id_conflict');
    });

    test("refuses the caller's own contribution", async () => {
      const { member, contribution } = await createFixture();

      expectError(
        await member.client.post('/flags', buildFlagInput('contribution', contribution)),
        'forbidden',
      );
    });

    test('refuses a banned user', async () => {
      const { project, organiser, reporter, contribution } = await createFixture();
      await banPerson(organiser, project, reporter);

      expectError(
        await reporter.client.post('/flags', buildFlagInput('contribution', contribution)),
        'user_banned',
      );
    });

    test.each(['contribution', 'comment', 'person'])(
      'returns 404 for an unknown %s',
      async type => {
        const { client } = await createResident(server);

        expectError(
          await client.post('/flags', buildFlagInput(type, { id: randomUUID() })),
          'not_found',
        );
      },
    );

    test('refuses an unknown reason', async () => {
      const { member, reporter } = await createFixture();
      const input = buildFlagInput('person', member.user, { reason: 'dislike' });

      expectInvalidField(await reporter.client.post('/flags', input), 'reason');
    });
  });

  describe('GET /projects/:id/flags', () => {
    test('groups the flags on a target without naming a reporter', async () => {
      const { member, reporter, contribution, readQueue } = await createFixture();
      const comment = await createComment(member, contribution, 'Buy my product');
      const { createdAt } = await createFlag(reporter, 'comment', comment);
      server.clock.advanceTime(1000);
      await createFlag(reporter, 'comment', comment, { reason: 'other', note: 'Still there' });
      await createFlag(await createResident(server), 'comment', comment);

      expect(
        flaggedItemSchema
          .strict()
          .array()
          .parse(await readQueue()),
      ).toEqual([
        {
          targetType: 'comment',
          targetId: comment.id,
          contributionId: contribution.id,
          contributionTitle: contribution.title,
          text: 'Buy my product',
          author: comment.author,
          authorRole: 'member',
          reporterCount: 2,
          reasons: ['other', 'spam'],
          notes: ['Still there'],
          flaggedAt: createdAt,
        },
      ]);
    });

    test('drops content that its author deleted', async () => {
      const { member, reporter, contribution, readQueue } = await createFixture();
      await createFlag(reporter, 'contribution', contribution);

      await readBody(member.client.delete(`/contributions/${contribution.id}`));

      expect(await readQueue()).toEqual([]);
    });

    test('does not list a flag again after its target is hidden and restored', async () => {
      const { organiser, reporter, contribution, readQueue } = await createFixture();
      await createFlag(reporter, 'contribution', contribution);
      await hideContribution(organiser, contribution);

      await readBody(
        organiser.client.put(`/contributions/${contribution.id}/moderation`, {
          status: 'published',
        }),
      );

      expect(await readQueue()).toEqual([]);
    });

    test('lists a flagged member, but not a flagged organiser', async () => {
      const { organiser, member, reporter, readQueue } = await createFixture();

      await createFlag(reporter, 'person', member.user);
      await createFlag(reporter, 'person', organiser.user);

      expect(await readQueue()).toMatchObject([{ targetType: 'person', targetId: member.user.id }]);
    });
  });

  describe('POST /projects/:id/flag-resolutions', () => {
    test.each([
      ['dismiss', 'published', false],
      ['hide', 'hidden', false],
      ['ban', 'hidden', true],
    ])('%s empties the queue and leaves the content %s', async (action, status, isBanned) => {
      const { member, reporter, contribution, readQueue, sendResolution } = await createFixture();
      await createFlag(reporter, 'contribution', contribution);

      await readBody(sendResolution(action, 'contribution', contribution));

      expect(await readQueue()).toEqual([]);
      expect(await readContribution(member, contribution)).toMatchObject({
        status,
        projectAccess: { isBanned },
      });
    });

    test('bans a flagged person', async () => {
      const { member, reporter, projectPath, sendResolution } = await createFixture();
      await createFlag(reporter, 'person', member.user);

      await readBody(sendResolution('ban', 'person', member.user));

      expectError(await member.client.put(`${projectPath}/membership`), 'user_banned');
    });

    test('dismisses a flag on a person in one project only', async () => {
      const { member, reporter, sendResolution } = await createFixture();
      const otherFixture = await createFixture();
      await readBody(member.client.put(`${otherFixture.projectPath}/membership`));
      await createFlag(reporter, 'person', member.user);

      await readBody(sendResolution('dismiss', 'person', member.user));

      expect(await otherFixture.readQueue()).toHaveLength(1);
    });

    test('refuses to hide a person', async () => {
      const { member, sendResolution } = await createFixture();

      expectInvalidField(await sendResolution('hide', 'person', member.user), 'action');
    });

    test('returns 404 for content of another project', async () => {
      const { sendResolution } = await createFixture();
      const { contribution } = await createProjectWithContribution(server);

      expectError(await sendResolution('ban', 'contribution', contribution), 'not_found');
    });

    test('refuses a member', async () => {
      const { member, contribution, projectPath } = await createFixture();
      const resolution = {
        action: 'dismiss',
        targetType: 'contribution',
        targetId: contribution.id,
      };

      expectError(
        await member.client.post(`${projectPath}/flag-resolutions`, resolution),
        'forbidden',
      );
    });
  });

  test('GET /projects/:id/hidden-content lists both kinds, newest first', async () => {
    const { organiser, member, contribution, projectPath } = await createFixture();
    server.clock.advanceTime(1000);
    const comment = await hideComment(organiser, await createComment(member, contribution), 'Rude');
    await hideContribution(organiser, contribution, 'Off topic');

    const items = await readAllPages(organiser.client, `${projectPath}/hidden-content`);

    expect(hiddenItemSchema.strict().array().parse(items)).toMatchObject([
      { targetType: 'comment', targetId: comment.id, moderationReason: 'Rude' },
      { targetType: 'contribution', targetId: contribution.id, moderationReason: 'Off topic' },
    ]);
  });

  test.each(['flags', 'hidden-content', 'overview'])(
    'GET /projects/:id/%s refuses the organiser of another project',
    async segment => {
      const { projectPath } = await createFixture();
      const { organiser } = await createProject(server);

      expectError(await organiser.client.get(`${projectPath}/${segment}`), 'forbidden');
    },
  );
});
