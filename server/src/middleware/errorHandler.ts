import { ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';
import type { ErrorBody } from '@nabura/domain/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable } from '../database/failures';
import { ApiError } from '../errors';

/** Express and its body parsers set `status` on the errors that a bad request causes. */
interface RequestError extends NodeJS.ErrnoException {
  status?: number;
  limit?: number;
}

const STORAGE_FAILURE_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EIO'];

function toApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `The body must have at most ${error.limit} bytes`);
  }
  if (error.status === 415) {
    return new ApiError('unsupported_media_type', error.message);
  }
  if (error.status === 400) {
    return new ApiError('invalid_input', `The request is malformed: ${error.message}`);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (STORAGE_FAILURE_CODES.includes(error.code ?? '')) {
    return new ApiError('service_unavailable', 'The media storage is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
};

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: RequestError, request, response, _next) => {
    const { code, message, details } = toApiError(error);
    const status = ERROR_STATUS_BY_CODE[code];
    if (status >= 500) {
      logger.error({ error, method: request.method, route: request.route?.path }, 'Request failed');
    }

    // Ending a partly sent download normally would make it look complete.
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (details.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    const body: ErrorBody = { error: { code, message, fields: details.fields } };
    response.status(status).type('json').json(body);
  };
}
