import { ACCESS_TOKEN_LIFETIME_MS } from '@nabura/domain/auth';
import type { TokenPair } from '@nabura/domain/auth';
import { MINUTE_MS } from '@nabura/domain/time';

import type { Clock } from '../platform/clock';
import type { Platform } from '../platform/platform';
import type { Credentials } from '../platform/storage';
import { createEmitter } from '../platform/subscriptions';
import { createAuthClient } from './authClient';
import { FailureError, hasFailureCode } from './failures';

const EXPIRY_MARGIN_MS = MINUTE_MS;

export function createCredentials(userId: string, tokens: TokenPair, clock: Clock): Credentials {
  return {
    userId,
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
    accessTokenExpiresAtMs: clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_MS - EXPIRY_MARGIN_MS,
  };
}

export type TokenManager = ReturnType<typeof createTokenManager>;

/** Holds one account's tokens and runs at most one refresh at a time. */
export function createTokenManager(platform: Platform, initialCredentials: Credentials) {
  const { clock, config, tokenStore } = platform;
  const authClient = createAuthClient(config.apiUrl);
  const tokenChanges = createEmitter();
  const revocations = createEmitter<{ isAccountDeleted: boolean }>();

  let credentials = initialCredentials;
  let runningRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new FailureError('unauthenticated', 'TokenManager is closed');
    }
  }

  async function refreshCredentials(): Promise<string> {
    try {
      const tokens = await authClient.refreshTokens(credentials.refreshToken);

      // After sign-out the keychain may already belong to another account.
      assertOpen();
      credentials = createCredentials(credentials.userId, tokens, clock);
      await tokenStore.writeCredentials(credentials);

      tokenChanges.emit();
      return credentials.accessToken;
    } catch (error) {
      const isAccountDeleted = hasFailureCode(error, 'session_account_deleted');
      if (!isClosed && (isAccountDeleted || hasFailureCode(error, 'unauthenticated'))) {
        revocations.emit({ isAccountDeleted });
      }
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  /** Resolves with a token that replaces `staleAccessToken`. */
  async function replaceAccessToken(staleAccessToken: string): Promise<string> {
    assertOpen();
    if (credentials.accessToken === staleAccessToken) {
      runningRefresh ??= refreshCredentials();
    }
    return runningRefresh ?? credentials.accessToken;
  }

  async function getFreshAccessToken(): Promise<string> {
    assertOpen();
    const isExpired = clock.getTimeMs() >= credentials.accessTokenExpiresAtMs;
    return isExpired ? replaceAccessToken(credentials.accessToken) : credentials.accessToken;
  }

  return {
    getAccessToken: () => credentials.accessToken,
    getRefreshToken: () => credentials.refreshToken,
    getFreshAccessToken,
    replaceAccessToken,
    subscribeToAccessToken: tokenChanges.subscribe,
    /** Reports that the server refused the refresh token. A network failure never does. */
    subscribeToRevocation: revocations.subscribe,
    close: () => {
      isClosed = true;
    },
  };
}
