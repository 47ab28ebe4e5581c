import { ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';
import type { ErrorBody } from '@nabura/domain/errors';
import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseUnavailable, isMissingReference } from '../database/failures';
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
  if (isMissingReference(error)) {
    return new ApiError('not_found', 'A resource that the request refers to has been deleted');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (STORAGE_FAILURE_CODES.includes(error.code ?? '')) {
    return new ApiError('service_unavailable', 'The media storage is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Returns what the caller may know about `error`, and logs it when the server is at fault. */
export function reportError(logger: Logger, request: Request, error: RequestError): ApiError {
  const apiError = toApiError(error);
  if (ERROR_STATUS_BY_CODE[apiError.code] >= 500) {
    logger.error({ error, method: request.method, route: request.route?.path }, 'Request failed');
  }
  return apiError;
}

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
};

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: RequestError, request, response, _next) => {
    // `pipeline` rejects with this code when the client cancels a download.
    if (error.code === 'ERR_STREAM_PREMATURE_CLOSE' && response.destroyed) {
      return;
    }

    const { code, message, details } = reportError(logger, request, error);

    // Ending a partly sent download normally would make it look complete.
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (details.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', details.retryAfterSeconds);
    }
    const body: ErrorBody = { error: { code, message, fields: details.fields } };
    response.status(ERROR_STATUS_BY_CODE[code]).type('json').json(body);
  };
}
