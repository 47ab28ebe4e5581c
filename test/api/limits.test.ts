import { gzipSync } from 'node:zlib';

import { createClient } from '../factories/clients';
import { buildEmail, createOrganiser, signIn } from '../factories/users';
import { expectError } from './support/errors';
import { countSuccesses } from './support/load';
import { setUpApiServer } from './support/servers';

const server = setUpApiServer({ hasRateLimits: true, environment: { TRUSTED_PROXY_COUNT: '1' } });

function requestCodeFrom(ipAddress, email) {
  return createClient(server).post('/auth/code', { email }).set('X-Forwarded-For', ipAddress);
}

describe('rate limits', () => {
  test('an address gets 5 codes in 15 minutes', async () => {
    const email = buildEmail();

    expect(await countSuccesses(8, index => requestCodeFrom(`192.0.2.${index}`, email))).toBe(5);
  });

  test('an address gets 20 codes in a day', async () => {
    const email = buildEmail();

    const successCount = await countSuccesses(22, async () => {
      await server.queryRows("DELETE FROM rate_limits WHERE key LIKE 'burst:%'");
      return requestCodeFrom('192.0.2.20', email);
    });

    expect(successCount).toBe(20);
  });

  test('an IP address gets 200 codes in an hour, whatever it claims to forward', async () => {
    const successCount = await countSuccesses(202, index =>
      requestCodeFrom(`198.51.100.${index}, 192.0.2.200`, buildEmail()),
    );

    expect(successCount).toBe(200);
  });

  test('a refusal names the limit and the time to wait', async () => {
    const email = buildEmail();
    await countSuccesses(5, () => requestCodeFrom('192.0.2.30', email));

    const response = await requestCodeFrom('192.0.2.30', email);

    expectError(response, 'rate_limited');
    expect(response.body.error.message).toContain('5 codes per e-mail address');
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  test('a user gets 600 writes in a minute and can still read', async () => {
    const { client, user } = await signIn(server);

    expect(await countSuccesses(605, () => client.delete(`/users/${user.id}/block`))).toBe(600);
    expect((await client.get('/me')).status).toBe(200);
  });
});

describe('JSON bodies', () => {
  test.each([
    ['/auth/code', 102_400],
    ['/contributions', 102_400],
    ['/projects', 5_242_880],
    ['/traces', 5_242_880],
  ])('POST %s takes at most %i bytes', async (path, byteCount) => {
    const { client } = await createOrganiser(server);
    const sendBody = length => client.post(path).type('json').send('{}'.padEnd(length));

    const response = await sendBody(byteCount + 1);

    expectError(response, 'payload_too_large');
    expect(response.body.error.message).toContain(String(byteCount));
    expectError(await sendBody(byteCount), 'invalid_input');
  });

  test('the limit applies to the decompressed size', async () => {
    const response = await createClient(server)
      .post('/auth/code')
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize(body => body)
      .send(gzipSync('{}'.padEnd(1_000_000)));

    expectError(response, 'payload_too_large');
  });

  test('a body with a million short values is refused before it is validated', async () => {
    const { client } = await createOrganiser(server);
    const zone = { type: 'Polygon', coordinates: [Array(1_000_000).fill(1)] };

    expectError(await client.post('/projects', { zone }), 'payload_too_large');
  });

  test('malformed JSON is invalid input', async () => {
    const response = await createClient(server).post('/auth/code').type('json').send('{"email":');

    expectError(response, 'invalid_input');
  });
});
