import { inviteListQuerySchema } from '@nabura/domain/invites';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { acceptInvite, createInvite, listInvites, revokeInvite } from '../services/invites';

export function registerInviteRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/projects/:id/invites', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(inviteListQuerySchema, request.query);
    response.json(await listInvites(dependencies, request.userId, id, query));
  });

  router.post('/projects/:id/invites', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.status(201).json(await createInvite(dependencies, request.userId, id));
  });

  router.post('/invites/:code/accept', async (request, response) => {
    response.json(await acceptInvite(dependencies, request.userId, request.params.code));
  });

  router.delete('/invites/:code', async (request, response) => {
    await revokeInvite(dependencies, request.userId, request.params.code);
    response.status(204).end();
  });
}
