import { nearbyPeopleQuerySchema } from '@nabura/domain/people';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { getPersonProfile, listNearbyPeople } from '../services/people';

export function registerPeopleRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/users/nearby', async (request, response) => {
    const query = parseInput(nearbyPeopleQuerySchema, request.query);
    response.json(await listNearbyPeople(dependencies, request.userId, query));
  });

  router.get('/users/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getPersonProfile(dependencies, request.userId, id));
  });
}
