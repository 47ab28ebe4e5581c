import { redactError } from './redactError';

test.each([
  ['No account for sanne.de+vries@example.org', 'No account for [email]'],
  ['GET /feed?lat=52.09&q=my+street failed', 'GET /feed?[query] failed'],
  ['Invalid {"lat":52.090737,"lng":-5.12142}', 'Invalid {"lat":[coordinate],"lng":[coordinate]}'],
  ['Refused Bearer abc.def', 'Refused [token]'],
  ['Expired eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl', 'Expired [token]'],
  ['Unknown user 3f2b8c1e-7a44-4d0b-9c1a-5e6f7a8b9c0d', 'Unknown user [token]'],
  ['Cannot open nabura://invite/ABCD2345', 'Cannot open nabura://invite/[code]'],
  ['Wrong code 493021', 'Wrong code [code]'],
  ["Cannot read property 'title' of undefined", "Cannot read property 'title' of undefined"],
  ['Request failed with status code 500', 'Request failed with status code 500'],
])('redacts %s', (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test('redacts the message inside the stack and keeps the frames', () => {
  const frames =
    '\n    at sendCode (address at index.android.bundle:1:493021)\n    at apply (native)';
  const error = new TypeError('Invalid\nsanne@example.org');
  error.stack = `TypeError: ${error.message}${frames}`;

  expect(redactError(error).stack).toBe(`TypeError: Invalid\n[email]${frames}`);
});

test('drops the other properties of an error', () => {
  const error = Object.assign(new Error('Failed'), { config: { data: 'sanne@example.org' } });

  expect(redactError(error)).not.toHaveProperty('config');
});

test('converts a thrown string to a redacted error', () => {
  expect(redactError('sanne@example.org')).toEqual(new Error('[email]'));
});
