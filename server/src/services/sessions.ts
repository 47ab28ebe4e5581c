import { randomBytes, randomUUID } from 'node:crypto';

import type { CodeVerification, SignInResult, TokenPair } from '@nabura/domain/auth';
import { DAY_MS } from '@nabura/domain/time';

import { issueAccessToken } from '../auth/accessTokens';
import { computeKeyedHash, hashToken } from '../auth/hashing';
import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { redeemCode } from './oneTimeCodes';

/** Every refresh restarts this period. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

const REFRESH_TOKEN_BYTE_COUNT = 32;

/** Starts a session, and creates the account when the address has none. */
export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<SignInResult> {
  const { clock, repositories } = dependencies;
  const { email } = verification;
  const language = await redeemCode(dependencies, 'sign_in', verification);

  await repositories.users.insert({
    id: randomUUID(),
    email,
    language,
    createdAt: getTimestamp(clock),
  });
  const user = await repositories.users.findByEmail(email);
  if (!user || user.deletionRequestedAt) {
    throw new ApiError('account_deleted', 'The account is marked for deletion');
  }

  const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = getTimestamp(clock, SESSION_LIFETIME_MS);
  await repositories.sessions.insert(user.id, hashToken(refreshToken), expiresAt);

  return { accessToken: issueAccessToken(dependencies, user.id), refreshToken, user };
}

/**
 * Rotates the refresh token. A token stays valid until its successor is used, and the successor is
 * derived from it, so a retry after a lost response receives the same successor.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const { clock, config, repositories } = dependencies;
  const nextToken = computeKeyedHash(config, 'refresh-token', refreshToken);

  const session = await repositories.sessions.rotate({
    tokenHash: hashToken(refreshToken),
    nextTokenHash: hashToken(nextToken),
    now: getTimestamp(clock),
    expiresAt: getTimestamp(clock, SESSION_LIFETIME_MS),
  });
  if (!session) {
    throw (await repositories.sessions.isAccountRevoked(hashToken(refreshToken)))
      ? new ApiError('session_account_deleted', 'The account of refreshToken has been deleted')
      : new ApiError('unauthenticated', 'refreshToken is invalid, expired or revoked');
  }

  return { accessToken: issueAccessToken(dependencies, session.userId), refreshToken: nextToken };
}

export async function signOut({ repositories }: Dependencies, refreshToken: string): Promise<void> {
  await repositories.sessions.deleteByToken(hashToken(refreshToken));
}

export async function deleteExpiredCredentials({
  clock,
  repositories,
}: Dependencies): Promise<void> {
  const now = getTimestamp(clock);
  await repositories.oneTimeCodes.deleteExpired(now);
  await repositories.sessions.deleteExpired(now);
}
