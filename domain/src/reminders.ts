import { z } from 'zod';

import { subjectTypeSchema } from './notifications';
import { idSchema, timestampSchema } from './primitives';

/** Android keeps 50 pending notifications for an app, and iOS 64. */
export const MAX_REMINDER_COUNT = 50;

/** `GET /me/reminders` returns the `MAX_REMINDER_COUNT` that are due first, as one page. */
export const reminderSchema = z.object({
  subjectType: subjectTypeSchema.exclude(['contribution']),
  subjectId: idSchema,
  subjectTitle: z.string(),
  /** Set for an event only. */
  placeName: z.string().nullable(),
  /** When the event starts, the challenge ends or the questionnaire closes. */
  dueAt: timestampSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;
