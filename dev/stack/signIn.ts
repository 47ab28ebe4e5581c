import { SIGN_IN_CODE_LENGTH } from '@nabura/domain/auth';
import type { SignInResult } from '@nabura/domain/auth';

import { requestJson } from '../requestJson';
import type { Mail, MailInbox } from './mailInbox';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the code in the newest mail to `email`. */
export function findSignInCode(mails: Mail[], email: string): string {
  const code = mails.find(mail => mail.recipient === email)?.text.match(CODE_PATTERN)?.[0];
  if (!code) {
    throw new Error(`The inbox holds no sign-in code for ${email}`);
  }
  return code;
}

export async function signInWithMailedCode(
  apiUrl: string,
  inbox: MailInbox,
  email: string,
): Promise<SignInResult> {
  await requestJson('POST', `${apiUrl}/auth/code`, { body: { email } });
  const code = findSignInCode(inbox.mails, email);
  return requestJson('POST', `${apiUrl}/auth/verify`, { body: { email, code } });
}
