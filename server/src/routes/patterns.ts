import { patternQuerySchema } from '@nabura/domain/patterns';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { exportPatterns, getPatterns, listPurposeCounts } from '../services/patterns';

export function registerPatternRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/patterns', async (request, response) => {
    const query = parseInput(patternQuerySchema, request.query);
    response.json(await getPatterns(dependencies, query));
  });

  router.get('/patterns/purposes', async (request, response) => {
    const query = parseInput(patternQuerySchema, request.query);
    response.json(await listPurposeCounts(dependencies, query));
  });

  router.get('/projects/:id/patterns/export', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const collection = await exportPatterns(dependencies, request.userId, id);
    response.attachment('patterns.geojson').json(collection);
  });
}
