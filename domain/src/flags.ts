import { z } from 'zod';

import {
  moderationInputSchema,
  moderationTargetSchema,
  moderationSubjectSchema,
} from './moderation';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { membershipRoleSchema } from './projects';
import { describeRule } from './validation';

export const FLAG_REASONS = ['spam', 'harassment', 'offensive', 'privacy', 'other'] as const;
export const flagReasonSchema = z.enum(FLAG_REASONS);
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const FLAG_NOTE_MAX_LENGTH = 500;
export const FLAGGED_ITEM_MAX_NOTE_COUNT = 5;

export const flagInputSchema = moderationTargetSchema.extend({
  id: idSchema,
  reason: flagReasonSchema,
  note: createTextSchema(0, FLAG_NOTE_MAX_LENGTH).default(''),
});
export type FlagInput = z.infer<typeof flagInputSchema>;

export const flagSchema = flagInputSchema.extend({ createdAt: timestampSchema });
export type Flag = z.infer<typeof flagSchema>;

/** The open flags on one target, as `GET /projects/:id/flags` lists them. It names no reporter. */
export const flaggedItemSchema = moderationSubjectSchema.extend({
  /** The role of `author` in the project. */
  authorRole: membershipRoleSchema.nullable(),
  reporterCount: z.int(),
  reasons: z.array(flagReasonSchema),
  /** The newest notes that are not empty. */
  notes: z.array(z.string()).max(FLAGGED_ITEM_MAX_NOTE_COUNT),
  /** The time of the oldest open flag. */
  flaggedAt: timestampSchema,
});
export type FlaggedItem = z.infer<typeof flaggedItemSchema>;

/** `ban` bans the person or author from the project, and also hides flagged content. */
export const flagResolutionSchema = moderationTargetSchema
  .extend({
    action: z.enum(['hide', 'dismiss', 'ban']),
    reason: moderationInputSchema.shape.reason,
  })
  .refine(
    ({ targetType, action }) => targetType !== 'person' || action !== 'hide',
    describeRule('personNotHideable', 'must be dismiss or ban when targetType is person', [
      'action',
    ]),
  );
export type FlagResolution = z.infer<typeof flagResolutionSchema>;
