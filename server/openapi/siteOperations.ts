import { deletionFormSchema } from '@nabura/domain/personalData';
import { languageSchema } from '@nabura/domain/users';
import { z } from 'zod';

import type { Operations } from './operation';

const PUBLIC_PAGE = {
  isPublic: true,
  query: z.object({ lang: languageSchema.optional() }),
  responseMediaTypes: ['text/html'],
};

export const SITE_OPERATIONS: Operations = {
  'GET /health': { summary: 'Check that the database answers', isPublic: true },
  'GET /.well-known/assetlinks.json': {
    summary: 'Verify Android App Links',
    isPublic: true,
    responseMediaTypes: ['application/json'],
  },
  'GET /.well-known/apple-app-site-association': {
    summary: 'Verify iOS Universal Links',
    isPublic: true,
    responseMediaTypes: ['application/json'],
  },
  'GET /invite/:code': { summary: 'Show an invite', ...PUBLIC_PAGE },
  'GET /project/:id': { summary: 'Show a project', ...PUBLIC_PAGE },
  'GET /privacy': { summary: 'Show the privacy notice', ...PUBLIC_PAGE },
  'GET /rules': { summary: 'Show the community rules', ...PUBLIC_PAGE },
  'GET /delete-account': { summary: 'Show the deletion form', ...PUBLIC_PAGE },
  'POST /delete-account': {
    summary: 'Submit the deletion form',
    ...PUBLIC_PAGE,
    body: deletionFormSchema,
    bodyMediaType: 'application/x-www-form-urlencoded',
  },
};
