import { pipeline } from 'node:stream/promises';

import { exportQuerySchema } from '@nabura/domain/exports';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { exportContributions, exportResponses } from '../services/exports';

export function registerExportRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/questionnaires/:id/export', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { format } = parseInput(exportQuerySchema, request.query);
    const file = await exportResponses(dependencies, request.userId, id, format);
    await pipeline(file.content, response.attachment(file.fileName));
  });

  router.get('/projects/:id/contributions/export', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { format } = parseInput(exportQuerySchema, request.query);
    const file = await exportContributions(dependencies, request.userId, id, format);
    await pipeline(file.content, response.attachment(file.fileName));
  });
}
