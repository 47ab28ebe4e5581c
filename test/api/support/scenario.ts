import { randomUUID } from 'node:crypto';

import {
  buildChallengeInput,
  createEvent,
  joinChallenge,
  sendRsvp,
} from '../../factories/activities';
import { readBody } from '../../factories/clients';
import {
  createComment,
  createContribution,
  likeContribution,
  reviewContribution,
} from '../../factories/contributions';
import { createFlag } from '../../factories/flags';
import { createInvite } from '../../factories/invites';
import { uploadPhoto } from '../../factories/photos';
import { createMember, createProject, PROJECT_CENTER } from '../../factories/projects';
import {
  buildQuestion,
  buildQuestionnaireInput,
  createResponse,
  OPTIONS,
} from '../../factories/questionnaires';
import { createTrace } from '../../factories/traces';
import { createResident } from '../../factories/users';

/** Returns a text that occurs nowhere else, so that a test can search for it. */
function buildUniqueText() {
  return `Text ${randomUUID().slice(-12)}`;
}

function postResource(account, path, fields) {
  return readBody(account.client.post(path, { id: randomUUID(), ...fields }));
}

async function createPeople(server) {
  const { project, organiser } = await createProject(server, {
    title: buildUniqueText(),
    isProfessional: true,
  });
  const neighbour = await createMember(server, project);
  const author = await createMember(server, project, {
    displayName: buildUniqueText(),
    isDiscoverable: true,
  });
  const stranger = await createResident(server);

  const avatarKey = await uploadPhoto(author.client);
  await readBody(author.client.patch('/me', { avatarKey }));
  await readBody(author.client.put(`/users/${stranger.user.id}/block`));

  return { project, organiser, author, neighbour, stranger, avatarKey };
}

async function createDiscussion({ project, organiser, author, neighbour }) {
  const contribution = await createContribution(author, project, {
    title: buildUniqueText(),
    description: buildUniqueText(),
    photoKeys: [await uploadPhoto(author.client)],
  });
  await createComment(neighbour, contribution);
  const comment = await createComment(author, contribution, buildUniqueText());

  await likeContribution(author, contribution);
  await likeContribution(neighbour, contribution);
  await reviewContribution(organiser, contribution, 'planned');
  await createFlag(neighbour, 'contribution', contribution);
  await createFlag(neighbour, 'comment', comment);
  await createFlag(neighbour, 'person', author.user);

  return { contribution, comment };
}

async function createActivities(server, { project, organiser, author, neighbour }) {
  const event = await createEvent(server, { project, organiser }, { title: buildUniqueText() });
  const challengeInput = buildChallengeInput(server, project, { title: buildUniqueText() });
  const challenge = await postResource(organiser, '/challenges', challengeInput);

  for (const account of [author, neighbour]) {
    await sendRsvp(account, event);
    await joinChallenge(account, challenge);
  }
  return { event, challenge };
}

async function createQuestionnaires(server, { project, organiser, author }) {
  const questions = ['text', 'photo', 'single', 'multi', 'scale', 'location'].map(kind =>
    buildQuestion(kind),
  );
  const postQuestionnaire = () =>
    postResource(
      organiser,
      '/questionnaires',
      buildQuestionnaireInput(server, project, { title: buildUniqueText(), questions }),
    );
  const questionnaire = await postQuestionnaire();
  const unansweredQuestionnaire = await postQuestionnaire();

  const answerText = buildUniqueText();
  const answerPhotoKey = await uploadPhoto(author.client);
  const answers = [answerText, [answerPhotoKey], OPTIONS[0], OPTIONS, 4, PROJECT_CENTER];
  const response = await createResponse(author, questionnaire, answers);

  return { questionnaire, unansweredQuestionnaire, response, answerText, answerPhotoKey };
}

/**
 * Creates a project in which `author` has used every feature. `neighbour` is a member who reacted
 * to the author's content, and `stranger` has joined nothing.
 */
export async function createScenario(server) {
  const people = await createPeople(server);
  const { project, author, neighbour } = people;
  const tripAnswer = { purpose: 'errand', feeling: 4, note: buildUniqueText() };

  return {
    ...people,
    ...(await createDiscussion(people)),
    ...(await createActivities(server, people)),
    ...(await createQuestionnaires(server, people)),
    trace: await createTrace(author, { distanceM: 40, tripAnswer }),
    invite: await createInvite(author, project),
    flag: await createFlag(author, 'person', neighbour.user, { note: buildUniqueText() }),
    supportMessage: await postResource(author, '/support-messages', { body: buildUniqueText() }),
  };
}

/** Like `createScenario`, with an `author` who is also an organiser and so may call every route. */
export async function createPrivilegedScenario(server) {
  const scenario = await createScenario(server);
  const { project, organiser, author } = scenario;

  const path = `/projects/${project.id}/members/${author.user.id}`;
  await readBody(organiser.client.patch(path, { role: 'organiser' }));
  return scenario;
}
