import { exportQuerySchema, MIME_TYPE_BY_EXPORT_FORMAT } from '@nabura/domain/exports';
import { pageQuerySchema } from '@nabura/domain/pagination';
import {
  questionnaireInputSchema,
  questionnaireSchema,
  questionnaireUpdateSchema,
} from '@nabura/domain/questionnaires';
import {
  responseInputSchema,
  responseListQuerySchema,
  responsePinSchema,
  submittedResponseSchema,
} from '@nabura/domain/responses';
import { resultsSchema } from '@nabura/domain/results';

import { createPageSchema } from './operation';
import type { Operations } from './operation';

export const QUESTIONNAIRE_OPERATIONS: Operations = {
  'GET /projects/:id/questionnaires': {
    summary: 'List the questionnaires of a project',
    query: pageQuerySchema,
    response: createPageSchema(questionnaireSchema),
  },
  'GET /me/questionnaires': {
    summary: 'List the questionnaires of my projects',
    query: pageQuerySchema,
    response: createPageSchema(questionnaireSchema),
  },
  'POST /questionnaires': {
    summary: 'Create a questionnaire',
    isCreation: true,
    body: questionnaireInputSchema,
    response: questionnaireSchema,
  },
  'GET /questionnaires/:id': { summary: 'Read a questionnaire', response: questionnaireSchema },
  'PATCH /questionnaires/:id': {
    summary: 'Edit a questionnaire',
    body: questionnaireUpdateSchema,
    response: questionnaireSchema,
  },
  'DELETE /questionnaires/:id': { summary: 'Delete a questionnaire without responses' },
  'GET /questionnaires/:id/results': { summary: 'Read the results', response: resultsSchema },
  'GET /questionnaires/:id/export': {
    summary: 'Export the responses',
    query: exportQuerySchema,
    responseMediaTypes: Object.values(MIME_TYPE_BY_EXPORT_FORMAT),
  },
  'POST /questionnaires/:id/responses': {
    summary: 'Submit a response',
    isCreation: true,
    body: responseInputSchema,
    response: submittedResponseSchema,
  },
  'GET /questionnaires/:id/responses': {
    summary: 'List all responses',
    query: responseListQuerySchema,
    response: createPageSchema(submittedResponseSchema),
  },
  'GET /me/questionnaires/:id/responses': {
    summary: 'List my responses',
    query: pageQuerySchema,
    response: createPageSchema(submittedResponseSchema),
  },
  'GET /me/questionnaires/:id/pins': {
    summary: 'List the positions of my responses',
    response: createPageSchema(responsePinSchema),
  },
  'GET /responses/:id': { summary: 'Read a response', response: submittedResponseSchema },
};
