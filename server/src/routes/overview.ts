import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { getProjectOverview } from '../services/overview';

export function registerOverviewRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/projects/:id/overview', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getProjectOverview(dependencies, request.userId, id));
  });
}
