import { randomUUID } from 'node:crypto';

import { QUESTION_KINDS } from '@nabura/domain/questions';
import { submittedResponseSchema } from '@nabura/domain/responses';
import { DAY_MS, HOUR_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import { readAllPages, readBody } from '../factories/clients';
import { readAllIds } from '../factories/contributions';
import { uploadPhoto } from '../factories/photos';
import { createMember, PROJECT_CENTER } from '../factories/projects';
import {
  buildQuestion,
  createQuestionnaire,
  createResponse,
  createSurvey,
  postResponse,
} from '../factories/questionnaires';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

async function sendConcurrently(requests) {
  return (await Promise.all(requests)).map(response => response.status);
}

describeBothStores('responses', server => {
  describe('POST /questionnaires/:id/responses', () => {
    test('stores an answer of each kind', async () => {
      const questions = QUESTION_KINDS.map(kind => buildQuestion(kind, { required: true }));
      const { member, questionnaire } = await createQuestionnaire(server, { questions });
      const photoKeys = [await uploadPhoto(member.client)];
      const answerList = [
        'Bomen',
        ['Bomen', 'Bankjes'],
        4,
        'Meer groen',
        photoKeys,
        PROJECT_CENTER,
      ];

      const response = await postResponse(member, questionnaire, answerList);

      const { answers } = submittedResponseSchema.strict().parse(response.body);
      expect(response.status).toBe(201);
      expect(questions.map(question => answers[question.id])).toEqual(answerList);
    });

    test.each([
      ['single', 'Fontein'],
      ['multi', []],
      ['scale', 6],
      ['text', '  '],
      ['text', 'a\0'],
      ['photo', 'not-a-list'],
      ['location', 'Utrecht'],
    ])('refuses the required %s answer %j', async (kind, answer) => {
      const question = buildQuestion(kind, { required: true });
      const { member, questionnaire } = await createQuestionnaire(server, {
        questions: [question],
      });

      expectInvalidField(
        await postResponse(member, questionnaire, [answer]),
        `answers.${question.id}`,
      );
    });

    test('refuses an answer to an unknown question', async () => {
      const { member, questionnaire } = await createQuestionnaire(server);
      const answers = { [randomUUID()]: 'Bomen' };

      expectInvalidField(await postResponse(member, questionnaire, [], { answers }), 'answers');
    });

    test('refuses a non-member', async () => {
      const { questionnaire } = await createQuestionnaire(server);

      expectError(
        await postResponse(await createResident(server), questionnaire),
        'membership_required',
      );
    });

    test('refuses before the opening time', async () => {
      const opensAt = getTimestamp(server.clock, 1);
      const { member, questionnaire } = await createQuestionnaire(server, { opensAt });

      expectError(await postResponse(member, questionnaire), 'questionnaire_not_open');
    });

    test('refuses from the closing time on', async () => {
      const closesAt = getTimestamp(server.clock);
      const { member, questionnaire } = await createQuestionnaire(server, { closesAt });

      expectError(await postResponse(member, questionnaire), 'questionnaire_closed');
    });

    test('accepts one of four concurrent responses of one user', async () => {
      const { member, questionnaire } = await createQuestionnaire(server);

      const statuses = await sendConcurrently(
        [1, 2, 3, 4].map(() => postResponse(member, questionnaire)),
      );

      expect(statuses.sort()).toEqual([201, 409, 409, 409]);
    });

    test('accepts either a response or a concurrent removal of its option', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      const questions = [{ ...questionnaire.questions[0], options: ['Bomen', 'Speeltuin'] }];

      const statuses = await sendConcurrently([
        postResponse(member, questionnaire, ['Bankjes']),
        organiser.client.patch(path, { questions }),
      ]);

      expect([
        [201, 409],
        [400, 200],
      ]).toContainEqual(statuses);
    });

    test('returns the stored response for a retry after the project closed', async () => {
      const { project, organiser, member, questionnaire } = await createQuestionnaire(server);
      const stored = await createResponse(member, questionnaire, ['Bomen']);
      await organiser.client.patch(`/projects/${project.id}`, { status: 'closed' });

      const response = await postResponse(member, questionnaire, ['Bomen'], { id: stored.id });

      expect(response).toMatchObject({ status: 200, body: stored });
    });

    test("refuses the id of another user's response", async () => {
      const { organiser, member, questionnaire } = await createQuestionnaire(server);
      const { id } = await createResponse(organiser, questionnaire);

      expectError(await postResponse(member, questionnaire, [], { id }), 'id_conflict');
    });

    test("stores nothing when an answer holds another user's photo", async () => {
      const questions = [buildQuestion('photo')];
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server, {
        questions,
      });

      const response = await postResponse(member, questionnaire, [
        [await uploadPhoto(organiser.client)],
      ]);

      expectError(response, 'photo_unavailable');
      expect(await readBody(member.client.get(path))).toMatchObject({ responseCount: 0 });
    });
  });

  describe('in survey mode', () => {
    test('keeps two responses with equal answers', async () => {
      const { surveyor, questionnaire, path } = await createSurvey(server);

      await createResponse(surveyor, questionnaire, ['Bomen']);
      await createResponse(surveyor, questionnaire, ['Bomen']);

      expect(await readBody(surveyor.client.get(path))).toMatchObject({
        responseCount: 2,
        ownResponseCount: 2,
      });
    });

    test('stores concurrent copies of one request once', async () => {
      const { surveyor, questionnaire, path } = await createSurvey(server);
      const id = randomUUID();

      const statuses = await sendConcurrently(
        [1, 2].map(() => postResponse(surveyor, questionnaire, [], { id })),
      );

      expect(statuses.sort()).toEqual([200, 201]);
      expect(await readAllIds(surveyor, `/me${path}/responses`)).toEqual([id]);
    });

    test('refuses a member who is no surveyor', async () => {
      const { member, questionnaire } = await createSurvey(server);

      expectError(await postResponse(member, questionnaire), 'forbidden');
    });

    test('refuses a response without a position', async () => {
      const { surveyor, questionnaire } = await createSurvey(server);

      expectInvalidField(
        await postResponse(surveyor, questionnaire, [], { lat: null, lng: null }),
        'lat',
      );
    });

    test.each([
      { completionOffsetMs: -1, arrivalOffsetMs: 7 * DAY_MS - 1, expectedStatus: 201 },
      { completionOffsetMs: -1, arrivalOffsetMs: 7 * DAY_MS, expectedStatus: 409 },
      { completionOffsetMs: 0, arrivalOffsetMs: HOUR_MS, expectedStatus: 409 },
    ])(
      'returns $expectedStatus when completed $completionOffsetMs ms and sent $arrivalOffsetMs ms after closing',
      async ({ completionOffsetMs, arrivalOffsetMs, expectedStatus }) => {
        const closesAt = getTimestamp(server.clock);
        const completedAt = getTimestamp(server.clock, completionOffsetMs);
        const { surveyor, questionnaire } = await createSurvey(server, { closesAt });
        server.clock.advanceTime(arrivalOffsetMs);

        const response = await postResponse(surveyor, questionnaire, [], { completedAt });

        expect(response.status).toBe(expectedStatus);
      },
    );

    test('replaces a completedAt in the future by the time of arrival', async () => {
      const { surveyor, questionnaire } = await createSurvey(server);
      const completedAt = getTimestamp(server.clock, HOUR_MS);

      const stored = await createResponse(surveyor, questionnaire, [], { completedAt });

      expect(stored.completedAt).toBe(getTimestamp(server.clock));
    });

    test("lists only the caller's pins", async () => {
      const { organiser, surveyor, questionnaire, path } = await createSurvey(server);
      const { id } = await createResponse(surveyor, questionnaire);
      await createResponse(organiser, questionnaire);

      expect(await readAllPages(surveyor.client, `/me${path}/pins`)).toEqual([
        { id, ...PROJECT_CENTER },
      ]);
    });
  });

  describe('reading', () => {
    test('shows a response and its photo to its author and organisers only', async () => {
      const questions = [buildQuestion('photo')];
      const { project, organiser, member, questionnaire } = await createQuestionnaire(server, {
        questions,
      });
      const photoKey = await uploadPhoto(member.client);
      const { id } = await createResponse(member, questionnaire, [[photoKey]]);
      const readers = [member, organiser, await createMember(server, project)];

      for (const path of [`/responses/${id}`, `/media/${photoKey}`]) {
        expect(await sendConcurrently(readers.map(({ client }) => client.get(path)))).toEqual([
          200, 200, 404,
        ]);
      }
    });

    test('shows a resident under a pseudonym only', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      await createResponse(member, questionnaire);

      const response = await organiser.client.get(`${path}/responses`);

      expect(response.body.items[0].respondent).toMatch(/^R-[\dA-F]{8}$/);
      expect(response.text).not.toContain(member.user.id);
      expect(response.text).not.toContain(member.user.displayName);
    });

    test('names a surveyor', async () => {
      const { organiser, surveyor, questionnaire, path } = await createSurvey(server);
      await createResponse(surveyor, questionnaire);

      expect(await readAllPages(organiser.client, `${path}/responses`)).toMatchObject([
        { respondent: surveyor.user.displayName },
      ]);
    });

    test('pages through the responses that answer one question', async () => {
      const { organiser, questionnaire, path } = await createSurvey(server);
      await createResponse(organiser, questionnaire);
      const expectedIds = Array.from({ length: 25 }, () => randomUUID());
      await Promise.all(
        expectedIds.map(id => createResponse(organiser, questionnaire, ['Bomen'], { id })),
      );

      const ids = await readAllIds(organiser, `${path}/responses`, {
        questionId: questionnaire.questions[0].id,
      });

      expect(ids.sort()).toEqual(expectedIds.sort());
    });

    test("refuses a surveyor the list of everyone's responses", async () => {
      const { surveyor, path } = await createSurvey(server);

      expectError(await surveyor.client.get(`${path}/responses`), 'forbidden');
    });
  });
});
