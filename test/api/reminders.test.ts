import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import {
  createProjectWithChallenge,
  createProjectWithEvent,
  joinChallenge,
  sendRsvp,
  setProjectStatus,
} from '../factories/activities';
import { readAllPages } from '../factories/clients';
import { createContribution } from '../factories/contributions';
import { createQuestionnaire, createResponse, OPTIONS } from '../factories/questionnaires';
import { describeBothStores } from './support/servers';

function readReminders({ member }) {
  return readAllPages(member.client, '/me/reminders');
}

describeBothStores('GET /me/reminders', server => {
  describe('an event that the user is going to', () => {
    async function createFixture() {
      const fixture = await createProjectWithEvent(server);
      await sendRsvp(fixture.member, fixture.event);
      return fixture;
    }

    test('is due at its start', async () => {
      const fixture = await createFixture();
      const { id, title, placeName, startsAt } = fixture.event;

      expect(await readReminders(fixture)).toEqual([
        { subjectType: 'event', subjectId: id, subjectTitle: title, placeName, dueAt: startsAt },
      ]);
    });

    test.each([
      ['the answer becomes "maybe"', ({ member, event }) => sendRsvp(member, event, 'maybe')],
      [
        'it is cancelled',
        ({ organiser, path }) => organiser.client.patch(path, { isCancelled: true }),
      ],
      ['it has started', () => server.clock.advanceTime(5 * DAY_MS)],
      ['its project becomes a draft', fixture => setProjectStatus(fixture, 'draft')],
    ])('is left out when %s', async (_condition, applyCondition) => {
      const fixture = await createFixture();

      await applyCondition(fixture);

      expect(await readReminders(fixture)).toEqual([]);
    });
  });

  describe('a challenge that the user has joined', () => {
    async function createFixture() {
      const fixture = await createProjectWithChallenge(server, { target: 1 });
      await joinChallenge(fixture.member, fixture.challenge);
      return fixture;
    }

    test('is due at its end', async () => {
      const fixture = await createFixture();

      expect(await readReminders(fixture)).toMatchObject([
        { subjectType: 'challenge', dueAt: fixture.challenge.endsAt },
      ]);
    });

    test.each([
      [
        'it is completed',
        ({ member, project }) => createContribution(member, project, { type: 'place' }),
      ],
      ['the user leaves it', ({ member, path }) => member.client.delete(`${path}/participation`)],
      ['its project closes', fixture => setProjectStatus(fixture, 'closed')],
    ])('is left out when %s', async (_condition, applyCondition) => {
      const fixture = await createFixture();

      await applyCondition(fixture);

      expect(await readReminders(fixture)).toEqual([]);
    });
  });

  describe('a questionnaire', () => {
    function createFixture(overrides = {}) {
      const closesAt = getTimestamp(server.clock, 3 * DAY_MS);
      return createQuestionnaire(server, { closesAt, ...overrides });
    }

    test('is due when it closes', async () => {
      const fixture = await createFixture();

      expect(await readReminders(fixture)).toMatchObject([
        { subjectType: 'questionnaire', dueAt: fixture.questionnaire.closesAt },
      ]);
    });

    test('is left out once it is answered', async () => {
      const fixture = await createFixture();

      await createResponse(fixture.member, fixture.questionnaire, [OPTIONS[0]]);

      expect(await readReminders(fixture)).toEqual([]);
    });

    test.each([{ closesAt: null }, { isSurvey: true }])('is left out with %p', async overrides => {
      expect(await readReminders(await createFixture(overrides))).toEqual([]);
    });
  });
});
