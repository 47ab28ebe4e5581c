import { randomUUID } from 'node:crypto';

import { questionnaireSchema } from '@nabura/domain/questionnaires';
import { QUESTION_KINDS } from '@nabura/domain/questions';
import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import { readAllPages, readBody } from '../factories/clients';
import { readAllIds } from '../factories/contributions';
import { createProject, createProjectWithMember } from '../factories/projects';
import {
  buildQuestion,
  buildQuestionnaireInput,
  createQuestionnaire,
  createResponse,
} from '../factories/questionnaires';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

const REPEATED_QUESTION = buildQuestion('text');
const TOO_MANY_OPTIONS = Array.from({ length: 31 }, (_, index) => `Option ${index}`);

describeBothStores('questionnaires', server => {
  describe('POST /questionnaires', () => {
    test('stores all six kinds of question', async () => {
      const { project, organiser } = await createProject(server);
      const questions = QUESTION_KINDS.map(kind => buildQuestion(kind));

      const response = await organiser.client.post(
        '/questionnaires',
        buildQuestionnaireInput(server, project, { questions }),
      );

      expect(response.status).toBe(201);
      expect(questionnaireSchema.strict().parse(response.body).questions).toEqual(questions);
    });

    test('returns the stored questionnaire for a repeated request', async () => {
      const { organiser, questionnaire } = await createQuestionnaire(server);

      const response = await organiser.client.post('/questionnaires', {
        ...questionnaire,
        title: 'Changed',
      });

      expect(response).toMatchObject({ status: 200, body: questionnaire });
    });

    test("refuses the id of another user's questionnaire", async () => {
      const { questionnaire } = await createQuestionnaire(server);
      const { project, organiser } = await createProject(server);
      const input = buildQuestionnaireInput(server, project, { id: questionnaire.id });

      expectError(await organiser.client.post('/questionnaires', input), 'id_conflict');
    });

    test('refuses a member', async () => {
      const { project, member } = await createProjectWithMember(server);

      expectError(
        await member.client.post('/questionnaires', buildQuestionnaireInput(server, project)),
        'forbidden',
      );
    });

    test.each([
      ['no question', 'questions', { questions: [] }],
      [
        '101 questions',
        'questions',
        { questions: Array.from({ length: 101 }, () => buildQuestion('text')) },
      ],
      [
        'a repeated question id',
        'questions',
        { questions: [REPEATED_QUESTION, REPEATED_QUESTION] },
      ],
      [
        'one option',
        'questions.0.options',
        { questions: [buildQuestion('single', { options: ['Ja'] })] },
      ],
      [
        '31 options',
        'questions.0.options',
        { questions: [buildQuestion('multi', { options: TOO_MANY_OPTIONS })] },
      ],
      [
        'a repeated option',
        'questions.0.options.1',
        { questions: [buildQuestion('multi', { options: ['Ja', ' Ja'] })] },
      ],
      ['closing before opening', 'closesAt', { closesAt: '2020-01-01T00:00:00Z' }],
      ['a survey outside a professional project', 'isSurvey', { isSurvey: true }],
    ])('refuses %s', async (_description, fieldPath, overrides) => {
      const { project, organiser } = await createProject(server);
      const input = buildQuestionnaireInput(server, project, overrides);

      expectInvalidField(await organiser.client.post('/questionnaires', input), fieldPath);
    });
  });

  describe('reading', () => {
    test('hides the questionnaires of a draft project from a member', async () => {
      const { project, organiser, member, path } = await createQuestionnaire(server);
      await organiser.client.patch(`/projects/${project.id}`, { status: 'draft' });

      expectError(await member.client.get(path), 'not_found');
      expectError(await member.client.get(`/projects/${project.id}/questionnaires`), 'not_found');
      expect(await readAllIds(member, '/me/questionnaires')).toEqual([]);
    });

    test("lists a project's questionnaires for a non-member", async () => {
      const { project, questionnaire } = await createQuestionnaire(server);
      const resident = await createResident(server);

      expect(await readAllIds(resident, `/projects/${project.id}/questionnaires`)).toEqual([
        questionnaire.id,
      ]);
      expect(await readAllIds(resident, '/me/questionnaires')).toEqual([]);
    });

    test('lists a joined questionnaire until 7 days after it closed', async () => {
      const closesAt = getTimestamp(server.clock);
      const { member, questionnaire } = await createQuestionnaire(server, { closesAt });

      server.clock.advanceTime(7 * DAY_MS - 1);
      expect(await readAllIds(member, '/me/questionnaires')).toEqual([questionnaire.id]);

      server.clock.advanceTime(1);
      expect(await readAllIds(member, '/me/questionnaires')).toEqual([]);
    });
  });

  describe('PATCH /questionnaires/:id', () => {
    test('replaces the questions before the first response', async () => {
      const { organiser, member, path } = await createQuestionnaire(server);
      const questions = [buildQuestion('scale')];

      await organiser.client.patch(path, { questions });

      expect((await readBody(member.client.get(path))).questions).toEqual(questions);
    });

    test('refuses to remove an option after a response, which keeps its answer', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      const [question] = questionnaire.questions;
      await createResponse(member, questionnaire, ['Bankjes']);

      const response = await organiser.client.patch(path, {
        questions: [{ ...question, options: ['Bomen', 'Speeltuin'] }],
      });

      expectError(response, 'questionnaire_locked');
      expect(await readAllPages(organiser.client, `${path}/responses`)).toMatchObject([
        { answers: { [question.id]: 'Bankjes' } },
      ]);
    });

    test('refuses survey mode after a response, since it would name the residents', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      await createResponse(member, questionnaire);

      expectError(await organiser.client.patch(path, { isSurvey: true }), 'questionnaire_locked');
    });

    test('accepts a title and a closing time beside unchanged questions after a response', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      await createResponse(member, questionnaire);
      const changes = { title: 'The new square', closesAt: getTimestamp(server.clock, DAY_MS) };

      await organiser.client.patch(path, { ...questionnaire, ...changes });

      expect(await readBody(member.client.get(path))).toMatchObject(changes);
    });

    test('refuses a closing time before the stored opening time', async () => {
      const { organiser, path } = await createQuestionnaire(server);

      expectInvalidField(
        await organiser.client.patch(path, { closesAt: '2020-01-01T00:00Z' }),
        'closesAt',
      );
    });

    test('refuses a member', async () => {
      const { member, path } = await createQuestionnaire(server);

      expectError(await member.client.patch(path, { areResultsPublished: true }), 'forbidden');
    });

    test('returns 404 for an unknown id', async () => {
      const { client } = await createResident(server);

      expectError(await client.patch(`/questionnaires/${randomUUID()}`, {}), 'not_found');
    });
  });

  describe('DELETE /questionnaires/:id', () => {
    test('deletes a questionnaire without responses', async () => {
      const { organiser, path } = await createQuestionnaire(server);

      expect((await organiser.client.delete(path)).status).toBe(204);
      expectError(await organiser.client.get(path), 'not_found');
    });

    test('refuses after a response', async () => {
      const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
      await createResponse(member, questionnaire);

      expectError(await organiser.client.delete(path), 'questionnaire_locked');
    });

    test('refuses a member', async () => {
      const { member, path } = await createQuestionnaire(server);

      expectError(await member.client.delete(path), 'forbidden');
    });
  });
});
