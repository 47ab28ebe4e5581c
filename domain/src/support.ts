import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const SUPPORT_MESSAGE_MAX_LENGTH = 4000;

export const supportMessageInputSchema = z.object({
  id: idSchema,
  body: createTextSchema(1, SUPPORT_MESSAGE_MAX_LENGTH),
});
export type SupportMessageInput = z.infer<typeof supportMessageInputSchema>;

export const supportMessageSchema = supportMessageInputSchema.extend({
  userId: idSchema,
  createdAt: timestampSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;
