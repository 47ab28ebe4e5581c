import { pageQuerySchema } from '@nabura/domain/pagination';
import {
  patternCollectionSchema,
  patternQuerySchema,
  purposeCountSchema,
} from '@nabura/domain/patterns';
import {
  traceContentSchema,
  traceInputSchema,
  traceSchema,
  traceSummarySchema,
} from '@nabura/domain/traces';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const TRACE_OPERATIONS: Operations = {
  'GET /traces': {
    summary: 'List my traces',
    query: pageQuerySchema,
    response: createPageSchema(traceSummarySchema),
  },
  'POST /traces': {
    summary: 'Upload a trimmed trace',
    isCreation: true,
    body: traceInputSchema,
    response: traceSchema,
  },
  'GET /traces/:id': { summary: 'Read my trace', response: traceSchema },
  'PUT /traces/:id': {
    summary: 'Replace my trace',
    body: traceContentSchema,
    response: traceSchema,
  },
  'DELETE /traces/:id': { summary: 'Delete my trace' },
  'GET /patterns': {
    summary: 'Read the cells that enough people passed',
    query: patternQuerySchema,
    response: patternCollectionSchema,
  },
  'GET /patterns/purposes': {
    summary: 'Count people by trip purpose',
    query: patternQuerySchema,
    response: createPageSchema(purposeCountSchema),
  },
  'GET /projects/:id/patterns/export': {
    summary: 'Export the cells in a zone',
    responseMediaTypes: ['application/geo+json'],
  },
};
