import type { Platform } from '../platform/platform';
import type { CollectionDefinition, RecordStorage } from './recordStorage';

const PHOTO_ID_COLLECTION: CollectionDefinition<string> = {
  name: 'photoIds',
  isKeptAfterSignOut: true,
};

/** The local photo files of one account. The stored ids let account deletion find them all. */
export function createPhotoLibrary({ photoFiles, random }: Platform, storage: RecordStorage) {
  const photoIds = storage.getCollection(PHOTO_ID_COLLECTION);

  /** Copies the temporary file at `sourceUri` to permanent storage and resolves with its id. */
  async function importPhoto(sourceUri: string): Promise<string> {
    const photoId = random.createUuid();
    await photoFiles.importPhoto(sourceUri, photoId);
    await photoIds.putRecord(photoId, photoId);
    return photoId;
  }

  async function deletePhoto(photoId: string): Promise<void> {
    await photoFiles.deletePhoto(photoId);
    await photoIds.removeRecord(photoId);
  }

  async function deleteAllPhotos(): Promise<void> {
    await Promise.all(photoIds.listRecords().map(deletePhoto));
  }

  return {
    hasPhoto: (photoId: string) => photoIds.getRecord(photoId) !== undefined,
    listPhotoIds: photoIds.listRecords,
    subscribe: photoIds.subscribe,
    importPhoto,
    deletePhoto,
    deleteAllPhotos,
  };
}
