import { contributionInputSchema, contributionUpdateSchema } from '@nabura/domain/contributions';
import { moderationInputSchema } from '@nabura/domain/moderation';
import { idParamsSchema } from '@nabura/domain/primitives';
import { reviewInputSchema } from '@nabura/domain/reviews';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import {
  createContribution,
  deleteContribution,
  getContribution,
  updateContribution,
} from '../services/contributions';
import { moderateContribution } from '../services/moderation';
import { reviewContribution } from '../services/reviews';
import { sendCreation } from './sendCreation';

export function registerContributionRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/contributions', async (request, response) => {
    const input = parseInput(contributionInputSchema, request.body);
    sendCreation(response, await createContribution(dependencies, request.userId, input));
  });

  router.get('/contributions/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getContribution(dependencies, request.userId, id));
  });

  router.patch('/contributions/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(contributionUpdateSchema, request.body);
    response.json(await updateContribution(dependencies, request.userId, id, update));
  });

  router.delete('/contributions/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteContribution(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.put('/contributions/:id/moderation', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const input = parseInput(moderationInputSchema, request.body);
    response.json(await moderateContribution(dependencies, request.userId, id, input));
  });

  router.put('/contributions/:id/review', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const input = parseInput(reviewInputSchema, request.body);
    response.json(await reviewContribution(dependencies, request.userId, id, input));
  });
}
