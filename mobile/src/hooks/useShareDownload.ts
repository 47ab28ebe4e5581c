import { FailureError } from '../api/failures';
import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import type { SharedFile } from '../platform/documents';
import { useAsyncAction } from './useAsyncAction';

/** Returns an action that downloads the API's `path` and opens the share sheet with the file. */
export function useShareDownload() {
  const { config, sharing } = usePlatform();
  const { tokens } = useAccount();

  return useAsyncAction(async (file: SharedFile, path: string) => {
    const accessToken = await tokens.getFreshAccessToken();
    try {
      await sharing.shareDownload(file, config.apiUrl + path, accessToken);
    } catch (error) {
      throw new FailureError('network_error', `Download of type ${file.mimeType} failed`, error);
    }
  });
}
