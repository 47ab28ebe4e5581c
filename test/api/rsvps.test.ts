import { PAGE_SIZE } from '@nabura/domain/pagination';
import { DAY_MS } from '@nabura/domain/time';

import { createProjectWithEvent, sendRsvp, setProjectStatus } from '../factories/activities';
import { readAllPages, readBody } from '../factories/clients';
import { readAllIds } from '../factories/contributions';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores, setUpApiServer } from './support/servers';
import { subscribeToProjects } from './support/sockets';

describeBothStores('RSVPs', server => {
  test('lets a resident who is not a member answer, and lists them without an e-mail address', async () => {
    const { member, event, path } = await createProjectWithEvent(server);
    const resident = await createResident(server, { displayName: 'Sanne' });

    await sendRsvp(resident, event);

    expect(await readAllPages(member.client, `${path}/attendees`)).toEqual([
      {
        id: resident.user.id,
        userId: resident.user.id,
        eventId: event.id,
        displayName: 'Sanne',
        avatarUrl: null,
        answer: 'going',
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('moves a changed answer from one count to the other', async () => {
    const { member, event } = await createProjectWithEvent(server);
    await sendRsvp(member, event, 'going');

    const answeredEvent = await sendRsvp(member, event, 'maybe');

    expect(answeredEvent).toMatchObject({ goingCount: 0, maybeCount: 1, rsvpAnswer: 'maybe' });
  });

  test('counts concurrent copies of one answer once', async () => {
    const { member, event } = await createProjectWithEvent(server);

    const events = await Promise.all([1, 2, 3].map(() => sendRsvp(member, event)));

    expect(events.map(({ goingCount }) => goingCount)).toEqual([1, 1, 1]);
  });

  test('never lists someone who is not going', async () => {
    const { organiser, member, event, path } = await createProjectWithEvent(server);

    await sendRsvp(member, event, 'no');

    expect(await readAllIds(organiser, `${path}/attendees`)).toEqual([]);
  });

  test('lists "going" before "maybe" across pages', async () => {
    const { member, event, path } = await createProjectWithEvent(server);
    const answers = Array.from({ length: PAGE_SIZE + 2 }, (_, index) =>
      index % 2 ? 'going' : 'maybe',
    );
    await Promise.all(
      answers.map(async answer => sendRsvp(await createResident(server), event, answer)),
    );

    const attendees = await readAllPages(member.client, `${path}/attendees`);

    expect(attendees.map(attendee => attendee.answer)).toEqual(answers.sort());
  });

  test('leaves a blocked person out of the list', async () => {
    const { organiser, member, event, path } = await createProjectWithEvent(server);
    await sendRsvp(organiser, event);

    await readBody(member.client.put(`/users/${organiser.user.id}/block`));

    expect(await readAllIds(member, `${path}/attendees`)).toEqual([]);
  });

  test('neither counts nor lists a former member', async () => {
    const { organiser, member, event, path } = await createProjectWithEvent(server);
    await sendRsvp(member, event);

    await readBody(member.client.post('/me/deletion-request', {}));

    expect(await readBody(organiser.client.get(path))).toMatchObject({ goingCount: 0 });
    expect(await readAllIds(organiser, `${path}/attendees`)).toEqual([]);
  });

  test.each([
    ['the event has ended', 'event_closed', () => server.clock.advanceTime(6 * DAY_MS)],
    [
      'the event is cancelled',
      'event_closed',
      ({ organiser, path }) => organiser.client.patch(path, { isCancelled: true }),
    ],
    ['the project is closed', 'project_closed', fixture => setProjectStatus(fixture, 'closed')],
    ['the project is a draft', 'not_found', fixture => setProjectStatus(fixture, 'draft')],
    [
      'the user is banned',
      'user_banned',
      ({ project, organiser, member }) =>
        organiser.client.put(`/projects/${project.id}/bans/${member.user.id}`),
    ],
  ])('refuses an answer when %s', async (_condition, expectedCode, applyCondition) => {
    const fixture = await createProjectWithEvent(server);
    await applyCondition(fixture);

    const response = await fixture.member.client.put(`${fixture.path}/rsvp`, { answer: 'going' });

    expectError(response, expectedCode);
  });

  test('accepts a retry of the stored answer after the event has ended', async () => {
    const { member, event } = await createProjectWithEvent(server);
    await sendRsvp(member, event);
    server.clock.advanceTime(6 * DAY_MS);

    expect(await sendRsvp(member, event)).toMatchObject({ goingCount: 1 });
  });

  test('refuses an unknown answer', async () => {
    const { member, path } = await createProjectWithEvent(server);

    expectInvalidField(await member.client.put(`${path}/rsvp`, { answer: 'yes' }), 'answer');
  });
});

describe('socket events', () => {
  const server = setUpApiServer();

  test('an RSVP sends the new counts and no name', async () => {
    const { project, organiser, member, event } = await createProjectWithEvent(server);
    const socket = await subscribeToProjects(server, organiser, [project.id]);

    await sendRsvp(member, event);

    let message;
    do {
      message = await socket.readMessage();
    } while (message.type === 'feed.item');
    expect(message).toEqual({
      type: 'rsvp.changed',
      projectId: project.id,
      eventId: event.id,
      goingCount: 1,
      maybeCount: 0,
    });
  });
});
