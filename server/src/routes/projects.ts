import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import {
  projectInputSchema,
  projectListQuerySchema,
  projectUpdateSchema,
} from '@nabura/domain/projects';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { renderProjectQrCode } from '../services/projectLinks';
import {
  createProject,
  getProject,
  listJoinedProjects,
  searchProjects,
  updateProject,
} from '../services/projects';
import { sendCreation } from './sendCreation';

export function registerProjectRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/projects', async (request, response) => {
    const query = parseInput(projectListQuerySchema, request.query);
    response.json(await searchProjects(dependencies, request.userId, query));
  });

  router.get('/me/projects', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listJoinedProjects(dependencies, request.userId, query));
  });

  router.post('/projects', async (request, response) => {
    const input = parseInput(projectInputSchema, request.body);
    sendCreation(response, await createProject(dependencies, request.userId, input));
  });

  router.get('/projects/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getProject(dependencies, request.userId, id));
  });

  router.patch('/projects/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const update = parseInput(projectUpdateSchema, request.body);
    response.json(await updateProject(dependencies, request.userId, id, update));
  });

  router.get('/projects/:id/qr-code', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const image = await renderProjectQrCode(dependencies, request.userId, id);
    response.type('png').send(image);
  });
}
