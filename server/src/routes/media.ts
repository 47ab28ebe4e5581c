import { rm } from 'node:fs/promises';

import { mediaQuerySchema, uploadedMediaSchema } from '@nabura/domain/media';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { createInputError, parseInput } from '../input';
import { receivePhotoUpload } from '../middleware/photoUpload';
import { assertFound } from '../services/assertions';
import { canReadPhoto, readPhotoFile, uploadPhoto } from '../services/photos';

export function registerMediaRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/media', receivePhotoUpload, async (request, response) => {
    const { file, userId } = request;
    if (!file) {
      throw createInputError({ file: 'must be a file in a multipart/form-data body' });
    }

    const media = await uploadPhoto(dependencies, userId, file.path).finally(() => rm(file.path));
    response.status(201).json(media);
  });

  router.get('/media/:key', async (request, response) => {
    const { key } = parseInput(uploadedMediaSchema, request.params);
    const { size } = parseInput(mediaQuerySchema, request.query);
    assertFound(await canReadPhoto(dependencies, request.userId, key), 'Photo');

    // A cache must ask before every reuse, so a photo disappears as soon as its owner is hidden.
    response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${key}-${size}"` });
    if (request.fresh) {
      response.status(304).end();
      return;
    }

    const file = await readPhotoFile(dependencies, key, size);
    response.type('jpeg').send(file);
  });
}
