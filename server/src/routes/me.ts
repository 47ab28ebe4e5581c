import { pipeline } from 'node:stream/promises';

import { deletionRequestSchema, personalDataQuerySchema } from '@nabura/domain/personalData';
import { userUpdateSchema } from '@nabura/domain/users';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { requestDeletion } from '../services/accountDeletion';
import { exportPersonalData } from '../services/personalData';
import { getUser, updateUser } from '../services/users';

export function registerMeRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me', async (request, response) => {
    response.json(await getUser(dependencies, request.userId));
  });

  router.patch('/me', async (request, response) => {
    const update = parseInput(userUpdateSchema, request.body);
    response.json(await updateUser(dependencies, request.userId, update));
  });

  router.get('/me/export', async (request, response) => {
    const { format } = parseInput(personalDataQuerySchema, request.query);
    const file = await exportPersonalData(dependencies, request.userId, format);
    await pipeline(file.content, response.attachment(file.fileName));
  });

  router.post('/me/deletion-request', async (request, response) => {
    const deletionRequest = parseInput(deletionRequestSchema, request.body ?? {});
    response.json(await requestDeletion(dependencies, request.userId, deletionRequest));
  });
}
