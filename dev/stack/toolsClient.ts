import type { SignInResult } from '@nabura/domain/auth';
import type { Language } from '@nabura/domain/users';

import { requestJson } from '../requestJson';
import type { TestLogin } from '../testLogins';
import type { Mail } from './mailInbox';

/** The preview server proxies this path to the API. */
export const API_PATH = '/api';
/** The preview server serves the development routes under this path. */
export const TOOLS_PATH = '/tools';

/** Resolves with the received mail, newest first. */
export function listMails(previewOrigin: string): Promise<Mail[]> {
  return requestJson('GET', `${previewOrigin}${TOOLS_PATH}/mails`);
}

/** Signs in with a mailed code and sets the account's language. */
export function requestTestSignIn(
  previewOrigin: string,
  login: TestLogin,
  language: Language = 'en',
): Promise<SignInResult> {
  return requestJson('POST', `${previewOrigin}${TOOLS_PATH}/sign-in`, {
    body: { login, language },
  });
}
