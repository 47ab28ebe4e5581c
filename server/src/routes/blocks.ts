import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { blockUser, listBlockedPeople, unblockUser } from '../services/blocks';

export function registerBlockRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me/blocks', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listBlockedPeople(dependencies, request.userId, query));
  });

  router.put('/users/:id/block', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await blockUser(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.delete('/users/:id/block', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await unblockUser(dependencies, request.userId, id);
    response.status(204).end();
  });
}
