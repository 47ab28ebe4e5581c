import { z } from 'zod';

import { createTextSchema, timestampSchema } from './primitives';

export const REVIEW_STATUSES = [
  'open',
  'under_review',
  'planned',
  'completed',
  'rejected',
] as const;
export const reviewStatusSchema = z.enum(REVIEW_STATUSES);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const REVIEW_REPLY_MAX_LENGTH = 1000;

export const reviewInputSchema = z.object({
  reviewStatus: reviewStatusSchema,
  reply: createTextSchema(1, REVIEW_REPLY_MAX_LENGTH),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

/** An organiser's official reply to an idea or report. */
export const reviewSchema = reviewInputSchema.extend({ createdAt: timestampSchema });
export type Review = z.infer<typeof reviewSchema>;
