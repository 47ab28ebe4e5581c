import { randomUUID } from 'node:crypto';

import type { PhotoSize, UploadedMedia } from '@nabura/domain/media';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { convertPhoto } from '../media/conversion';
import type { PhotoOwnerType } from '../repositories/photos';
import { assertFound } from './assertions';
import { canReadContributionPhotos } from './contributionPhotos';
import { canReadResponsePhotos } from './responsePhotos';

type VisibilityCheck = (
  dependencies: Dependencies,
  userId: string,
  ownerId: string,
) => Promise<boolean>;

const canReadAvatar: VisibilityCheck = async ({ repositories }, _userId, ownerId) =>
  (await repositories.users.findPerson(ownerId)) !== null;

const VISIBILITY_CHECKS: Record<PhotoOwnerType, VisibilityCheck> = {
  avatar: canReadAvatar,
  contribution: canReadContributionPhotos,
  response: canReadResponsePhotos,
};

export async function uploadPhoto(
  { clock, mediaStorage, repositories }: Dependencies,
  userId: string,
  filePath: string,
): Promise<UploadedMedia> {
  const files = await convertPhoto(filePath);
  const key = randomUUID();

  // The row comes first, so that the clean-up job finds the files of an interrupted upload.
  await repositories.photos.insert(key, userId, getTimestamp(clock));
  await mediaStorage.savePhoto(key, files);

  return { key };
}

/** A photo is visible with any of its owners. Without an owner, only its uploader sees it. */
export async function canReadPhoto(
  dependencies: Dependencies,
  userId: string,
  key: string,
): Promise<boolean> {
  const photo = await dependencies.repositories.photos.findByKey(key);
  if (!photo) {
    return false;
  }

  const visibilities = await Promise.all(
    photo.owners.map(owner => VISIBILITY_CHECKS[owner.type](dependencies, userId, owner.id)),
  );
  const isOwnUpload = photo.owners.length === 0 && photo.uploaderId === userId;
  return isOwnUpload || visibilities.includes(true);
}

export async function readPhotoFile(
  { mediaStorage }: Dependencies,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  const file = await mediaStorage.readPhoto(key, size);
  assertFound(file, 'Photo');
  return file;
}
