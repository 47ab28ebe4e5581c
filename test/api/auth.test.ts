import {
  ACCESS_TOKEN_LIFETIME_MS,
  SIGN_IN_CODE_LIFETIME_MS,
  signInResultSchema,
} from '@nabura/domain/auth';

import { SESSION_LIFETIME_MS } from '../../server/src/services/sessions';
import { createClient, readBody } from '../factories/clients';
import {
  buildEmail,
  createResident,
  readMailedCode,
  requestCode,
  signIn,
} from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

describeBothStores('authentication', server => {
  const client = createClient(server);
  const verifyCode = (email, code) => client.post('/auth/verify', { email, code });
  const refreshTokens = refreshToken => client.post('/auth/refresh', { refreshToken });
  const getProfile = accessToken => client.get('/me').auth(accessToken, { type: 'bearer' });

  function guessWrongly(emails, code) {
    const wrongCode = code === '000000' ? '111111' : '000000';
    return Promise.all(emails.map(email => verifyCode(email, wrongCode)));
  }

  describe('POST /auth/code', () => {
    test('mails the same code as text and as HTML', async () => {
      const code = await requestCode(server, buildEmail());

      expect(server.mails.at(-1).html).toContain(`>${code}<`);
    });

    test('writes in the requested language', async () => {
      await client.post('/auth/code', { email: buildEmail(), language: 'fr' });

      expect(server.mails.at(-1).subject).toBe('Votre code de connexion Nabura');
    });

    test("falls back to the account's language", async () => {
      const { user } = await createResident(server, { language: 'de' });

      await requestCode(server, user.email);

      expect(server.mails.at(-1).subject).toBe('Dein Anmeldecode für Nabura');
    });

    test.each(['robin', 'a@example.org, b@example.org', 'a@example.org\nBcc: b@example.org'])(
      'refuses the address %j',
      async email => {
        expectInvalidField(await client.post('/auth/code', { email }), 'email');
      },
    );
  });

  describe('POST /auth/verify', () => {
    test('creates an account in the language of the code', async () => {
      const email = buildEmail();
      await client.post('/auth/code', { email, language: 'nl' });

      const response = await verifyCode(email, readMailedCode(server, email));

      const { user } = signInResultSchema.parse(response.body);
      expect(user).toMatchObject({ email, displayName: '', language: 'nl' });
    });

    test('finds the same account whatever the letter case', async () => {
      const { user } = await createResident(server, { email: 'resident@example.org' });
      await client.post('/auth/code', { email: ' Resident@Example.org ' });

      const response = await verifyCode('RESIDENT@example.org', readMailedCode(server, user.email));

      expect(response.body.user).toEqual(user);
    });

    test('accepts a code that was pasted with spaces', async () => {
      const email = buildEmail();
      const code = await requestCode(server, email);

      const response = await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`);

      expect(response.status).toBe(200);
    });

    test('accepts the right code on the fifth attempt', async () => {
      const email = buildEmail();
      const code = await requestCode(server, email);
      await guessWrongly(Array(4).fill(email), code);

      expect((await verifyCode(email, code)).status).toBe(200);
    });

    test('shares the five attempts across spellings of the address', async () => {
      const email = buildEmail();
      const code = await requestCode(server, email);
      await guessWrongly([email, email, email, email.toUpperCase(), ` ${email}`], code);

      expectError(await verifyCode(email, code), 'sign_in_code_invalid');
    });

    test('refuses a code after ten minutes', async () => {
      const email = buildEmail();
      const code = await requestCode(server, email);
      server.clock.advanceTime(SIGN_IN_CODE_LIFETIME_MS);

      expectError(await verifyCode(email, code), 'sign_in_code_invalid');
    });

    test('accepts a code once, also under concurrent requests', async () => {
      const email = buildEmail();
      const code = await requestCode(server, email);

      const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

      expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
    });
  });

  test('an access token expires after ten minutes', async () => {
    const { accessToken } = await signIn(server);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

    expectError(await getProfile(accessToken), 'unauthenticated');
  });

  describe('POST /auth/refresh', () => {
    test('returns a working access token', async () => {
      const { refreshToken, user } = await signIn(server);
      server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

      const { accessToken } = await readBody(refreshTokens(refreshToken));

      expect((await getProfile(accessToken)).body).toEqual(user);
    });

    test('gives a retry the same successor as the lost response', async () => {
      const { refreshToken } = await signIn(server);
      const lostTokens = await readBody(refreshTokens(refreshToken));
      server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

      const tokens = await readBody(refreshTokens(refreshToken));

      expect(tokens.refreshToken).toBe(lostTokens.refreshToken);
    });

    test('refuses a token once its successor has been used', async () => {
      const { refreshToken } = await signIn(server);
      const successor = await readBody(refreshTokens(refreshToken));
      await readBody(refreshTokens(successor.refreshToken));

      expectError(await refreshTokens(refreshToken), 'unauthenticated');
    });

    test('refuses the token of an expired session', async () => {
      const { refreshToken } = await signIn(server);
      server.clock.advanceTime(SESSION_LIFETIME_MS);

      expectError(await refreshTokens(refreshToken), 'unauthenticated');
    });
  });

  test('signing out ends only that session', async () => {
    const firstPhone = await signIn(server);
    const secondPhone = await signIn(server, firstPhone.user.email);

    await client.post('/auth/sign-out', { refreshToken: firstPhone.refreshToken });

    expectError(await refreshTokens(firstPhone.refreshToken), 'unauthenticated');
    expect((await refreshTokens(secondPhone.refreshToken)).status).toBe(200);
  });
});
