import {
  challengeInputSchema,
  challengeSchema,
  challengeSummarySchema,
  challengeUpdateSchema,
} from '@nabura/domain/challenges';
import {
  attendeeRsvpSchema,
  eventInputSchema,
  eventListQuerySchema,
  eventSchema,
  eventSummarySchema,
  eventTimeframeQuerySchema,
  eventUpdateSchema,
  rsvpInputSchema,
} from '@nabura/domain/events';
import {
  notificationSchema,
  readMarkerSchema,
  unreadCountSchema,
} from '@nabura/domain/notifications';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { reminderSchema } from '@nabura/domain/reminders';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const ACTIVITY_OPERATIONS: Operations = {
  'GET /events': {
    summary: 'List upcoming events',
    query: eventListQuerySchema,
    response: createPageSchema(eventSummarySchema),
  },
  'GET /me/events': {
    summary: 'List my events',
    query: eventTimeframeQuerySchema,
    response: createPageSchema(eventSummarySchema),
  },
  'GET /projects/:id/events': {
    summary: 'List the events of a project',
    query: eventTimeframeQuerySchema,
    response: createPageSchema(eventSummarySchema),
  },
  'POST /events': {
    summary: 'Create an event',
    isCreation: true,
    body: eventInputSchema,
    response: eventSchema,
  },
  'GET /events/:id': { summary: 'Read an event', response: eventSchema },
  'PATCH /events/:id': {
    summary: 'Edit or cancel an event',
    body: eventUpdateSchema,
    response: eventSchema,
  },
  'GET /events/:id/calendar': {
    summary: 'Download an event as iCalendar',
    responseMediaTypes: ['text/calendar'],
  },
  'PUT /events/:id/rsvp': { summary: 'Set my RSVP', body: rsvpInputSchema, response: eventSchema },
  'GET /events/:id/attendees': {
    summary: 'List attendees',
    query: pageQuerySchema,
    response: createPageSchema(attendeeRsvpSchema),
  },
  'GET /me/challenges': {
    summary: 'List my challenges',
    query: pageQuerySchema,
    response: createPageSchema(challengeSummarySchema),
  },
  'GET /projects/:id/challenges': {
    summary: 'List the challenges of a project',
    query: pageQuerySchema,
    response: createPageSchema(challengeSummarySchema),
  },
  'POST /challenges': {
    summary: 'Create a challenge',
    isCreation: true,
    body: challengeInputSchema,
    response: challengeSchema,
  },
  'GET /challenges/:id': { summary: 'Read a challenge', response: challengeSchema },
  'PATCH /challenges/:id': {
    summary: 'Edit a challenge',
    body: challengeUpdateSchema,
    response: challengeSchema,
  },
  'DELETE /challenges/:id': { summary: 'Delete a challenge' },
  'PUT /challenges/:id/participation': { summary: 'Join a challenge', response: challengeSchema },
  'DELETE /challenges/:id/participation': { summary: 'Leave a challenge' },
  'GET /me/notifications': {
    summary: 'List my notifications',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  'GET /me/notifications/unread-count': {
    summary: 'Count my unread notifications',
    response: unreadCountSchema,
  },
  'PUT /me/notifications/read-marker': {
    summary: 'Mark notifications as read',
    body: readMarkerSchema,
  },
  'GET /me/reminders': {
    summary: 'List what the phone should remind me of',
    response: createPageSchema(reminderSchema),
  },
};
