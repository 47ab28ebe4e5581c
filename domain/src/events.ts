import { z } from 'zod';

import { positionSchema } from './geometry';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const;
export const rsvpAnswerSchema = z.enum(RSVP_ANSWERS);
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

export const EVENT_TITLE_MAX_LENGTH = 80;
export const EVENT_PLACE_NAME_MAX_LENGTH = 120;

/** An event as the feed and lists return it. */
export const eventSummarySchema = positionSchema.extend({
  id: idSchema,
  type: z.literal('event'),
  projectId: idSchema,
  title: createTextSchema(3, EVENT_TITLE_MAX_LENGTH),
  placeName: createTextSchema(1, EVENT_PLACE_NAME_MAX_LENGTH),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  isCancelled: z.boolean(),
  goingCount: z.int(),
  maybeCount: z.int(),
  /** The caller's RSVP. */
  rsvpAnswer: rsvpAnswerSchema.nullable(),
  createdAt: timestampSchema,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;
