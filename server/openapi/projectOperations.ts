import { inviteListQuerySchema, inviteSchema } from '@nabura/domain/invites';
import {
  bannedPersonSchema,
  memberListQuerySchema,
  memberSchema,
  memberUpdateSchema,
} from '@nabura/domain/members';
import { projectOverviewSchema } from '@nabura/domain/overview';
import { pageQuerySchema } from '@nabura/domain/pagination';
import {
  projectInputSchema,
  projectListQuerySchema,
  projectSchema,
  projectUpdateSchema,
} from '@nabura/domain/projects';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const PROJECT_OPERATIONS: Operations = {
  'GET /projects': {
    summary: 'Find projects by position or title',
    query: projectListQuerySchema,
    response: createPageSchema(projectSchema),
  },
  'GET /me/projects': {
    summary: 'List my projects',
    query: pageQuerySchema,
    response: createPageSchema(projectSchema),
  },
  'POST /projects': {
    summary: 'Create a project',
    isCreation: true,
    body: projectInputSchema,
    response: projectSchema,
  },
  'GET /projects/:id': { summary: 'Read a project', response: projectSchema },
  'PATCH /projects/:id': {
    summary: 'Edit a project',
    body: projectUpdateSchema,
    response: projectSchema,
  },
  'GET /projects/:id/qr-code': {
    summary: 'Download the permanent link as a QR code',
    responseMediaTypes: ['image/png'],
  },
  'GET /projects/:id/overview': {
    summary: 'Read the figures for organisers',
    response: projectOverviewSchema,
  },
  'PUT /projects/:id/membership': { summary: 'Join a project', response: projectSchema },
  'DELETE /projects/:id/membership': { summary: 'Leave a project' },
  'GET /projects/:id/members': {
    summary: 'List members',
    query: memberListQuerySchema,
    response: createPageSchema(memberSchema),
  },
  'PATCH /projects/:id/members/:userId': {
    summary: 'Set the role of a member',
    body: memberUpdateSchema,
    response: memberSchema,
  },
  'DELETE /projects/:id/members/:userId': { summary: 'Remove a member' },
  'GET /projects/:id/bans': {
    summary: 'List banned people',
    query: pageQuerySchema,
    response: createPageSchema(bannedPersonSchema),
  },
  'PUT /projects/:id/bans/:userId': { summary: 'Ban a person' },
  'DELETE /projects/:id/bans/:userId': { summary: 'Lift a ban' },
  'GET /projects/:id/invites': {
    summary: 'List valid invites',
    query: inviteListQuerySchema,
    response: createPageSchema(inviteSchema),
  },
  'POST /projects/:id/invites': {
    summary: 'Create an invite',
    isCreation: true,
    response: inviteSchema,
  },
  'POST /invites/:code/accept': { summary: 'Join with an invite', response: projectSchema },
  'DELETE /invites/:code': { summary: 'Revoke an invite' },
};
