import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { setLike } from '../services/likes';

export function registerLikeRoutes(router: IRouter, dependencies: Dependencies): void {
  router.put('/contributions/:id/like', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await setLike(dependencies, request.userId, id, true));
  });

  router.delete('/contributions/:id/like', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await setLike(dependencies, request.userId, id, false));
  });
}
