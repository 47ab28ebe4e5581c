import { z } from 'zod';

/** Body of `POST /me/deletion-request`, which returns the marked `User`. */
export const deletionRequestSchema = z.object({
  /** Deletes the user's contributions and comments, instead of keeping them without an author. */
  shouldDeleteContent: z.boolean().default(false),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** Form of `POST /delete-account`. The first step posts `email`; the second adds `code`. */
export const deletionFormSchema = z.object({
  email: z.string().default(''),
  code: z.string().optional(),
  shouldDeleteContent: z.stringbool().default(false),
});

/** Query of `GET /me/export`. The zip holds the JSON document and the user's photos. */
export const personalDataQuerySchema = z.object({
  format: z.enum(['json', 'zip']).default('json'),
});
