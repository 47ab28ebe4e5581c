import { PAGE_SIZE } from '@nabura/domain/pagination';
import { DAY_MS, SECOND_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import {
  createEvent,
  createProjectWithChallenge,
  createProjectWithEvent,
  sendRsvp,
  setProjectStatus,
} from '../factories/activities';
import { readAllIds } from '../factories/contributions';
import {
  readNotificationKinds,
  readNotifications,
  readUnreadCount,
  setReadMarker,
} from '../factories/notifications';
import { createMember, createProjectWithMember } from '../factories/projects';
import { buildQuestionnaireInput, createQuestionnaire } from '../factories/questionnaires';
import { createResident } from '../factories/users';
import { expectInvalidField } from './support/errors';
import { describeBothStores, runScheduledJob } from './support/servers';

describeBothStores('notifications', server => {
  describe('project activity', () => {
    test('a new event reaches the members, but not its creator or anyone else', async () => {
      const resident = await createResident(server);

      const { organiser, member } = await createProjectWithEvent(server);

      expect(await Promise.all([member, organiser, resident].map(readNotificationKinds))).toEqual([
        ['event_created'],
        [],
        [],
      ]);
    });

    test.each([
      ['event', createProjectWithEvent],
      ['challenge', createProjectWithChallenge],
    ])('repeated edits of one %s share a notification', async (type, createFixture) => {
      const { organiser, member, path } = await createFixture(server);

      for (const title of ['Second title', 'Third title']) {
        server.clock.advanceTime(SECOND_MS);
        await organiser.client.patch(path, { title });
      }

      expect(await readNotifications(member)).toMatchObject([
        { kind: `${type}_changed`, subjectType: type, subjectTitle: 'Third title' },
        { kind: `${type}_created` },
      ]);
    });

    test('saving an event unchanged notifies no one', async () => {
      const { organiser, member, event, path } = await createProjectWithEvent(server);

      await organiser.client.patch(path, event).expect(200);

      expect(await readNotificationKinds(member)).toEqual(['event_created']);
    });

    test('a cancellation reaches an attendee who is not a member', async () => {
      const { organiser, event, path } = await createProjectWithEvent(server);
      const resident = await createResident(server);
      await sendRsvp(resident, event, 'maybe');

      await organiser.client.patch(path, { isCancelled: true });

      expect(await readNotificationKinds(resident)).toEqual(['event_cancelled']);
    });

    test('a questionnaire appears when it opens', async () => {
      const { member } = await createQuestionnaire(server, {
        opensAt: getTimestamp(server.clock, DAY_MS),
      });
      expect(await readNotificationKinds(member)).toEqual([]);

      server.clock.advanceTime(DAY_MS);

      expect(await readNotificationKinds(member)).toEqual(['questionnaire_opened']);
    });

    test('a survey reaches surveyors, but not other members', async () => {
      const { project, organiser, member } = await createProjectWithMember(server, {
        isProfessional: true,
      });
      const surveyor = await createMember(server, project, { role: 'surveyor' });
      const input = buildQuestionnaireInput(server, project, { isSurvey: true });

      await organiser.client.post('/questionnaires', input).expect(201);

      expect(await readNotificationKinds(surveyor)).toEqual(['questionnaire_opened']);
      expect(await readNotificationKinds(member)).toEqual([]);
    });

    test.each([
      ['the project becomes a draft', fixture => setProjectStatus(fixture, 'draft')],
      ['its subject is deleted', ({ organiser, path }) => organiser.client.delete(path)],
      [
        'project activity is muted',
        ({ member }) =>
          member.client.patch('/me', { mutedNotificationCategories: ['projectActivity'] }),
      ],
    ])('is neither listed nor counted when %s', async (_condition, applyCondition) => {
      const fixture = await createProjectWithChallenge(server);

      await applyCondition(fixture);

      expect(await readNotifications(fixture.member)).toEqual([]);
      expect(await readUnreadCount(fixture.member)).toBe(0);
    });
  });

  describe('the read marker', () => {
    test('leaves a notification unread that arrived after the list was shown', async () => {
      const fixture = await createProjectWithEvent(server);
      server.clock.advanceTime(SECOND_MS);
      await createEvent(server, fixture);

      await setReadMarker(fixture.member, fixture.event.createdAt).expect(204);

      expect(await readNotifications(fixture.member)).toMatchObject([
        { isRead: false },
        { isRead: true },
      ]);
      expect(await readUnreadCount(fixture.member)).toBe(1);
    });

    test('never moves back', async () => {
      const { member, event } = await createProjectWithEvent(server);
      await setReadMarker(member, event.createdAt);

      await setReadMarker(member, '2020-01-01T00:00Z');

      expect(await readUnreadCount(member)).toBe(0);
    });

    test('cannot cover future notifications', async () => {
      const fixture = await createProjectWithMember(server);
      await setReadMarker(fixture.member, '2099-01-01T00:00Z').expect(204);

      server.clock.advanceTime(SECOND_MS);
      await createEvent(server, fixture);

      expect(await readUnreadCount(fixture.member)).toBe(1);
    });

    test('must be a time', async () => {
      expectInvalidField(await setReadMarker(await createResident(server), 'now'), 'readUntil');
    });
  });

  test('pages hold each of many simultaneous notifications once', async () => {
    const fixture = await createProjectWithMember(server);
    await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => createEvent(server, fixture)));

    const ids = await readAllIds(fixture.member, '/me/notifications');

    expect([ids.length, new Set(ids).size]).toEqual([PAGE_SIZE + 2, PAGE_SIZE + 2]);
  });

  test('the clean-up job deletes only those older than 180 days', async () => {
    const fixture = await createProjectWithEvent(server);
    server.clock.advanceTime(2 * DAY_MS);
    const laterEvent = await createEvent(server, fixture);
    server.clock.advanceTime(179 * DAY_MS);

    await runScheduledJob(server, 'delete-old-notifications');

    expect(await readNotifications(fixture.member)).toMatchObject([{ subjectId: laterEvent.id }]);
  });
});
