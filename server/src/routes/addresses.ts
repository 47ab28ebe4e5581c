import { positionQuerySchema } from '@nabura/domain/geometry';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { findNearestAddress } from '../services/addresses';

export function registerAddressRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/geo/reverse', async (request, response) => {
    const position = parseInput(positionQuerySchema, request.query);
    response.json(await findNearestAddress(dependencies, position));
  });
}
