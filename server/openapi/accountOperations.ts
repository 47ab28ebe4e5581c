import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  signInResultSchema,
  tokenPairSchema,
} from '@nabura/domain/auth';
import { mediaQuerySchema, uploadedMediaSchema } from '@nabura/domain/media';
import { pageQuerySchema } from '@nabura/domain/pagination';
import { nearbyPeopleQuerySchema, personProfileSchema } from '@nabura/domain/people';
import { deletionRequestSchema, personalDataQuerySchema } from '@nabura/domain/personalData';
import { supportMessageInputSchema, supportMessageSchema } from '@nabura/domain/support';
import { personSchema, userSchema, userUpdateSchema } from '@nabura/domain/users';
import { z } from 'zod';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const ACCOUNT_OPERATIONS: Operations = {
  'POST /auth/code': { summary: 'Mail a sign-in code', isPublic: true, body: codeRequestSchema },
  'POST /auth/verify': {
    summary: 'Sign in with a code',
    isPublic: true,
    body: codeVerificationSchema,
    response: signInResultSchema,
  },
  'POST /auth/refresh': {
    summary: 'Rotate a refresh token',
    isPublic: true,
    body: refreshRequestSchema,
    response: tokenPairSchema,
  },
  'POST /auth/sign-out': { summary: 'End a session', isPublic: true, body: refreshRequestSchema },
  'GET /me': { summary: 'Read my account', response: userSchema },
  'PATCH /me': {
    summary: 'Edit my profile and settings',
    body: userUpdateSchema,
    response: userSchema,
  },
  'GET /me/export': {
    summary: 'Download my data',
    query: personalDataQuerySchema,
    responseMediaTypes: ['application/json', 'application/zip'],
  },
  'POST /me/deletion-request': {
    summary: 'Mark my account for erasure',
    body: deletionRequestSchema,
    response: userSchema,
  },
  'GET /me/blocks': {
    summary: 'List the people I blocked',
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  },
  'PUT /users/:id/block': { summary: 'Block a person' },
  'DELETE /users/:id/block': { summary: 'Unblock a person' },
  'GET /users/nearby': {
    summary: 'List discoverable people nearby',
    query: nearbyPeopleQuerySchema,
    response: createPageSchema(personSchema),
  },
  'GET /users/:id': { summary: 'Read a profile', response: personProfileSchema },
  'POST /support-messages': {
    summary: 'Write to support',
    isCreation: true,
    body: supportMessageInputSchema,
    response: supportMessageSchema,
  },
  'POST /media': {
    summary: 'Upload a JPEG, PNG or WebP photo',
    isCreation: true,
    body: z.object({ file: z.string().meta({ format: 'binary' }) }),
    bodyMediaType: 'multipart/form-data',
    response: uploadedMediaSchema,
  },
  'GET /media/:key': {
    summary: 'Read a photo',
    query: mediaQuerySchema,
    responseMediaTypes: ['image/jpeg'],
  },
};
