import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@nabura/domain/auth';
import type { CodeRequest, CodeVerification } from '@nabura/domain/auth';
import { FALLBACK_LANGUAGE } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';

import { computeKeyedHash } from '../auth/hashing';
import { getTimestamp } from '../clock';
import type { Config } from '../config';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { composeCodeMail } from '../mail/codeMail';
import type { CodePurpose } from '../repositories/oneTimeCodes';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function hashCode(config: Config, email: string, code: string): string {
  return computeKeyedHash(config, 'one-time-code', `${email}:${code}`);
}

/** Mails a code whether or not `email` has an account, so that the caller cannot tell. */
export async function sendCode(
  { clock, config, mailer, rateLimiters, repositories }: Dependencies,
  purpose: CodePurpose,
  { email, language: requestedLanguage }: CodeRequest,
  ipAddress: string,
): Promise<void> {
  await rateLimiters.countCodeRequest(email, ipAddress);

  const user = await repositories.users.findByEmail(email);
  const language = requestedLanguage ?? user?.language ?? FALLBACK_LANGUAGE;
  const code = generateCode();

  // The code is stored only once it is sent, so a refunded request gives no new attempts.
  try {
    await mailer.sendMail({ to: email, ...composeCodeMail(purpose, language, code) });
  } catch (error) {
    await rateLimiters.refundCodeRequest(email);
    throw error;
  }

  await repositories.oneTimeCodes.upsert({
    email,
    purpose,
    codeHash: hashCode(config, email, code),
    language,
    expiresAt: getTimestamp(clock, SIGN_IN_CODE_LIFETIME_MS),
  });
}

/** Invalidates a correct code and returns the language that it was sent in. */
export async function redeemCode(
  { clock, config, repositories: { oneTimeCodes } }: Dependencies,
  purpose: CodePurpose,
  { email, code }: CodeVerification,
): Promise<Language> {
  // The attempt is counted first, so concurrent guesses cannot exceed the limit.
  const isAttemptAllowed = await oneTimeCodes.countAttempt(email, purpose, getTimestamp(clock));
  const redeemedCode = isAttemptAllowed
    ? await oneTimeCodes.deleteMatching(email, purpose, hashCode(config, email, code))
    : null;

  if (!redeemedCode) {
    throw new ApiError('sign_in_code_invalid', 'code is wrong, expired or used up');
  }
  return redeemedCode.language;
}
