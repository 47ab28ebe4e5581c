import { deletionRequestSchema } from '@nabura/domain/personalData';
import { userUpdateSchema } from '@nabura/domain/users';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { requestDeletion } from '../services/accountDeletion';
import { getUser, updateUser } from '../services/users';

export function registerMeRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me', async (request, response) => {
    response.json(await getUser(dependencies, request.userId));
  });

  router.patch('/me', async (request, response) => {
    const update = parseInput(userUpdateSchema, request.body);
    response.json(await updateUser(dependencies, request.userId, update));
  });

  router.post('/me/deletion-request', async (request, response) => {
    const deletionRequest = parseInput(deletionRequestSchema, request.body ?? {});
    response.json(await requestDeletion(dependencies, request.userId, deletionRequest));
  });
}
