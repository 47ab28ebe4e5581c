import { reverseGeocodingResultSchema } from '@nabura/domain/addresses';
import {
  contributionSearchQuerySchema,
  contributionSummarySchema,
  popularContributionQuerySchema,
  projectContributionQuerySchema,
  similarContributionQuerySchema,
} from '@nabura/domain/contributions';
import { feedItemSchema, feedQuerySchema } from '@nabura/domain/feed';
import { positionQuerySchema } from '@nabura/domain/geometry';
import { mapContentSchema, mapQuerySchema } from '@nabura/domain/map';
import { pageQuerySchema } from '@nabura/domain/pagination';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const DISCOVERY_OPERATIONS: Operations = {
  'GET /feed': {
    summary: 'Read the feed',
    query: feedQuerySchema,
    response: createPageSchema(feedItemSchema),
  },
  'GET /map': {
    summary: 'Read pins or clusters, and zones',
    query: mapQuerySchema,
    response: mapContentSchema,
  },
  'GET /geo/reverse': {
    summary: 'Find the nearest address',
    query: positionQuerySchema,
    response: reverseGeocodingResultSchema,
  },
  'GET /contributions/popular': {
    summary: 'List the most liked contributions in an area',
    query: popularContributionQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /contributions/similar': {
    summary: 'List similar contributions nearby',
    query: similarContributionQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /contributions/search': {
    summary: 'Search contributions',
    query: contributionSearchQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /projects/:id/contributions': {
    summary: 'List the contributions of a project',
    query: projectContributionQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /users/:id/contributions': {
    summary: 'List the contributions of a person',
    query: pageQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /me/contributions': {
    summary: 'List my contributions',
    query: pageQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
  'GET /me/discussions': {
    summary: 'List the contributions I commented on',
    query: pageQuerySchema,
    response: createPageSchema(contributionSummarySchema),
  },
};
