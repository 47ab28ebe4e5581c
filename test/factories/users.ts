import { randomUUID } from 'node:crypto';

import { createClient, readBody } from './clients';

export function buildEmail() {
  return `${randomUUID()}@example.org`;
}

/** Returns the code in the latest mail to `email`. */
export function readMailedCode(server, email) {
  return server.mails.findLast(mail => mail.to === email).text.match(/\d{6}/)[0];
}

export async function requestCode(server, email) {
  await readBody(createClient(server).post('/auth/code', { email }));
  return readMailedCode(server, email);
}

/** Returns `{ user, client, accessToken, refreshToken }`. A new account has no profile yet. */
export async function signIn(server, email = buildEmail()) {
  const code = await requestCode(server, email);
  const session = await readBody(createClient(server).post('/auth/verify', { email, code }));
  return { ...session, client: createClient(server, session.user.id) };
}

/** Like `signIn`, and completes the profile. `profile` takes the fields of `PATCH /me`. */
export async function createResident(server, { email = buildEmail(), ...profile } = {}) {
  const account = await signIn(server, email);
  const update = { displayName: 'Robin Visser', hasAcceptedTerms: true, ...profile };
  return { ...account, user: await readBody(account.client.patch('/me', update)) };
}

/** Creates a resident who may create projects. */
export async function createOrganiser(server, { email = buildEmail(), ...profile } = {}) {
  await server.dependencies.repositories.users.insertOrganiserGrant(email);
  return createResident(server, { email, displayName: 'Olga Smit', ...profile });
}
