import { randomUUID } from 'node:crypto';

import { OPERATIONS_BY_TAG } from '../../../server/openapi/operationsByTag';
import { buildFlagInput } from '../../factories/flags';
import { PROJECT_CENTER } from '../../factories/projects';

export const OPERATIONS = Object.assign({}, ...Object.values(OPERATIONS_BY_TAG));

function pickFields(values, schema) {
  return Object.fromEntries(Object.keys(schema.shape).map(name => [name, values[name]]));
}

function buildParams(path, scenario) {
  const resourcesByPathSegment = {
    challenges: scenario.challenge,
    comments: scenario.comment,
    contributions: scenario.contribution,
    events: scenario.event,
    project: scenario.project,
    projects: scenario.project,
    questionnaires: scenario.questionnaire,
    responses: scenario.response,
    traces: scenario.trace,
    users: scenario.author.user,
  };
  const values = {
    id: resourcesByPathSegment[path.match(/(\w+)\/:id/)?.[1]]?.id,
    userId: scenario.neighbour.user.id,
    code: scenario.invite.code,
    key: scenario.contribution.photoKeys[0],
  };
  return Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, values[name]]));
}

/** Returns a value for each field of the route's body, and possibly more. */
function buildBodyValues(route, scenario) {
  const { author, comment } = scenario;
  const copyResource = resource => ({ ...resource, id: randomUUID() });
  const credentials = { ...author.user, code: '123456', refreshToken: author.refreshToken };
  const moderation = { status: 'hidden', reason: 'Off topic' };
  const flag = buildFlagInput('person', scenario.neighbour.user, { note: 'Adverts' });

  return {
    'POST /auth/code': credentials,
    'POST /auth/verify': credentials,
    'POST /auth/refresh': credentials,
    'POST /auth/sign-out': credentials,
    'POST /delete-account': author.user,
    'PATCH /me': { ...author.user, avatarKey: scenario.avatarKey, hasAcceptedTerms: true },
    'POST /me/deletion-request': { shouldDeleteContent: true },
    'PUT /me/notifications/read-marker': { readUntil: comment.createdAt },
    'POST /support-messages': copyResource(scenario.supportMessage),
    'POST /media': {},
    'POST /projects': copyResource(scenario.project),
    'PATCH /projects/:id': scenario.project,
    'PATCH /projects/:id/members/:userId': { role: 'surveyor' },
    'POST /contributions': copyResource(scenario.contribution),
    'PATCH /contributions/:id': scenario.contribution,
    'POST /contributions/:id/comments': copyResource(comment),
    'PUT /contributions/:id/moderation': moderation,
    'PUT /comments/:id/moderation': moderation,
    'PUT /contributions/:id/review': { reviewStatus: 'completed', reply: 'Done.' },
    'POST /flags': flag,
    'POST /projects/:id/flag-resolutions': { ...flag, action: 'dismiss' },
    'POST /events': copyResource(scenario.event),
    'PATCH /events/:id': scenario.event,
    'PUT /events/:id/rsvp': { answer: 'maybe' },
    'POST /challenges': copyResource(scenario.challenge),
    'PATCH /challenges/:id': scenario.challenge,
    'POST /questionnaires': copyResource(scenario.questionnaire),
    'PATCH /questionnaires/:id': scenario.questionnaire,
    'POST /questionnaires/:id/responses': copyResource(scenario.response),
    'POST /traces': copyResource(scenario.trace),
    'PUT /traces/:id': scenario.trace,
  }[route];
}

/** Returns `{ params, query, body }` of a valid request to `route`, such as `GET /events/:id`. */
export function buildSampleRequest(route, scenario) {
  const [method, path] = route.split(' ');
  const { query, body } = OPERATIONS[route];
  const { title } = scenario.contribution;
  const queryValues = {
    ...PROJECT_CENTER,
    bbox: '5.1,52.08,5.14,52.1',
    ...(path.startsWith('/contributions/') && { q: title, title, type: 'idea' }),
  };

  // The author cannot block themself, and a questionnaire with a response is locked.
  const writeTargets = {
    author: scenario.neighbour,
    questionnaire: scenario.unansweredQuestionnaire,
  };

  return {
    params: buildParams(path, method === 'GET' ? scenario : { ...scenario, ...writeTargets }),
    query: query ? pickFields(queryValues, query) : {},
    body: body && pickFields(buildBodyValues(route, scenario), body),
  };
}

export function sendRequest(client, route, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const request = client[method.toLowerCase()](path).query(query);

  if (body === undefined) {
    return request;
  }
  return OPERATIONS[route].bodyMediaType
    ? request.type('form').send({ ...body })
    : request.type('json').send(JSON.stringify(body));
}
