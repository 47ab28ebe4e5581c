import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import { questionnaireInputSchema, questionnaireUpdateSchema } from '@nabura/domain/questionnaires';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import {
  createQuestionnaire,
  deleteQuestionnaire,
  getQuestionnaire,
  listJoinedQuestionnaires,
  listProjectQuestionnaires,
  updateQuestionnaire,
} from '../services/questionnaires';
import { getResults } from '../services/results';
import { sendCreation } from './sendCreation';

export function registerQuestionnaireRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/projects/:id/questionnaires', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listProjectQuestionnaires(dependencies, request.userId, id, query));
  });

  router.get('/me/questionnaires', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listJoinedQuestionnaires(dependencies, request.userId, query));
  });

  router.post('/questionnaires', async (request, response) => {
    const input = parseInput(questionnaireInputSchema, request.body);
    sendCreation(response, await createQuestionnaire(dependencies, request.userId, input));
  });

  router.get('/questionnaires/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getQuestionnaire(dependencies, request.userId, id));
  });

  router.patch('/questionnaires/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(questionnaireUpdateSchema, request.body);
    response.json(await updateQuestionnaire(dependencies, request.userId, id, update));
  });

  router.delete('/questionnaires/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteQuestionnaire(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.get('/questionnaires/:id/results', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getResults(dependencies, request.userId, id));
  });
}
