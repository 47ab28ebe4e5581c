import { readMarkerSchema } from '@nabura/domain/notifications';
import { pageQuerySchema } from '@nabura/domain/pagination';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import {
  countUnreadNotifications,
  listNotifications,
  listReminders,
  markNotificationsRead,
} from '../services/notifications';

export function registerNotificationRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me/notifications', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listNotifications(dependencies, request.userId, query));
  });

  router.get('/me/notifications/unread-count', async (request, response) => {
    response.json(await countUnreadNotifications(dependencies, request.userId));
  });

  router.put('/me/notifications/read-marker', async (request, response) => {
    const marker = parseInput(readMarkerSchema, request.body);
    await markNotificationsRead(dependencies, request.userId, marker);
    response.status(204).end();
  });

  router.get('/me/reminders', async (request, response) => {
    response.json(await listReminders(dependencies, request.userId));
  });
}
