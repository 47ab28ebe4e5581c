import type { SignInResult } from '@nabura/domain/auth';
import { languageSchema } from '@nabura/domain/users';
import type { User } from '@nabura/domain/users';
import express from 'express';
import type { Express } from 'express';
import { z } from 'zod';

import { createBaseMap } from '../neighbourhood/baseMap';
import { requestJson } from '../requestJson';
import { getTestLoginEmail, TEST_LOGINS } from '../testLogins';
import type { Backend } from './backend';
import { waitUntilReachable } from './childProcesses';
import { runQuery } from './database';
import { signInWithMailedCode } from './signIn';

const testSignInSchema = z.object({ login: z.enum(TEST_LOGINS), language: languageSchema });

async function signInTestLogin(
  { apiUrl, databaseUrl, inbox }: Backend,
  { login, language }: z.infer<typeof testSignInSchema>,
): Promise<SignInResult> {
  // The API may be restarting after a source change.
  await waitUntilReachable(`${apiUrl}/health`);
  // A screenshot run signs in more often than the limit on codes per address allows.
  await runQuery(databaseUrl, 'DELETE FROM rate_limits');

  const result = await signInWithMailedCode(apiUrl, inbox, getTestLoginEmail(login));
  const user = await requestJson<User>('PATCH', `${apiUrl}/me`, {
    accessToken: result.accessToken,
    body: { language, theme: 'system' },
  });
  return { ...result, user };
}

export function createToolRoutes(backend: Backend): Express {
  const baseMapJson = JSON.stringify(createBaseMap());
  const app = express();

  app.get('/base-map', (_request, response) => {
    response.type('json').send(baseMapJson);
  });
  app.get('/mails', (_request, response) => {
    response.json(backend.inbox.mails);
  });
  app.post('/sign-in', express.json(), async (request, response) => {
    response.json(await signInTestLogin(backend, testSignInSchema.parse(request.body)));
  });
  return app;
}
