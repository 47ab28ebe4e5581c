import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoSize } from '@nabura/domain/media';

/** The JPEG bytes of a photo in each size. */
export type PhotoFiles = Record<PhotoSize, Buffer>;

export interface MediaStorage {
  savePhoto: (key: string, files: PhotoFiles) => Promise<void>;
  /** Returns null when the file does not exist. */
  readPhoto: (key: string, size: PhotoSize) => Promise<Buffer | null>;
  deletePhoto: (key: string) => Promise<void>;
}

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];

/** Stores photos in subdirectories of `mediaDirectory`, named by the start of the key. */
export function createFileStorage(mediaDirectory: string): MediaStorage {
  const getDirectory = (key: string) => path.join(mediaDirectory, key.slice(0, 2));
  const getFilePath = (key: string, size: PhotoSize) =>
    path.join(getDirectory(key), `${key}-${size}.jpg`);

  return {
    async savePhoto(key, files) {
      await mkdir(getDirectory(key), { recursive: true });
      for (const size of PHOTO_SIZES) {
        await writeFile(getFilePath(key, size), files[size], { flush: true });
      }
    },

    async readPhoto(key, size) {
      try {
        return await readFile(getFilePath(key, size));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async deletePhoto(key) {
      await Promise.all(PHOTO_SIZES.map(size => rm(getFilePath(key, size), { force: true })));
    },
  };
}
