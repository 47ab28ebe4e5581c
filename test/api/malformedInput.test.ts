import fc from 'fast-check';

import { CLOSE_CODES } from '../../server/src/realtime/connection';
import { signIn } from '../factories/users';
import { buildSampleRequest, OPERATIONS, sendRequest } from './support/sampleRequests';
import { createPrivilegedScenario } from './support/scenario';
import { setUpApiServer } from './support/servers';
import { subscribeToProjects } from './support/sockets';

const RUN_COUNT_PER_FIELD = 10;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const EDGE_TIMES = ['1970-01-01T00:00Z', '9998-12-31T23:59:59.999Z', '0000-01-01T00:00:00Z'];
const EDGE_NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, -(2 ** 31), 2 ** 53, 1e308, 5e-324];
const EDGE_TEXTS = [
  '',
  '  ',
  'a\0b',
  'abc\ud800',
  '\u0301\u0301\u0301',
  '%_\\',
  `'"{,}`,
  'a'.repeat(3000),
];
const EDGE_BOUNDING_BOXES = [
  '-180,-90,180,90',
  '0,0,0,0',
  '179,89,180,90',
  '1,1,0,0',
  '0,0,5e-324,5e-324',
];

/** Has the sort keys of every list, so that it passes validation and reaches the query. */
const cursorArbitrary = fc
  .tuple(fc.constantFrom(...EDGE_TIMES), fc.constantFrom(...EDGE_NUMBERS))
  .map(([time, number]) => ({
    id: NIL_UUID,
    time,
    expiresAt: time,
    distanceM: number,
    likeCount: number,
    answer: 'no',
    code: '00000000',
    displayName: '%_',
  }))
  .map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom(undefined, null, NIL_UUID, ...EDGE_TEXTS, ...EDGE_TIMES, ...EDGE_BOUNDING_BOXES),
  cursorArbitrary,
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Returns the path of every field of `value`, at any depth. */
function listFieldPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([name, field]) => [
    [name],
    ...listFieldPaths(field).map(path => [name, ...path]),
  ]);
}

function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((object, name) => object[name], copy);

  // A URL can carry only well-formed text.
  const text = typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  parent[path.at(-1)] = path[0] === 'body' ? value : text;
  return copy;
}

const server = setUpApiServer();

const routesWithInput = Object.keys(OPERATIONS).filter(
  route => route.includes(':') || OPERATIONS[route].query || OPERATIONS[route].body,
);

test.each(routesWithInput)('%s gives no 5xx when one field is malformed', async route => {
  const scenario = await createPrivilegedScenario(server);
  const fieldPaths = listFieldPaths(buildSampleRequest(route, scenario)).filter(
    path => path.length > 1 || (path[0] === 'body' && OPERATIONS[route].body),
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldPaths), valueArbitrary, async (path, value) => {
      const request = replaceField(buildSampleRequest(route, scenario), path, value);

      const response = await sendRequest(scenario.author.client, route, request);

      expect(response.status).toBeLessThan(500);
    }),
    { numRuns: fieldPaths.length * RUN_COUNT_PER_FIELD, unbiased: true },
  );
});

test('a malformed socket message closes only that socket', async () => {
  const account = await signIn(server);
  const otherSocket = await subscribeToProjects(server, account, []);
  const messageArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    valueArbitrary.map(token => JSON.stringify({ type: 'authenticate', token })),
    valueArbitrary.map(value => JSON.stringify({ type: 'subscribe', projectIds: [value, 0] })),
  );

  await fc.assert(
    fc.asyncProperty(messageArbitrary, async text => {
      const socket = await subscribeToProjects(server, account, []);
      socket.sendText(text);
      expect(await socket.waitForClose()).toBe(CLOSE_CODES.policyViolation);
    }),
  );

  otherSocket.sendMessage({ type: 'ping' });
  expect(await otherSocket.readMessage()).toEqual({ type: 'pong' });
});
