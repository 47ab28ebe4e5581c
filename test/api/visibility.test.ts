import { readBody } from '../factories/clients';
import { hideComment, hideContribution } from '../factories/contributions';
import { buildSampleRequest, OPERATIONS, sendRequest } from './support/sampleRequests';
import { createScenario } from './support/scenario';
import { setUpApiServer } from './support/servers';

const READ_ROUTES = Object.keys(OPERATIONS).filter(route => route.startsWith('GET'));

/** Requests every GET route as `reader`, and returns those that reveal any part of `secret`. */
async function listRevealingRoutes(scenario, reader, { texts, ids = [], photoKeys = [] }) {
  const { client } = scenario[reader];
  const revealingRoutes = [];

  for (const route of READ_ROUTES) {
    const { text = '' } = await sendRequest(client, route, buildSampleRequest(route, scenario));
    // The reader's own likes, comments and memberships keep the ids that they refer to.
    const markers = route === 'GET /me/export' ? texts : [...texts, ...ids];
    if (markers.some(marker => text.includes(marker))) {
      revealingRoutes.push(route);
    }
  }

  for (const key of photoKeys) {
    if ((await client.get(`/media/${key}`)).ok) {
      revealingRoutes.push('GET /media/:key');
    }
  }
  return revealingRoutes;
}

function describeComment({ comment }) {
  return { texts: [comment.body], ids: [comment.id] };
}

function describeContribution({ contribution }) {
  const { id, title, description, photoKeys } = contribution;
  return { texts: [title, description], ids: [id], photoKeys };
}

function describeProject({ project, contribution, comment, event, challenge, questionnaire }) {
  const resources = [project, contribution, event, challenge, questionnaire];
  return {
    texts: [comment.body, ...resources.map(resource => resource.title)],
    ids: resources.map(resource => resource.id),
    photoKeys: contribution.photoKeys,
  };
}

function describeAuthor({ author, avatarKey }) {
  return { texts: [author.user.displayName, avatarKey], photoKeys: [avatarKey] };
}

const requestDeletion = ({ author }, body) =>
  readBody(author.client.post('/me/deletion-request', body));

const WITHDRAWALS = [
  {
    subject: 'a draft project',
    describeSecret: describeProject,
    withdraw: ({ organiser, project }) =>
      readBody(organiser.client.patch(`/projects/${project.id}`, { status: 'draft' })),
    readers: ['neighbour', 'stranger'],
  },
  {
    subject: 'a hidden contribution',
    describeSecret: describeContribution,
    withdraw: ({ organiser, contribution }) => hideContribution(organiser, contribution),
    readers: ['neighbour', 'stranger'],
  },
  {
    subject: 'a comment on a hidden contribution',
    describeSecret: describeComment,
    withdraw: ({ organiser, contribution }) => hideContribution(organiser, contribution),
    readers: ['neighbour'],
  },
  {
    subject: 'a hidden comment',
    describeSecret: describeComment,
    withdraw: ({ organiser, comment }) => hideComment(organiser, comment),
    readers: ['neighbour', 'stranger'],
  },
  {
    subject: 'a deleted contribution',
    describeSecret: describeContribution,
    withdraw: ({ author, contribution }) =>
      readBody(author.client.delete(`/contributions/${contribution.id}`)),
    readers: ['author', 'neighbour', 'organiser'],
  },
  {
    subject: 'a deleted comment',
    describeSecret: describeComment,
    withdraw: ({ author, comment }) => readBody(author.client.delete(`/comments/${comment.id}`)),
    readers: ['author', 'neighbour', 'organiser'],
  },
  {
    subject: 'the profile of a former member',
    describeSecret: describeAuthor,
    withdraw: requestDeletion,
    readers: ['neighbour', 'organiser'],
  },
  {
    subject: 'a contribution that was deleted with its account',
    describeSecret: describeContribution,
    withdraw: scenario => requestDeletion(scenario, { shouldDeleteContent: true }),
    readers: ['neighbour', 'organiser'],
  },
];

const PRIVATE_DATA = [
  {
    subject: 'an e-mail address',
    describeSecret: ({ author }) => ({ texts: [author.user.email] }),
    readers: ['neighbour', 'organiser'],
  },
  {
    subject: 'a trace',
    describeSecret: ({ trace }) => ({ texts: [trace.id, trace.tripAnswer.note] }),
    readers: ['neighbour', 'organiser'],
  },
  {
    subject: 'a support message',
    describeSecret: ({ supportMessage }) => ({ texts: [supportMessage.body] }),
    readers: ['organiser'],
  },
  {
    subject: 'a response',
    describeSecret: ({ answerText, answerPhotoKey, response }) => ({
      texts: [answerText, response.id],
      photoKeys: [answerPhotoKey],
    }),
    readers: ['neighbour', 'stranger'],
  },
  {
    subject: 'a flag',
    describeSecret: ({ flag }) => ({ texts: [flag.id, flag.note] }),
    readers: ['neighbour'],
  },
];

const server = setUpApiServer();

describe.each(WITHDRAWALS)('$subject', ({ describeSecret, withdraw, readers }) => {
  test.each(readers)('disappears from every route for the %s', async reader => {
    const scenario = await createScenario(server);
    const secret = describeSecret(scenario);
    expect(await listRevealingRoutes(scenario, reader, secret)).not.toEqual([]);

    await withdraw(scenario);

    expect(await listRevealingRoutes(scenario, reader, secret)).toEqual([]);
  });
});

describe.each(PRIVATE_DATA)('$subject', ({ describeSecret, readers }) => {
  test.each(readers)('is shown to its owner but on no route to the %s', async reader => {
    const scenario = await createScenario(server);
    const secret = describeSecret(scenario);

    expect(await listRevealingRoutes(scenario, 'author', secret)).not.toEqual([]);
    expect(await listRevealingRoutes(scenario, reader, secret)).toEqual([]);
  });
});
