import {
  contributionSearchQuerySchema,
  popularContributionQuerySchema,
  projectContributionQuerySchema,
  similarContributionQuerySchema,
} from '@nabura/domain/contributions';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { idParamsSchema } from '@nabura/domain/primitives';
import type { IRouter } from 'express';

import type { Dependencies } from '../dependencies';
import { parseInput } from '../input';
import {
  listAuthorContributions,
  listDiscussions,
  listProjectContributions,
} from '../services/contributionLists';
import {
  listPopularContributions,
  listSimilarContributions,
  searchContributions,
} from '../services/contributionSearch';

/** Must be registered before `/contributions/:id`. */
export function registerContributionListRoutes(router: IRouter, dependencies: Dependencies): void {
  router.get('/contributions/popular', async (request, response) => {
    const query = parseInput(popularContributionQuerySchema, request.query);
    response.json(await listPopularContributions(dependencies, request.userId, query));
  });

  router.get('/contributions/similar', async (request, response) => {
    const query = parseInput(similarContributionQuerySchema, request.query);
    response.json(await listSimilarContributions(dependencies, request.userId, query));
  });

  router.get('/contributions/search', async (request, response) => {
    const query = parseInput(contributionSearchQuerySchema, request.query);
    response.json(await searchContributions(dependencies, request.userId, query));
  });

  router.get('/projects/:id/contributions', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(projectContributionQuerySchema, request.query);
    response.json(await listProjectContributions(dependencies, request.userId, id, query));
  });

  router.get('/users/:id/contributions', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listAuthorContributions(dependencies, request.userId, id, query));
  });

  router.get('/me/contributions', async (request, response) => {
    const { userId } = request;
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listAuthorContributions(dependencies, userId, userId, query));
  });

  router.get('/me/discussions', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listDiscussions(dependencies, request.userId, query));
  });
}
