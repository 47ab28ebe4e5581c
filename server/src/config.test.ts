import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/nabura',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Nabura <hello@example.org>',
  SUPPORT_EMAIL: 'support@example.org',
  JWT_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: '/srv/media',
  PUBLIC_URL: 'https://example.org/',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'https://localhost'],
  ['JWT_SECRET', 'short'],
  ['PUBLIC_URL', 'example.org'],
  ['PORT', 'eighty'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}:`);
});

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustedProxyCount: 0 });
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).publicUrl).toBe('https://example.org');
});
