import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file or directory. `unlink` alone rejects when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
