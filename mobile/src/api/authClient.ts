import { signInResultSchema, tokenPairSchema } from '@nabura/domain/auth';
import type { CodeRequest, CodeVerification, SignInResult, TokenPair } from '@nabura/domain/auth';

import { createHttpClient } from './httpClient';

/** The routes that need no access token. */
export function createAuthClient(apiUrl: string) {
  const httpClient = createHttpClient(apiUrl);

  return {
    async requestCode(request: CodeRequest): Promise<void> {
      await httpClient.post('/auth/code', request);
    },

    async verifyCode(verification: CodeVerification): Promise<SignInResult> {
      const response = await httpClient.post('/auth/verify', verification);
      return signInResultSchema.parse(response.data);
    },

    async refreshTokens(refreshToken: string): Promise<TokenPair> {
      const response = await httpClient.post('/auth/refresh', { refreshToken });
      return tokenPairSchema.parse(response.data);
    },

    async revokeToken(refreshToken: string): Promise<void> {
      await httpClient.post('/auth/sign-out', { refreshToken });
    },
  };
}
