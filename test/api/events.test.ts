import { randomUUID } from 'node:crypto';

import { PAGE_SIZE } from '@nabura/domain/pagination';
import { DAY_MS, HOUR_MS } from '@nabura/domain/time';

import {
  buildEventInput,
  buildPeriod,
  createEvent,
  createProjectWithEvent,
  sendRsvp,
  setProjectStatus,
} from '../factories/activities';
import { readBody } from '../factories/clients';
import { createIsolatedProject, readAllIds } from '../factories/contributions';
import { createProjectWithMember } from '../factories/projects';
import { movePosition } from '../factories/traces';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('events', server => {
  describe('POST /events', () => {
    test('lets an organiser create an event', async () => {
      const { project, organiser } = await createProjectWithMember(server);
      const input = buildEventInput(server, project);

      const response = await organiser.client.post('/events', input);

      expect(response.status).toBe(201);
      expect(response.body).toMatchObject({ ...input, goingCount: 0, rsvpAnswer: null });
    });

    test('returns the stored event for a retry, even after the project has closed', async () => {
      const { project, organiser, event } = await createProjectWithEvent(server);
      await setProjectStatus({ project, organiser }, 'closed');

      const response = await organiser.client.post('/events', { ...event, title: 'Changed' });

      expect([response.status, response.body.title]).toEqual([200, event.title]);
    });

    test('stores concurrent copies of one request once', async () => {
      const { project, organiser } = await createProjectWithMember(server);
      const input = buildEventInput(server, project);

      const responses = await Promise.all(
        [1, 2].map(() => organiser.client.post('/events', input)),
      );

      expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
    });

    test("refuses the id of another organiser's event", async () => {
      const { event } = await createProjectWithEvent(server);
      const { project, organiser } = await createProjectWithMember(server);
      const input = buildEventInput(server, project, { id: event.id });

      expectError(await organiser.client.post('/events', input), 'id_conflict');
    });

    test.each([
      ['member', 'active', 'forbidden'],
      ['member', 'draft', 'not_found'],
      ['organiser', 'closed', 'project_closed'],
    ])('refuses the %s of a project that is %s', async (role, status, expectedCode) => {
      const fixture = await createProjectWithMember(server, { status });
      const input = buildEventInput(server, fixture.project);

      expectError(await fixture[role].client.post('/events', input), expectedCode);
    });

    test.each([
      ['title', 'Hi'],
      ['placeName', ' '],
      ['lat', 91],
      ['startsAt', '2027-03-28 09:00'],
      ['endsAt', '2020-01-01T00:00Z'],
    ])('refuses the %s %p', async (field, value) => {
      const { project, organiser } = await createProjectWithMember(server);
      const input = buildEventInput(server, project, { [field]: value });

      expectInvalidField(await organiser.client.post('/events', input), field);
    });

    test('stores times with different offsets in UTC', async () => {
      const period = { startsAt: '2027-03-28T00:15+01:00', endsAt: '2027-03-28T04:00+02:00' };

      const { event } = await createProjectWithEvent(server, period);

      expect(event).toMatchObject({
        startsAt: '2027-03-27T23:15:00.000Z',
        endsAt: '2027-03-28T02:00:00.000Z',
      });
    });
  });

  describe('PATCH /events/:id', () => {
    test.each([{ placeName: 'The mill' }, { isCancelled: true }])(
      'lets an organiser apply %p and keeps the other fields',
      async update => {
        const { organiser, event, path } = await createProjectWithEvent(server);

        const updatedEvent = await readBody(organiser.client.patch(path, update));

        expect(updatedEvent).toEqual({ ...event, ...update, revision: 1 });
      },
    );

    test.each([{ title: 'My party' }, { isCancelled: true }])(
      'refuses %p from a member',
      async update => {
        const { member, path } = await createProjectWithEvent(server);

        expectError(await member.client.patch(path, update), 'forbidden');
      },
    );

    test('refuses a start that is not before the stored end', async () => {
      const { organiser, event, path } = await createProjectWithEvent(server);

      expectInvalidField(await organiser.client.patch(path, { startsAt: event.endsAt }), 'endsAt');
    });
  });

  describe.each(['', '/attendees', '/calendar'])('GET /events/:id%s', suffix => {
    test('answers a resident who is not a member', async () => {
      const { path } = await createProjectWithEvent(server);
      const { client } = await createResident(server);

      expect((await client.get(path + suffix)).status).toBe(200);
    });

    test('hides the event of a draft project from a member', async () => {
      const { project, organiser, member, path } = await createProjectWithEvent(server);
      await setProjectStatus({ project, organiser }, 'draft');

      expectError(await member.client.get(path + suffix), 'not_found');
    });

    test('returns 404 for an unknown id', async () => {
      const { client } = await createResident(server);

      expectError(await client.get(`/events/${randomUUID()}${suffix}`), 'not_found');
    });
  });

  describe('GET /events/:id/calendar', () => {
    async function readCalendarLines({ member, path }) {
      const response = await member.client
        .get(`${path}/calendar`)
        .expect('Content-Type', /^text\/calendar/);
      return response.text.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);
    }

    test('writes the times in UTC', async () => {
      const period = { startsAt: '2027-10-31T00:15+02:00', endsAt: '2027-10-31T04:00+01:00' };

      const lines = await readCalendarLines(await createProjectWithEvent(server, period));

      expect(lines).toEqual(
        expect.arrayContaining(['DTSTART:20271030T221500Z', 'DTEND:20271031T030000Z']),
      );
    });

    test('keeps text with separators and line breaks inside its property', async () => {
      const description = `Café; thé, ${'🌳'.repeat(80)}\rEND:VEVENT\r\nURL:x\u0007y`;

      const lines = await readCalendarLines(await createProjectWithEvent(server, { description }));

      expect(lines).toContain(
        `DESCRIPTION:Café\\; thé\\, ${'🌳'.repeat(80)}\\nEND:VEVENT\\nURL:x y`,
      );
    });

    test('keeps the UID and raises the sequence after a change', async () => {
      const fixture = await createProjectWithEvent(server);
      await fixture.organiser.client.patch(fixture.path, { isCancelled: true });

      const lines = await readCalendarLines(fixture);

      expect(lines).toEqual(
        expect.arrayContaining([`UID:${fixture.event.id}`, 'SEQUENCE:1', 'STATUS:CANCELLED']),
      );
    });
  });

  describe('lists', () => {
    test('include the description', async () => {
      const fixture = await createIsolatedProject(server);
      await createEvent(server, fixture, { description: 'Bring gloves' });

      const { items } = await readBody(fixture.organiser.client.get('/events'));

      expect(items).toMatchObject([{ description: 'Bring gloves' }]);
    });

    test('keep an event upcoming until it ends, soonest first', async () => {
      const fixture = await createProjectWithEvent(server);
      const ongoingEvent = await createEvent(server, fixture, buildPeriod(server, -HOUR_MS));
      await createEvent(server, fixture, buildPeriod(server, -HOUR_MS, HOUR_MS));

      expect(await readAllIds(fixture.member, '/events')).toEqual([
        ongoingEvent.id,
        fixture.event.id,
      ]);
    });

    test("include another project's event within 5 km only", async () => {
      const fixture = await createIsolatedProject(server);
      const nearEvent = await createEvent(server, fixture, movePosition(fixture.center, 4900));
      await createEvent(server, fixture, movePosition(fixture.center, 4000, 4000));
      const resident = await createResident(server);

      expect(await readAllIds(resident, '/events', fixture.center)).toEqual([nearEvent.id]);
    });

    test.each(['/events', '/me/events'])('leave a draft project out of %s', async path => {
      const { project, organiser, member, event } = await createProjectWithEvent(server);
      await sendRsvp(member, event);
      await setProjectStatus({ project, organiser }, 'draft');

      expect(await readAllIds(member, path)).toEqual([]);
    });

    test.each([
      ['going', 1],
      ['maybe', 1],
      ['no', 0],
    ])('after the answer %s, hold %i of my events', async (answer, expectedCount) => {
      const { member, event } = await createProjectWithEvent(server);
      await sendRsvp(member, event, answer);

      expect(await readAllIds(member, '/me/events')).toHaveLength(expectedCount);
    });

    test.each([
      ['upcoming', DAY_MS],
      ['past', -DAY_MS],
    ])('return each %s event once when many start together', async (timeframe, offsetMs) => {
      const fixture = await createProjectWithMember(server);
      const events = await Promise.all(
        Array.from({ length: PAGE_SIZE + 2 }, () =>
          createEvent(server, fixture, buildPeriod(server, offsetMs)),
        ),
      );

      const ids = await readAllIds(fixture.member, `/projects/${fixture.project.id}/events`, {
        timeframe,
      });

      expect(ids.sort()).toEqual(events.map(event => event.id).sort());
    });
  });
});
