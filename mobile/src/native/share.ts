import { CachesDirectoryPath, downloadFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { SharedFile, Sharing } from '../platform/documents';
import { deletePath, toFileUri } from './fileSystem';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Android's receiving app reads the file after `Share.open` has resolved, so a file is deleted by
 * the next share. The library's file provider exposes the cache directory only.
 */
async function shareFile(
  file: SharedFile,
  writeContent: (path: string) => Promise<void>,
): Promise<void> {
  const directory = `${CachesDirectoryPath}/shared`;
  await deletePath(directory);
  await mkdir(directory);

  const path = `${directory}/${file.fileName.replace(/[/\\:]/g, '-')}`;
  await writeContent(path);
  await Share.open({ url: toFileUri(path), type: file.mimeType, failOnCancel: false });
}

async function downloadToPath(url: string, accessToken: string, path: string): Promise<void> {
  const { statusCode } = await downloadFile({
    fromUrl: url,
    toFile: path,
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheable: false,
    connectionTimeout: DOWNLOAD_TIMEOUT_MS,
    readTimeout: DOWNLOAD_TIMEOUT_MS,
  }).promise;

  if (statusCode !== 200) {
    throw new Error(`Download failed with HTTP status ${statusCode}`);
  }
}

export const sharing: Sharing = {
  shareMessage: async message => {
    await Share.open({ message, failOnCancel: false });
  },
  shareTextFile: (file, text) => shareFile(file, path => writeFile(path, text, 'utf8')),
  shareDownload: (file, url, accessToken) =>
    shareFile(file, path => downloadToPath(url, accessToken, path)),
};
