import { flagInputSchema, flagResolutionSchema } from '@nabura/domain/flags';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { createFlag } from '../services/flags';
import { listFlaggedItems, listHiddenItems, resolveFlags } from '../services/moderationQueue';
import { sendCreation } from './sendCreation';

export function registerFlagRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/flags', async (request, response) => {
    const input = parseInput(flagInputSchema, request.body);
    sendCreation(response, await createFlag(dependencies, request.userId, input));
  });

  router.get('/projects/:id/flags', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listFlaggedItems(dependencies, request.userId, id, query));
  });

  router.post('/projects/:id/flag-resolutions', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const resolution = parseInput(flagResolutionSchema, request.body);
    await resolveFlags(dependencies, request.userId, id, resolution);
    response.status(204).end();
  });

  router.get('/projects/:id/hidden-content', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listHiddenItems(dependencies, request.userId, id, query));
  });
}
