import { createClient } from '../factories/clients';
import { buildEmail, createResident, readMailedCode, requestCode } from '../factories/users';
import { expectError } from './support/errors';
import { setUpApiServer } from './support/servers';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = setUpApiServer({
  environment: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT },
});
const browser = createClient(server);

describe('legal pages', () => {
  test.each([
    ['nl-BE,nl;q=0.9,en;q=0.5', 'Privacyverklaring'],
    ['it,fr;q=0.8', 'Confidentialité'],
    ['it', 'Privacy notice'],
    ['*', 'Privacy notice'],
  ])('answers Accept-Language %s with "%s"', async (acceptedLanguages, title) => {
    const response = await browser.get('/privacy').set('Accept-Language', acceptedLanguages);

    expect(response.text).toContain(`<h1>${title}</h1>`);
  });

  test('prefers the language in the link', async () => {
    const response = await browser.get('/rules', { lang: 'de' }).set('Accept-Language', 'nl');

    expect(response.text).toContain('<h1>Community-Regeln</h1>');
  });

  test('forbids scripts', async () => {
    const { headers } = await browser.get('/rules');

    expect(headers['content-security-policy']).toContain("script-src 'none'");
  });
});

describe('the deletion page', () => {
  const submitForm = fields => browser.post('/delete-account').type('form').send(fields);

  test('marks the account when the mailed code is entered', async () => {
    const { user, client } = await createResident(server);
    await submitForm({ email: user.email });

    const response = await submitForm({
      email: user.email,
      code: readMailedCode(server, user.email),
    });

    expect(response.text).toContain('Request received');
    expectError(await client.patch('/me', {}), 'account_deleted');
  });

  test('refuses a sign-in code', async () => {
    const { user, client } = await createResident(server);

    const response = await submitForm({
      email: user.email,
      code: await requestCode(server, user.email),
    });

    expect(response.text).toContain('That code is wrong or has expired');
    expect((await client.patch('/me', {})).status).toBe(200);
  });

  test('does not reveal whether an address has an account', async () => {
    const { user } = await createResident(server);
    const readPage = async email => (await submitForm({ email })).text.replaceAll(email, '');

    expect(await readPage(buildEmail())).toBe(await readPage(user.email));
  });

  test('keeps an invalid address in the field as text', async () => {
    const response = await submitForm({ email: '"><b>robin' });

    expect(response.text).toContain('Enter a valid e-mail address.');
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;robin"');
  });
});

test('assetlinks.json names the Android app and its certificates', async () => {
  const response = await browser.get('/.well-known/assetlinks.json');

  expect(response.body).toMatchObject([
    { target: { package_name: 'app.nabura', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('apple-app-site-association claims invite and project links', async () => {
  const response = await browser.get('/.well-known/apple-app-site-association');

  expect(response.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.nabura'],
      components: [{ '/': '/invite/*' }, { '/': '/project/*' }],
    },
  ]);
});
