import { PHOTO_MAX_BYTE_COUNT } from '@nabura/domain/media';
import type { RequestHandler } from 'express';
import multer from 'multer';

import { ApiError } from '../errors';
import { createInputError } from '../input';

// A temporary file keeps memory use independent of the number of concurrent uploads.
const parseUpload = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: PHOTO_MAX_BYTE_COUNT, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

function translateUploadError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'payload_too_large',
      `file must have at most ${PHOTO_MAX_BYTE_COUNT} bytes`,
    );
  }

  const isFileSystemError = error.syscall !== undefined;
  return isFileSystemError ? error : createInputError({ file: error.message });
}

/** Writes the multipart field `file` to `request.file.path`. The route must delete that file. */
export const receivePhotoUpload: RequestHandler = (request, response, next) => {
  parseUpload(request, response, (error: unknown) => {
    next(error && translateUploadError(error as NodeJS.ErrnoException));
  });
};
