import { z } from 'zod';

import { visibleStatusSchema } from './contributions';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { personSchema } from './users';

export const COMMENT_MAX_LENGTH = 1000;

export const commentInputSchema = z.object({
  id: idSchema,
  body: createTextSchema(1, COMMENT_MAX_LENGTH),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

/** `GET /contributions/:id/comments` lists these oldest first. */
export const commentSchema = commentInputSchema.extend({
  contributionId: idSchema,
  /** Null for a former member, like `author`. */
  authorId: idSchema.nullable(),
  author: personSchema.nullable(),
  status: visibleStatusSchema,
  moderationReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;
