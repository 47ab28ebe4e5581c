import { mapQuerySchema } from '@nabura/domain/map';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { getMapContent } from '../services/map';

export function registerMapRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/map', async (request, response) => {
    const query = parseInput(mapQuerySchema, request.query);
    response.json(await getMapContent(dependencies, request.userId, query));
  });
}
