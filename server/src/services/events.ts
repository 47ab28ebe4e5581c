import type {
  EventInput,
  EventListQuery,
  EventSummary,
  EventTimeframeQuery,
  EventUpdate,
  ProjectEvent,
} from '@nabura/domain/events';
import { extractPosition } from '@nabura/domain/geometry';
import type { Page } from '@nabura/domain/pagination';
import { canReadProject } from '@nabura/domain/permissions';

import { getTimestamp } from '../clock';
import type { Clock } from '../clock';
import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, timeCursorSchema } from '../pagination';
import type { TimeCursor } from '../pagination';
import type { EventPageFilter } from '../repositories/events';
import { applyActivityUpdate, publishActivity } from './activities';
import { assertCanEditProject, assertCanReadProject, assertFound } from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';

function createPageFilter(clock: Clock, query: EventTimeframeQuery): EventPageFilter {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  return { timeframe: query.timeframe, now: getTimestamp(clock), cursor };
}

function getStartCursor(event: EventSummary): TimeCursor {
  return { time: event.startsAt, id: event.id };
}

export async function getEvent(
  { repositories }: Pick<Dependencies, 'repositories'>,
  userId: string,
  id: string,
): Promise<ProjectEvent> {
  const event = await repositories.events.findById(id, userId);
  assertFound(event && canReadProject(event.projectAccess), 'Event');
  return event;
}

export async function listUpcomingEvents(
  { clock, repositories }: Dependencies,
  userId: string,
  query: EventListQuery,
): Promise<Page<EventSummary>> {
  const filter = createPageFilter(clock, { cursor: query.cursor, timeframe: 'upcoming' });
  const rows = await repositories.events.listJoinedOrNearby(userId, extractPosition(query), filter);
  return createPage(rows, getStartCursor);
}

export async function listProjectEvents(
  { clock, repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: EventTimeframeQuery,
): Promise<Page<EventSummary>> {
  assertCanReadProject(await repositories.projects.findAccess(projectId, userId));

  const filter = createPageFilter(clock, query);
  const rows = await repositories.events.listByProject(userId, projectId, filter);
  return createPage(rows, getStartCursor);
}

export async function listOwnEvents(
  { clock, repositories }: Dependencies,
  userId: string,
  query: EventTimeframeQuery,
): Promise<Page<EventSummary>> {
  const rows = await repositories.events.listByAttendee(userId, createPageFilter(clock, query));
  return createPage(rows, getStartCursor);
}

export async function createEvent(
  dependencies: Dependencies,
  userId: string,
  input: EventInput,
): Promise<Creation<ProjectEvent>> {
  const storedEvent = await dependencies.repositories.events.findById(input.id, userId);
  const isNew =
    !storedEvent &&
    (await publishActivity(dependencies, userId, { ...input, type: 'event' }, ({ events }, now) =>
      events.insert(input, userId, now),
    ));

  const event = await getEvent(dependencies, userId, input.id);
  assertSameCreator(event.createdBy, userId);
  return { resource: event, isNew };
}

export async function updateEvent(
  { clock, realtime, runTransaction }: Dependencies,
  userId: string,
  id: string,
  update: EventUpdate,
): Promise<ProjectEvent> {
  const savedEvent = await runTransaction(async repositories => {
    await repositories.events.lock(id);
    const event = await getEvent({ repositories }, userId, id);
    assertCanEditProject(event.projectAccess);

    const updatedEvent = applyActivityUpdate(event, update);
    if (!updatedEvent) {
      return event;
    }

    await repositories.events.update(updatedEvent);
    await repositories.notifications.replaceForProject({
      kind: updatedEvent.isCancelled ? 'event_cancelled' : 'event_changed',
      subjectId: id,
      projectId: event.projectId,
      actorId: userId,
      createdAt: getTimestamp(clock),
    });
    return getEvent({ repositories }, userId, id);
  });

  realtime.publish({ type: 'activity.changed', projectId: savedEvent.projectId });
  return savedEvent;
}
