import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';

/** A phone that sends an older key gets `photo_unavailable` and uploads the photo again. */
export const UNATTACHED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

/** Deletes the photos that have neither an owner nor an uploader who could still attach them. */
export async function deleteOrphanedPhotos({
  mediaStorage,
  repositories,
}: Dependencies): Promise<void> {
  for (const key of await repositories.photos.listOrphanedKeys()) {
    // The files go first, so that the row of an interrupted deletion remains for the next run.
    await mediaStorage.deletePhoto(key);
    await repositories.photos.delete(key);
  }
}

export async function deleteUnattachedPhotos(dependencies: Dependencies): Promise<void> {
  const uploadedBefore = getTimestamp(dependencies.clock, -UNATTACHED_PHOTO_LIFETIME_MS);
  await dependencies.repositories.photos.clearUploaderOfUnattached(uploadedBefore);
  await deleteOrphanedPhotos(dependencies);
}
