import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../../server/src/clock';
import { readBody } from './clients';
import { createMember, createProjectWithMember, PROJECT_CENTER } from './projects';

export const OPTIONS = ['Bomen', 'Bankjes', 'Speeltuin'];

export function buildQuestion(kind, overrides = {}) {
  const options = ['single', 'multi'].includes(kind) ? OPTIONS : undefined;
  return {
    id: randomUUID(),
    kind,
    prompt: `A ${kind} question`,
    options,
    required: false,
    ...overrides,
  };
}

export function buildQuestionnaireInput(server, project, overrides = {}) {
  return {
    id: randomUUID(),
    projectId: project.id,
    title: 'How do you use the square?',
    isSurvey: false,
    questions: [buildQuestion('single')],
    opensAt: getTimestamp(server.dependencies.clock, -DAY_MS),
    closesAt: null,
    ...overrides,
  };
}

/** Returns `{ project, organiser, member, questionnaire, path }` in a new professional project. */
export async function createQuestionnaire(server, overrides = {}) {
  const fixture = await createProjectWithMember(server, { isProfessional: true });
  const input = buildQuestionnaireInput(server, fixture.project, overrides);
  const questionnaire = await readBody(fixture.organiser.client.post('/questionnaires', input));
  return { ...fixture, questionnaire, path: `/questionnaires/${questionnaire.id}` };
}

/** Like `createQuestionnaire`, in survey mode and with a `surveyor`. */
export async function createSurvey(server, overrides = {}) {
  const fixture = await createQuestionnaire(server, {
    title: 'Building survey',
    isSurvey: true,
    ...overrides,
  });
  const profile = { role: 'surveyor', displayName: 'Daan Mulder' };
  return { ...fixture, surveyor: await createMember(server, fixture.project, profile) };
}

/** `answerList` holds the answers in the order of the questions. */
export function buildResponseInput(questionnaire, answerList = [], overrides = {}) {
  const entries = answerList.map((answer, index) => [questionnaire.questions[index].id, answer]);
  const position = questionnaire.isSurvey ? PROJECT_CENTER : {};
  return { id: randomUUID(), answers: Object.fromEntries(entries), ...position, ...overrides };
}

export function postResponse(account, questionnaire, answerList, overrides) {
  const input = buildResponseInput(questionnaire, answerList, overrides);
  return account.client.post(`/questionnaires/${questionnaire.id}/responses`, input);
}

export function createResponse(account, questionnaire, answerList, overrides) {
  return readBody(postResponse(account, questionnaire, answerList, overrides));
}
