import { commentInputSchema } from '@nabura/domain/comments';
import { moderationInputSchema } from '@nabura/domain/moderation';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { createComment, deleteComment, listComments } from '../services/comments';
import { moderateComment } from '../services/moderation';
import { sendCreation } from './sendCreation';

export function registerCommentRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/contributions/:id/comments', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listComments(dependencies, request.userId, id, query));
  });

  router.post('/contributions/:id/comments', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const input = parseInput(commentInputSchema, request.body);
    sendCreation(response, await createComment(dependencies, request.userId, id, input));
  });

  router.delete('/comments/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteComment(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.put('/comments/:id/moderation', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const input = parseInput(moderationInputSchema, request.body);
    response.json(await moderateComment(dependencies, request.userId, id, input));
  });
}
