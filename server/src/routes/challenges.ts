import { challengeInputSchema, challengeUpdateSchema } from '@nabura/domain/challenges';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import {
  createChallenge,
  deleteChallenge,
  getChallenge,
  joinChallenge,
  leaveChallenge,
  listOwnChallenges,
  listProjectChallenges,
  updateChallenge,
} from '../services/challenges';
import { sendCreation } from './sendCreation';

export function registerChallengeRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/me/challenges', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listOwnChallenges(dependencies, request.userId, query));
  });

  router.get('/projects/:id/challenges', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listProjectChallenges(dependencies, request.userId, id, query));
  });

  router.post('/challenges', async (request, response) => {
    const input = parseInput(challengeInputSchema, request.body);
    sendCreation(response, await createChallenge(dependencies, request.userId, input));
  });

  router.get('/challenges/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getChallenge(dependencies, request.userId, id));
  });

  router.patch('/challenges/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(challengeUpdateSchema, request.body);
    response.json(await updateChallenge(dependencies, request.userId, id, update));
  });

  router.delete('/challenges/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteChallenge(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.put('/challenges/:id/participation', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await joinChallenge(dependencies, request.userId, id));
  });

  router.delete('/challenges/:id/participation', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await leaveChallenge(dependencies, request.userId, id);
    response.status(204).end();
  });
}
