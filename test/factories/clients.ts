import supertest from 'supertest';

import { issueAccessToken } from '../../server/src/auth/accessTokens';

/**
 * Returns an HTTP client for `userId`, or an anonymous one. Each request gets a new access token,
 * so a test can advance the clock freely. The methods return Supertest requests.
 */
export function createClient(server, userId = null) {
  function startRequest(method, path) {
    const request = supertest(server.url)[method](path);
    return userId
      ? request.auth(issueAccessToken(server.dependencies, userId), { type: 'bearer' })
      : request;
  }

  return {
    get: (path, query = {}) => startRequest('get', path).query(query),
    post: (path, body) => startRequest('post', path).send(body),
    put: (path, body) => startRequest('put', path).send(body),
    patch: (path, body) => startRequest('patch', path).send(body),
    delete: path => startRequest('delete', path),
    upload: (file, filename = 'photo.jpg') =>
      startRequest('post', '/media').attach('file', file, filename),
  };
}

/** Returns the body of a successful request, and throws with the API's error otherwise. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  }
  return response.body;
}

/** Returns the items of every page of a list. */
export async function readAllPages(client, path, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await readBody(client.get(path, { ...query, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
