import { z } from 'zod';

import { idSchema } from './primitives';
import { describeRule } from './validation';

export const MAX_PHOTO_COUNT = 5;
export const PHOTO_MAX_BYTE_COUNT = 20 * 1024 * 1024;
export const PHOTO_MAX_PIXEL_COUNT = 110_000_000;

export const photoKeySchema = idSchema;

export const photoKeysSchema = z
  .array(photoKeySchema)
  .max(MAX_PHOTO_COUNT)
  .refine(
    keys => new Set(keys).size === keys.length,
    describeRule('duplicatePhotoKey', 'must not contain a key twice'),
  );

export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.infer<typeof mediaQuerySchema>['size'];

export const uploadedMediaSchema = z.object({ key: photoKeySchema });
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

/** Returns the URL of a photo, relative to the API's address. */
export function buildMediaUrl(photoKey: string): string {
  return `/media/${photoKey}`;
}
