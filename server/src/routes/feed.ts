import { feedQuerySchema } from '@nabura/domain/feed';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { listFeedItems } from '../services/feed';

export function registerFeedRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/feed', async (request, response) => {
    const query = parseInput(feedQuerySchema, request.query);
    response.json(await listFeedItems(dependencies, request.userId, query));
  });
}
