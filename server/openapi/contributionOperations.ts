import { commentInputSchema, commentSchema } from '@nabura/domain/comments';
import {
  contributionInputSchema,
  contributionSchema,
  contributionUpdateSchema,
  likeStateSchema,
} from '@nabura/domain/contributions';
import { exportQuerySchema, MIME_TYPE_BY_EXPORT_FORMAT } from '@nabura/domain/exports';
import {
  flaggedItemSchema,
  flagInputSchema,
  flagResolutionSchema,
  flagSchema,
} from '@nabura/domain/flags';
import { hiddenItemSchema, moderationInputSchema } from '@nabura/domain/moderation';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { reviewInputSchema } from '@nabura/domain/reviews';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const CONTRIBUTION_OPERATIONS: Operations = {
  'POST /contributions': {
    summary: 'Post a contribution',
    isCreation: true,
    body: contributionInputSchema,
    response: contributionSchema,
  },
  'GET /contributions/:id': { summary: 'Read a contribution', response: contributionSchema },
  'PATCH /contributions/:id': {
    summary: 'Edit my contribution',
    body: contributionUpdateSchema,
    response: contributionSchema,
  },
  'DELETE /contributions/:id': { summary: 'Delete my contribution' },
  'PUT /contributions/:id/like': { summary: 'Like a contribution', response: likeStateSchema },
  'DELETE /contributions/:id/like': { summary: 'Remove my like', response: likeStateSchema },
  'GET /contributions/:id/comments': {
    summary: 'List comments, oldest first',
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  'POST /contributions/:id/comments': {
    summary: 'Post a comment',
    isCreation: true,
    body: commentInputSchema,
    response: commentSchema,
  },
  'DELETE /comments/:id': { summary: 'Delete my comment' },
  'PUT /contributions/:id/moderation': {
    summary: 'Hide or restore a contribution',
    body: moderationInputSchema,
    response: contributionSchema,
  },
  'PUT /comments/:id/moderation': {
    summary: 'Hide or restore a comment',
    body: moderationInputSchema,
    response: commentSchema,
  },
  'PUT /contributions/:id/review': {
    summary: 'Reply officially',
    body: reviewInputSchema,
    response: contributionSchema,
  },
  'GET /projects/:id/contributions/export': {
    summary: 'Export the contributions of a project',
    query: exportQuerySchema,
    responseMediaTypes: Object.values(MIME_TYPE_BY_EXPORT_FORMAT),
  },
  'POST /flags': {
    summary: 'Flag content or a person',
    isCreation: true,
    body: flagInputSchema,
    response: flagSchema,
  },
  'GET /projects/:id/flags': {
    summary: 'List what has open flags',
    query: pageQuerySchema,
    response: createPageSchema(flaggedItemSchema),
  },
  'POST /projects/:id/flag-resolutions': {
    summary: 'Resolve the flags on one target',
    body: flagResolutionSchema,
  },
  'GET /projects/:id/hidden-content': {
    summary: 'List hidden content',
    query: pageQuerySchema,
    response: createPageSchema(hiddenItemSchema),
  },
};
