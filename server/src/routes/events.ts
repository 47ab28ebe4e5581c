import {
  eventInputSchema,
  eventListQuerySchema,
  eventTimeframeQuerySchema,
  eventUpdateSchema,
  rsvpInputSchema,
} from '@nabura/domain/events';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { exportEventCalendar } from '../services/eventCalendar';
import {
  createEvent,
  getEvent,
  listOwnEvents,
  listProjectEvents,
  listUpcomingEvents,
  updateEvent,
} from '../services/events';
import { listAttendees, setRsvp } from '../services/rsvps';
import { sendCreation } from './sendCreation';

export function registerEventRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/events', async (request, response) => {
    const query = parseInput(eventListQuerySchema, request.query);
    response.json(await listUpcomingEvents(dependencies, request.userId, query));
  });

  router.get('/me/events', async (request, response) => {
    const query = parseInput(eventTimeframeQuerySchema, request.query);
    response.json(await listOwnEvents(dependencies, request.userId, query));
  });

  router.get('/projects/:id/events', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(eventTimeframeQuerySchema, request.query);
    response.json(await listProjectEvents(dependencies, request.userId, id, query));
  });

  router.post('/events', async (request, response) => {
    const input = parseInput(eventInputSchema, request.body);
    sendCreation(response, await createEvent(dependencies, request.userId, input));
  });

  router.get('/events/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getEvent(dependencies, request.userId, id));
  });

  router.patch('/events/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(eventUpdateSchema, request.body);
    response.json(await updateEvent(dependencies, request.userId, id, update));
  });

  router.get('/events/:id/calendar', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const calendar = await exportEventCalendar(dependencies, request.userId, id);
    response.attachment('event.ics').send(calendar);
  });

  router.put('/events/:id/rsvp', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { answer } = parseInput(rsvpInputSchema, request.body);
    response.json(await setRsvp(dependencies, request.userId, id, answer));
  });

  router.get('/events/:id/attendees', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listAttendees(dependencies, request.userId, id, query));
  });
}
