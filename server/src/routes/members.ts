import {
  memberListQuerySchema,
  memberParamsSchema,
  memberUpdateSchema,
} from '@nabura/domain/members';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import { banPerson, deleteBan, listBannedPeople } from '../services/bans';
import {
  joinProject,
  leaveProject,
  listMembers,
  removeMember,
  updateMember,
} from '../services/memberships';

export function registerMemberRoutes(router: IRouter, dependencies: Dependencies): void {
  router.put('/projects/:id/membership', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await joinProject(dependencies, request.userId, id));
  });

  router.delete('/projects/:id/membership', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await leaveProject(dependencies, request.userId, id);
    response.status(204).end();
  });

  router.get('/projects/:id/members', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(memberListQuerySchema, request.query);
    response.json(await listMembers(dependencies, request.userId, id, query));
  });

  router.patch('/projects/:id/members/:userId', async (request, response) => {
    const { id, userId: memberId } = parseInput(memberParamsSchema, request.params);
    const update = parseInput(memberUpdateSchema, request.body);
    response.json(await updateMember(dependencies, request.userId, id, memberId, update));
  });

  router.delete('/projects/:id/members/:userId', async (request, response) => {
    const { id, userId: memberId } = parseInput(memberParamsSchema, request.params);
    await removeMember(dependencies, request.userId, id, memberId);
    response.status(204).end();
  });

  router.get('/projects/:id/bans', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listBannedPeople(dependencies, request.userId, id, query));
  });

  router.put('/projects/:id/bans/:userId', async (request, response) => {
    const { id, userId: personId } = parseInput(memberParamsSchema, request.params);
    await banPerson(dependencies, request.userId, id, personId);
    response.status(204).end();
  });

  router.delete('/projects/:id/bans/:userId', async (request, response) => {
    const { id, userId: personId } = parseInput(memberParamsSchema, request.params);
    await deleteBan(dependencies, request.userId, id, personId);
    response.status(204).end();
  });
}
