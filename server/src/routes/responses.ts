import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import { responseInputSchema, responseListQuerySchema } from '@nabura/domain/responses';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { getResponse, listOwnPins, listOwnResponses, listResponses } from '../services/responses';
import { submitResponse } from '../services/responseSubmission';
import { sendCreation } from './sendCreation';

export function registerResponseRoutes(router: IRouter, dependencies: Dependencies): void {
  router.post('/questionnaires/:id/responses', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const input = parseInput(responseInputSchema, request.body);
    sendCreation(response, await submitResponse(dependencies, request.userId, id, input));
  });

  router.get('/questionnaires/:id/responses', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(responseListQuerySchema, request.query);
    response.json(await listResponses(dependencies, request.userId, id, query));
  });

  router.get('/me/questionnaires/:id/responses', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listOwnResponses(dependencies, request.userId, id, query));
  });

  router.get('/me/questionnaires/:id/pins', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await listOwnPins(dependencies, request.userId, id));
  });

  router.get('/responses/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getResponse(dependencies, request.userId, id));
  });
}
