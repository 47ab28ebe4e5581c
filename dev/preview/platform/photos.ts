import { del, get, set } from 'idb-keyval';

import type { PhotoFiles, PhotoPicker } from '../../../mobile/src/platform/photos';
import { chooseFiles } from './fileChooser';

export const STORED_PHOTO_URI_PREFIX = 'indexeddb:';
const MAX_PHOTO_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

/** The browser applies the EXIF orientation while it decodes. */
async function convertToJpeg(sourceUri: string): Promise<Blob> {
  const image = await loadImage(sourceUri);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));

  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

function getPhotoUri(photoId: string): string {
  return STORED_PHOTO_URI_PREFIX + photoId;
}

export async function readStoredPhoto(uri: string): Promise<Blob> {
  const photo = await get<Blob>(uri);
  if (!photo) {
    throw new Error(`No photo is stored at ${uri}`);
  }
  return photo;
}

export const photoFiles: PhotoFiles = {
  importPhoto: async (sourceUri, photoId) =>
    set(getPhotoUri(photoId), await convertToJpeg(sourceUri)),
  hasPhoto: async photoId => (await get(getPhotoUri(photoId))) !== undefined,
  getPhotoUri,
  createUploadBody: async photoId => {
    const body = new FormData();
    body.append('file', await readStoredPhoto(getPhotoUri(photoId)), `${photoId}.jpg`);
    return body;
  },
  deletePhoto: photoId => del(getPhotoUri(photoId)),
};

export const photoPicker: PhotoPicker = {
  pickPhotos: async maxCount => {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.slice(0, maxCount).map(file => URL.createObjectURL(file));
  },
};
