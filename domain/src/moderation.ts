import { z } from 'zod';

import { visibleStatusSchema } from './contributions';
import { createTextSchema } from './primitives';

export const MODERATION_REASON_MAX_LENGTH = 500;

export const moderationInputSchema = z.object({
  status: visibleStatusSchema,
  reason: createTextSchema(0, MODERATION_REASON_MAX_LENGTH).optional(),
});
export type ModerationInput = z.infer<typeof moderationInputSchema>;
