import { isEventOpen, rsvpAnswerSchema } from '@nabura/domain/events';
import type { AttendeeRsvp, ProjectEvent, RsvpAnswer } from '@nabura/domain/events';
import type { Page, PageQuery } from '@nabura/domain/pagination';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import { assertCanReactInProject } from './assertions';
import { getEvent } from './events';

const attendeeCursorSchema = timeCursorSchema.extend({ answer: rsvpAnswerSchema });

export async function listAttendees(
  dependencies: Dependencies,
  userId: string,
  eventId: string,
  query: PageQuery,
): Promise<Page<AttendeeRsvp>> {
  const cursor = decodeCursor(attendeeCursorSchema, query.cursor);
  await getEvent(dependencies, userId, eventId);

  const attendees = await dependencies.repositories.rsvps.listAttendees(eventId, userId, cursor);
  const rows = attendees.map(attendee => ({ ...attendee, eventId, userId: attendee.id }));
  return createPage(rows, row => ({ answer: row.answer, time: row.updatedAt, id: row.id }));
}

/** Repeating the stored answer succeeds even after the event has closed. */
export async function setRsvp(
  { clock, realtime, runTransaction }: Dependencies,
  userId: string,
  eventId: string,
  answer: RsvpAnswer,
): Promise<ProjectEvent> {
  const answeredEvent = await runTransaction(async repositories => {
    await repositories.events.lock(eventId);
    const event = await getEvent({ repositories }, userId, eventId);
    if (event.rsvpAnswer === answer) {
      return event;
    }

    assertCanReactInProject(event.projectAccess);
    if (!isEventOpen(event, clock.getTimeMs())) {
      throw new ApiError('event_closed', 'The event has ended or is cancelled');
    }

    await repositories.rsvps.upsert({ eventId, userId, answer, updatedAt: getTimestamp(clock) });
    return getEvent({ repositories }, userId, eventId);
  });

  const { projectId, goingCount, maybeCount } = answeredEvent;
  realtime.publish({ type: 'rsvp.changed', projectId, eventId, goingCount, maybeCount });
  return answeredEvent;
}
