import { resultsSchema } from '@nabura/domain/results';
import fc from 'fast-check';

import { readBody } from '../factories/clients';
import { uploadPhoto } from '../factories/photos';
import { PROJECT_CENTER } from '../factories/projects';
import {
  buildQuestion,
  createQuestionnaire,
  createResponse,
  createSurvey,
  OPTIONS,
} from '../factories/questionnaires';
import { createResident } from '../factories/users';
import { expectError } from './support/errors';
import { describeBothStores, setUpApiServer } from './support/servers';

async function readResults(account, path) {
  return resultsSchema.strict().parse(await readBody(account.client.get(`${path}/results`)));
}

/** Creates a survey with one response that holds a scale value, a text, photos and positions. */
async function createAnsweredSurvey(server) {
  const questions = ['scale', 'text', 'photo', 'location'].map(kind => buildQuestion(kind));
  const fixture = await createSurvey(server, { questions });
  const { surveyor, questionnaire } = fixture;
  const [answerKey, ownKey] = [
    await uploadPhoto(surveyor.client),
    await uploadPhoto(surveyor.client),
  ];

  const answerList = [4, 'Meer groen', [answerKey], { lat: 47.2, lng: -1.55 }];
  await createResponse(surveyor, questionnaire, answerList, { photoKeys: [ownKey] });
  return { ...fixture, answerKey, ownKey };
}

describeBothStores('GET /questionnaires/:id/results', server => {
  test('totals equal a recount of the submitted answers', async () => {
    const answerListArbitrary = fc.tuple(
      fc.constantFrom(...OPTIONS, null),
      fc.subarray(OPTIONS),
      fc.option(fc.integer({ min: 1, max: 5 })),
    );

    const property = fc.asyncProperty(fc.array(answerListArbitrary), async answerLists => {
      const questions = ['single', 'multi', 'scale'].map(kind => buildQuestion(kind));
      const { organiser, questionnaire, path } = await createSurvey(server, { questions });
      await Promise.all(answerLists.map(list => createResponse(organiser, questionnaire, list)));

      const expectedQuestions = [OPTIONS, OPTIONS, [1, 2, 3, 4, 5]].map((values, index) => {
        const selections = answerLists.map(list => [list[index] ?? []].flat());
        return {
          answerCount: selections.filter(selection => selection.length > 0).length,
          totals: values.map(value => ({
            value,
            count: selections.filter(selection => selection.includes(value)).length,
          })),
        };
      });
      expect(await readResults(organiser, path)).toMatchObject({
        responseCount: answerLists.length,
        questions: expectedQuestions,
      });
    });

    await fc.assert(property, { numRuns: 5 });
  });

  test('gives an organiser texts, photos and positions', async () => {
    const { organiser, path, answerKey, ownKey } = await createAnsweredSurvey(server);

    expect(await readResults(organiser, path)).toMatchObject({
      pins: [PROJECT_CENTER],
      photoKeys: [ownKey],
      questions: [
        { answerCount: 1 },
        { texts: [{ text: 'Meer groen' }] },
        { photoKeys: [answerKey] },
        { pins: [{ lat: 47.2, lng: -1.55 }] },
      ],
    });
  });

  test('refuses a member before publication', async () => {
    const { member, path } = await createQuestionnaire(server);

    expectError(await member.client.get(`${path}/results`), 'forbidden');
  });

  test('gives a member only the totals after publication', async () => {
    const { organiser, member, path } = await createAnsweredSurvey(server);

    await organiser.client.patch(path, { areResultsPublished: true });

    expect(await readResults(member, path)).toMatchObject({
      pins: [],
      photoKeys: [],
      questions: [{ question: { kind: 'scale' }, answerCount: 1 }],
    });
  });

  test('refuses a non-member after publication', async () => {
    const { organiser, path } = await createQuestionnaire(server);
    const { client } = await createResident(server);

    await organiser.client.patch(path, { areResultsPublished: true });

    expectError(await client.get(`${path}/results`), 'forbidden');
  });
});

describe('results after an account is erased', () => {
  const server = setUpApiServer();

  test("no longer count that account's responses", async () => {
    const { organiser, member, questionnaire, path } = await createQuestionnaire(server);
    await createResponse(organiser, questionnaire, ['Bomen']);
    await createResponse(member, questionnaire, ['Bankjes']);

    await readBody(member.client.post('/me/deletion-request', { shouldDeleteContent: false }));
    await server.runQueuedJobs();

    expect(await readResults(organiser, path)).toMatchObject({
      responseCount: 1,
      questions: [{ answerCount: 1, totals: [{ count: 1 }, { count: 0 }, { count: 0 }] }],
    });
  });
});
