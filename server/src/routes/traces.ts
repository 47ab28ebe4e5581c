import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import { traceContentSchema, traceInputSchema } from '@nabura/domain/traces';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { createTrace, deleteTrace, getTrace, listTraces, replaceTrace } from '../services/traces';
import { sendCreation } from './sendCreation';

export function registerTraceRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/traces', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listTraces(dependencies, request.userId, query));
  });

  router.post('/traces', async (request, response) => {
    const input = parseInput(traceInputSchema, request.body);
    sendCreation(response, await createTrace(dependencies, request.userId, input));
  });

  router.get('/traces/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getTrace(dependencies, request.userId, id));
  });

  router.put('/traces/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const content = parseInput(traceContentSchema, request.body);
    response.json(await replaceTrace(dependencies, request.userId, { ...content, id }));
  });

  router.delete('/traces/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteTrace(dependencies, request.userId, id);
    response.status(204).end();
  });
}
