import { ApiError } from '../errors';
import type { Repositories } from '../repositories/createRepositories';
import type { PhotoOwner } from '../repositories/photos';

/**
 * Makes the photos follow the visibility of `owner`. Call it in the transaction that writes the
 * owner. Throws `photo_unavailable` for a key that `userId` did not upload or that was cleaned up.
 */
export async function attachPhotos(
  transaction: Repositories,
  userId: string,
  owner: PhotoOwner,
  photoKeys: string[],
): Promise<void> {
  if (photoKeys.length === 0) {
    return;
  }

  const attachedKeys = await transaction.photos.attach(owner, photoKeys, userId);
  const unavailableKey = photoKeys.find(key => !attachedKeys.includes(key));
  if (unavailableKey) {
    throw new ApiError(
      'photo_unavailable',
      `Photo ${unavailableKey} is not an upload of the caller`,
    );
  }
}

/** Like `attachPhotos`, and detaches the photos of `owner` that are not in `photoKeys`. */
export async function replacePhotos(
  transaction: Repositories,
  userId: string,
  owner: PhotoOwner,
  photoKeys: string[],
): Promise<void> {
  await transaction.photos.detach(owner.type, [owner.id]);
  await attachPhotos(transaction, userId, owner, photoKeys);
}
