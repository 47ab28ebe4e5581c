import { z } from 'zod';

import { optionalPositionQuerySchema, positionSchema } from './geometry';
import { pageQuerySchema } from './pagination';
import { hasEnded, isPeriodOrdered, PERIOD_ORDER_RULE } from './periods';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { projectAccessSchema } from './projects';
import { personSchema } from './users';

export const RSVP_ANSWERS = ['going', 'maybe', 'no'] as const;
export const rsvpAnswerSchema = z.enum(RSVP_ANSWERS);
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

export const rsvpInputSchema = z.object({ answer: rsvpAnswerSchema });

export const EVENT_TITLE_MAX_LENGTH = 80;
export const EVENT_DESCRIPTION_MAX_LENGTH = 2000;
export const EVENT_PLACE_NAME_MAX_LENGTH = 120;

export const editableEventSchema = positionSchema.extend({
  title: createTextSchema(3, EVENT_TITLE_MAX_LENGTH),
  description: createTextSchema(0, EVENT_DESCRIPTION_MAX_LENGTH),
  placeName: createTextSchema(1, EVENT_PLACE_NAME_MAX_LENGTH),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});

export const eventInputSchema = editableEventSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    description: editableEventSchema.shape.description.default(''),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE);
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventUpdateSchema = editableEventSchema.extend({ isCancelled: z.boolean() }).partial();
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

export const attendanceSchema = z.object({
  goingCount: z.int(),
  maybeCount: z.int(),
  /** The caller's RSVP. */
  rsvpAnswer: rsvpAnswerSchema.nullable(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** An event as the feed and lists return it. */
export const eventSummarySchema = editableEventSchema.extend({
  ...attendanceSchema.shape,
  id: idSchema,
  type: z.literal('event'),
  projectId: idSchema,
  isCancelled: z.boolean(),
  createdAt: timestampSchema,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const eventSchema = eventSummarySchema.extend({
  projectTitle: z.string(),
  projectAccess: projectAccessSchema,
  createdBy: idSchema.nullable(),
  /** The number of changes since creation. */
  revision: z.int(),
});
/** `Event` is the name of a global type. */
export type ProjectEvent = z.infer<typeof eventSchema>;

/** Query of `GET /events`: the upcoming events of joined projects and those nearby. */
export const eventListQuerySchema = pageQuerySchema.extend(optionalPositionQuerySchema.shape);
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

const eventTimeframeSchema = z.enum(['upcoming', 'past']);
export type EventTimeframe = z.infer<typeof eventTimeframeSchema>;

/** Query of `GET /projects/:id/events` and `GET /me/events`. */
export const eventTimeframeQuerySchema = pageQuerySchema.extend({
  timeframe: eventTimeframeSchema.default('upcoming'),
});
export type EventTimeframeQuery = z.infer<typeof eventTimeframeQuerySchema>;

export const attendeeSchema = personSchema.extend({
  answer: rsvpAnswerSchema.exclude(['no']),
  updatedAt: timestampSchema,
});
export type Attendee = z.infer<typeof attendeeSchema>;

/** An item of `GET /events/:id/attendees`: "going" before "maybe", each in order of answering. */
export const attendeeRsvpSchema = attendeeSchema.extend({ eventId: idSchema, userId: idSchema });
export type AttendeeRsvp = z.infer<typeof attendeeRsvpSchema>;

/** An event accepts RSVPs until it ends or is cancelled. */
export function isEventOpen(event: EventSummary, nowMs: number): boolean {
  return !event.isCancelled && !hasEnded(event, nowMs);
}

/** Returns `event` as it is once the caller's RSVP has changed to `answer`. */
export function applyRsvp<Value extends Attendance>(event: Value, answer: RsvpAnswer): Value {
  function getCountChange(countedAnswer: RsvpAnswer): number {
    return Number(answer === countedAnswer) - Number(event.rsvpAnswer === countedAnswer);
  }

  return {
    ...event,
    rsvpAnswer: answer,
    goingCount: event.goingCount + getCountChange('going'),
    maybeCount: event.maybeCount + getCountChange('maybe'),
  };
}
