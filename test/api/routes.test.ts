import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { ACCESS_TOKEN_LIFETIME_MS } from '@nabura/domain/auth';
import jwt from 'jsonwebtoken';

import { DOCUMENT_PATH, generateDocument } from '../../server/openapi/document';
import { getSuccessStatus } from '../../server/openapi/operation';
import { issueAccessToken } from '../../server/src/auth/accessTokens';
import { createApp } from '../../server/src/createApp';
import { createClient } from '../factories/clients';
import { signIn } from '../factories/users';
import { expectError } from './support/errors';
import { buildSampleRequest, OPERATIONS, sendRequest } from './support/sampleRequests';
import { createPrivilegedScenario } from './support/scenario';
import { setUpApiServer } from './support/servers';

/** These need a mailed code or a file, and have test files of their own. */
const ROUTES_WITHOUT_SAMPLE = ['POST /auth/verify', 'POST /media'];

const DOCUMENTED_ROUTES = Object.keys(OPERATIONS);

const server = setUpApiServer();

function listRegisteredRoutes() {
  return createApp(server.dependencies)
    .router.stack.filter(({ route }) => route && !route.path.startsWith('/static/'))
    .flatMap(({ route }) =>
      Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`),
    );
}

test('server/openapi lists exactly the routes of the app', () => {
  expect([...DOCUMENTED_ROUTES].sort()).toEqual(listRegisteredRoutes().sort());
});

test('docs/openapi.json is the current output of "npm run openapi"', () => {
  const expectedDocument = JSON.parse(JSON.stringify(generateDocument()));

  expect(JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'))).toEqual(expectedDocument);
});

test.each(DOCUMENTED_ROUTES.filter(route => !OPERATIONS[route].isPublic))(
  '%s refuses a missing, expired or forged token',
  async route => {
    const { accessToken, refreshToken, user } = await signIn(server);
    const claims = jwt.decode(accessToken);
    const clock = { getTimeMs: () => server.clock.getTimeMs() - ACCESS_TOKEN_LIFETIME_MS };
    const invalidTokens = [
      issueAccessToken({ ...server.dependencies, clock }, user.id),
      jwt.sign(claims, 'another secret'),
      jwt.sign(claims, null, { algorithm: 'none' }),
      refreshToken,
    ];
    const [method, path] = route.replace(/:\w+/g, randomUUID()).split(' ');
    const startRequest = () => createClient(server)[method.toLowerCase()](path);

    expectError(await startRequest(), 'unauthenticated');
    for (const token of invalidTokens) {
      expectError(await startRequest().auth(token, { type: 'bearer' }), 'unauthenticated');
    }
  },
);

describe('a valid request gets the documented response', () => {
  let readOnlyScenario;

  beforeAll(async () => {
    readOnlyScenario = await createPrivilegedScenario(server);
  });

  test.each(DOCUMENTED_ROUTES.filter(route => !ROUTES_WITHOUT_SAMPLE.includes(route)))(
    '%s',
    async route => {
      const operation = OPERATIONS[route];
      const scenario = route.startsWith('GET')
        ? readOnlyScenario
        : await createPrivilegedScenario(server);
      const client = operation.isPublic ? createClient(server) : scenario.author.client;

      const { status, type, body } = await sendRequest(
        client,
        route,
        buildSampleRequest(route, scenario),
      );

      expect({ status, error: body.error }).toEqual({ status: getSuccessStatus(operation) });
      expect(operation.responseMediaTypes ?? ['application/json', '']).toContain(type);
      // Parsing drops undocumented fields and normalizes times, so it must change nothing.
      expect(body).toEqual(operation.response?.parse(body) ?? body);
    },
  );
});
