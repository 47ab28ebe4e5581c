import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@nabura/domain/time';

import { readBody } from '../../factories/clients';
import {
  createComment,
  createContribution,
  likeContribution,
  reviewContribution,
} from '../../factories/contributions';
import { createFlag } from '../../factories/flags';
import { uploadPhoto } from '../../factories/photos';
import { createMember, createProject, PROJECT_CENTER } from '../../factories/projects';
import {
  buildQuestion,
  buildQuestionnaireInput,
  createResponse,
} from '../../factories/questionnaires';
import { createTrace } from '../../factories/traces';
import { createOrganiser, createResident } from '../../factories/users';
import { USER_EMAIL, USER_TEXT } from './frenchVocabulary';

const PROFILE = { displayName: USER_TEXT };
const TEXTS = { title: USER_TEXT, description: USER_TEXT };
const OPTION_TEXTS = USER_TEXT.split(' ');

const ANSWERS_BY_KIND = {
  single: OPTION_TEXTS[0],
  multi: OPTION_TEXTS,
  scale: 4,
  text: USER_TEXT,
  location: PROJECT_CENTER,
  photo: undefined,
};

async function createContent({ project, organiser, member }) {
  const photoKeys = [await uploadPhoto(member.client)];
  const contribution = await createContribution(member, project, {
    ...TEXTS,
    theme: 'greenery',
    photoKeys,
  });
  await reviewContribution(organiser, contribution, 'under_review', USER_TEXT);
  await createComment(organiser, contribution, USER_TEXT);
  await createFlag(organiser, 'comment', await createComment(member, contribution, USER_TEXT));

  const ownReport = await createContribution(organiser, project, { ...TEXTS, type: 'report' });
  await likeContribution(member, ownReport);

  return { contributionId: contribution.id };
}

async function createActivities(server, { project, organiser }) {
  const [eventId, challengeId] = [randomUUID(), randomUUID()];
  const { client } = organiser;
  const nowMs = server.clock.getTimeMs();
  const fields = {
    ...TEXTS,
    projectId: project.id,
    startsAt: new Date(nowMs),
    endsAt: new Date(nowMs + 3 * DAY_MS),
  };

  await readBody(
    client.post('/events', { ...fields, ...PROJECT_CENTER, id: eventId, placeName: USER_TEXT }),
  );
  await readBody(client.put(`/events/${eventId}/rsvp`, { answer: 'going' }));
  await readBody(
    client.post('/challenges', { ...fields, id: challengeId, metric: 'trace_km', target: 20 }),
  );
  await readBody(client.put(`/challenges/${challengeId}/participation`));

  return { eventId, challengeId };
}

async function createAnsweredQuestionnaire(server, { project, organiser }, isSurvey) {
  const questions = Object.keys(ANSWERS_BY_KIND).map(kind => {
    const question = buildQuestion(kind, { prompt: USER_TEXT });
    return { ...question, options: question.options && OPTION_TEXTS };
  });
  const input = buildQuestionnaireInput(server, project, { title: USER_TEXT, isSurvey, questions });

  const questionnaire = await readBody(organiser.client.post('/questionnaires', input));
  const response = await createResponse(organiser, questionnaire, Object.values(ANSWERS_BY_KIND));
  return { questionnaire, responseId: response.id };
}

/** Creates a project that gives every screen something to show to its organiser. */
export async function createPopulatedProject(server) {
  const organiser = await createOrganiser(server, { ...PROFILE, email: USER_EMAIL });
  const { project } = await createProject(server, { ...TEXTS, organiser, isProfessional: true });
  const member = await createMember(server, project, { ...PROFILE, isDiscoverable: true });
  const fixture = { project, organiser, member };

  const blockedResident = await createResident(server, PROFILE);
  await readBody(organiser.client.put(`/users/${blockedResident.user.id}/block`));
  const survey = await createAnsweredQuestionnaire(server, fixture, true);

  return {
    organiser,
    projectId: project.id,
    otherProjectId: (await createProject(server, TEXTS)).project.id,
    memberId: member.user.id,
    surveyId: survey.questionnaire.id,
    traceId: (await createTrace(organiser, { tripAnswer: { purpose: 'errand', feeling: 4 } })).id,
    ...(await createContent(fixture)),
    ...(await createActivities(server, fixture)),
    ...(await createAnsweredQuestionnaire(server, fixture, false)),
  };
}
