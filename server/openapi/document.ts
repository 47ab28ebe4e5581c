import { STATUS_CODES } from 'node:http';
import path from 'node:path';

import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorBodySchema } from '@nabura/domain/errors';
import { inviteCodeSchema } from '@nabura/domain/invites';
import { idSchema } from '@nabura/domain/primitives';
import { z } from 'zod';

import { SCHEMAS_BY_NAME } from './namedSchemas';
import { getSuccessStatus } from './operation';
import type { Operation } from './operation';
import { OPERATIONS_BY_TAG } from './operationsByTag';

export const DOCUMENT_PATH = path.join(__dirname, '../../docs/openapi.json');

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

for (const [id, schema] of Object.entries(SCHEMAS_BY_NAME)) {
  z.globalRegistry.add(schema, { id });
}

function describeRequest(routePath: string, operation: Operation): RouteConfig['request'] {
  const { query, body, bodyMediaType = 'application/json' } = operation;
  const parameters = [...routePath.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => [
    name,
    name === 'code' ? inviteCodeSchema : idSchema,
  ]);

  return {
    params: z.object(Object.fromEntries(parameters)),
    query,
    body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
  };
}

function describeResponses(operation: Operation): RouteConfig['responses'] {
  const { response, responseMediaTypes } = operation;
  const status = getSuccessStatus(operation);
  const fileContent =
    responseMediaTypes &&
    Object.fromEntries(responseMediaTypes.map(type => [type, { schema: {} }]));

  return {
    [status]: {
      description: STATUS_CODES[status],
      content: response ? { 'application/json': { schema: response } } : fileContent,
    },
    default: { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
  };
}

export function generateDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });

  for (const [tag, operations] of Object.entries(OPERATIONS_BY_TAG)) {
    for (const [route, operation] of Object.entries(operations)) {
      const [method = '', routePath = ''] = route.split(' ');
      registry.registerPath({
        method: method.toLowerCase() as RouteConfig['method'],
        path: routePath.replace(PATH_PARAMETER_PATTERN, '{$1}'),
        tags: [tag],
        summary: operation.summary,
        security: operation.isPublic ? [] : undefined,
        request: describeRequest(routePath, operation),
        responses: describeResponses(operation),
      });
    }
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Nabura API',
      version: '1',
      description: 'docs/api.md describes the conventions, the limits and the socket at /ws.',
    },
    security: [{ accessToken: [] }],
  });
}
