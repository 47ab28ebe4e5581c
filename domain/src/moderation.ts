import { z } from 'zod';

import { visibleStatusSchema } from './contributions';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { personSchema } from './users';

export const MODERATION_REASON_MAX_LENGTH = 500;

export const moderationInputSchema = z.object({
  status: visibleStatusSchema,
  reason: createTextSchema(0, MODERATION_REASON_MAX_LENGTH).optional(),
});
export type ModerationInput = z.infer<typeof moderationInputSchema>;

export const moderationTargetSchema = z.object({
  targetType: z.enum(['contribution', 'comment', 'person']),
  targetId: idSchema,
});
export type ModerationTarget = z.infer<typeof moderationTargetSchema>;

/** What an organiser is shown of a target. For a person, only `author` is set. */
export const moderationSubjectSchema = moderationTargetSchema.extend({
  /** The contribution itself, or the one that the comment is on. */
  contributionId: idSchema.nullable(),
  contributionTitle: z.string().nullable(),
  /** The contribution's description or the comment's body. */
  text: z.string().nullable(),
  /** The author or the flagged person; null for a former member. */
  author: personSchema.nullable(),
});
export type ModerationSubject = z.infer<typeof moderationSubjectSchema>;

/** A contribution or comment, as `GET /projects/:id/hidden-content` lists it. */
export const hiddenItemSchema = moderationSubjectSchema.extend({
  moderationReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type HiddenItem = z.infer<typeof hiddenItemSchema>;
