import type { UploadedMedia } from '@nabura/domain/media';
import { MINUTE_MS } from '@nabura/domain/time';
import type { AxiosRequestConfig } from 'axios';

import type { Platform } from '../platform/platform';
import { createEmitter } from '../platform/subscriptions';
import { FailureError, hasFailureCode } from './failures';
import { createHttpClient } from './httpClient';
import type { TokenManager } from './tokenManager';

/** On Android the timeout limits the whole call, so a large body needs a longer one. */
export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export type ApiRequest = Pick<AxiosRequestConfig<unknown>, 'method' | 'data' | 'timeout'> & {
  url: string;
  params?: object;
};

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient({ config, photoFiles }: Platform, tokens: TokenManager) {
  const httpClient = createHttpClient(config.apiUrl);
  const accountDeletions = createEmitter<unknown>();

  async function sendWithToken<Result>(request: ApiRequest, accessToken: string): Promise<Result> {
    const headers = { Authorization: `Bearer ${accessToken}` };

    try {
      const response = await httpClient.request<Result>({ ...request, headers });
      return response.data;
    } catch (error) {
      if (hasFailureCode(error, 'account_deleted')) {
        accountDeletions.emit(error);
      }
      throw error;
    }
  }

  async function sendRequest<Result>(request: ApiRequest): Promise<Result> {
    const accessToken = await tokens.getFreshAccessToken();

    try {
      return await sendWithToken<Result>(request, accessToken);
    } catch (error) {
      if (!hasFailureCode(error, 'unauthenticated')) {
        throw error;
      }
      return sendWithToken<Result>(request, await tokens.replaceAccessToken(accessToken));
    }
  }

  /** Resolves with the server's key for the stored photo `photoId`. */
  async function uploadPhoto(photoId: string): Promise<string> {
    // Android reports a missing file like a network failure.
    if (!(await photoFiles.hasPhoto(photoId))) {
      throw new FailureError('photo_missing', `No file exists for photoId ${photoId}`);
    }

    const { key } = await sendRequest<UploadedMedia>({
      method: 'POST',
      url: '/media',
      data: await photoFiles.createUploadBody(photoId),
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return key;
  }

  return {
    sendRequest,
    uploadPhoto,
    /** Reports the error of each request that the server refuses with `account_deleted`. */
    subscribeToAccountDeletion: accountDeletions.subscribe,
  };
}
