import { DocumentDirectoryPath, exists, mkdir } from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '../../platform/photos';
import { deletePath, toFileUri } from '../fileSystem';
import { writeJpeg } from './jpegEncoding';
import { loadUprightImage } from './uprightImage';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

function getPhotoUri(photoId: string): string {
  return toFileUri(getPhotoPath(photoId));
}

export const photoFiles: PhotoFiles = {
  importPhoto: async (sourceUri, photoId) => {
    // On Android, the manifest excludes all app data from backups.
    await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await writeJpeg(await loadUprightImage(sourceUri), getPhotoPath(photoId));
  },

  hasPhoto: photoId => exists(getPhotoPath(photoId)),

  getPhotoUri,

  createUploadBody: async photoId => {
    const body = new FormData();
    body.append('file', { uri: getPhotoUri(photoId), name: `${photoId}.jpg`, type: 'image/jpeg' });
    return body;
  },

  deletePhoto: photoId => deletePath(getPhotoPath(photoId)),
};
